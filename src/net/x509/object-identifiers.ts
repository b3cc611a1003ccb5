type NameTable = Readonly<Partial<Record<string, string>>>;

export const COMMON_NAME_OID = '2.5.4.3';
export const ORGANIZATION_OID = '2.5.4.10';

/** The labels that OpenSSL prints. */
export const ATTRIBUTE_LABELS: NameTable = {
  [COMMON_NAME_OID]: 'CN',
  '2.5.4.4': 'SN',
  '2.5.4.5': 'serialNumber',
  '2.5.4.6': 'C',
  '2.5.4.7': 'L',
  '2.5.4.8': 'ST',
  '2.5.4.9': 'street',
  [ORGANIZATION_OID]: 'O',
  '2.5.4.11': 'OU',
  '2.5.4.12': 'title',
  '2.5.4.15': 'businessCategory',
  '2.5.4.17': 'postalCode',
  '2.5.4.42': 'GN',
  '2.5.4.45': 'x500UniqueIdentifier',
  '2.5.4.97': 'organizationIdentifier',
  '0.9.2342.19200300.100.1.1': 'UID',
  '0.9.2342.19200300.100.1.25': 'DC',
  '1.2.840.113549.1.9.1': 'emailAddress',
  '1.3.6.1.4.1.311.60.2.1.1': 'jurisdictionL',
  '1.3.6.1.4.1.311.60.2.1.2': 'jurisdictionST',
  '1.3.6.1.4.1.311.60.2.1.3': 'jurisdictionC',
};

export const KEY_ALGORITHMS: NameTable = {
  '1.2.840.113549.1.1.1': 'RSA',
  '1.2.840.113549.1.1.10': 'RSA-PSS',
  '1.2.840.10040.4.1': 'DSA',
  '1.2.840.10045.2.1': 'EC',
  '1.3.101.112': 'Ed25519',
  '1.3.101.113': 'Ed448',
  '1.2.643.2.2.19': 'GOST R 34.10-2001',
  '2.16.840.1.101.3.4.3.17': 'ML-DSA-44',
  '2.16.840.1.101.3.4.3.18': 'ML-DSA-65',
  '2.16.840.1.101.3.4.3.19': 'ML-DSA-87',
};

export const CURVES: Readonly<Partial<Record<string, { name: string; bitCount: number }>>> = {
  '1.2.840.10045.3.1.1': { name: 'P-192', bitCount: 192 },
  '1.3.132.0.33': { name: 'P-224', bitCount: 224 },
  '1.2.840.10045.3.1.7': { name: 'P-256', bitCount: 256 },
  '1.3.132.0.34': { name: 'P-384', bitCount: 384 },
  '1.3.132.0.35': { name: 'P-521', bitCount: 521 },
  '1.3.132.0.10': { name: 'secp256k1', bitCount: 256 },
  '1.3.36.3.3.2.8.1.1.7': { name: 'brainpoolP256r1', bitCount: 256 },
  '1.3.36.3.3.2.8.1.1.11': { name: 'brainpoolP384r1', bitCount: 384 },
};

export const SIGNATURE_ALGORITHMS: NameTable = {
  // EdDSA, ML-DSA and RSA-PSS use one OID for the key and the signature.
  ...KEY_ALGORITHMS,
  '1.2.840.113549.1.1.2': 'RSA with MD2',
  '1.2.840.113549.1.1.4': 'RSA with MD5',
  '1.2.840.113549.1.1.5': 'RSA with SHA-1',
  '1.2.840.113549.1.1.11': 'RSA with SHA-256',
  '1.2.840.113549.1.1.12': 'RSA with SHA-384',
  '1.2.840.113549.1.1.13': 'RSA with SHA-512',
  '1.2.840.113549.1.1.14': 'RSA with SHA-224',
  '1.2.840.10040.4.3': 'DSA with SHA-1',
  '2.16.840.1.101.3.4.3.2': 'DSA with SHA-256',
  '1.2.840.10045.4.1': 'ECDSA with SHA-1',
  '1.2.840.10045.4.3.2': 'ECDSA with SHA-256',
  '1.2.840.10045.4.3.3': 'ECDSA with SHA-384',
  '1.2.840.10045.4.3.4': 'ECDSA with SHA-512',
  '1.2.643.2.2.3': 'GOST R 34.10-2001 with GOST R 34.11-94',
};
