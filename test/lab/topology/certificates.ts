import type { HostSpec, ServiceSpec } from './types';

export interface CertificateSpec {
  /** The file is `<name>.pem`. */
  name: string;
  subject: string;
  /** In OpenSSL's syntax, such as `DNS:example.com` or `IP:192.0.2.1`. */
  subjectAltNames: string[];
  /** Start and end of validity, in days from the lab's start. */
  validityDays?: [notBefore: number, notAfter: number];
  isSelfSigned?: boolean;
}

type Command = ServiceSpec['command'];
type KeyName = 'root' | 'intermediate' | 'leaf';

interface SigningRequest {
  name: string;
  subject: string;
  validityDays: [notBefore: number, notAfter: number];
  extensions: string[];
  keyName: KeyName;
  issuerKeyName: KeyName;
}

export const PKI_DIRECTORY = '/run/pki';

const DAY_MS = 86_400_000;
const DEFAULT_VALIDITY_DAYS: [number, number] = [-30, 60];
const KEY_NAMES: KeyName[] = ['root', 'intermediate', 'leaf'];
const CA_EXTENSIONS = [
  'basicConstraints = critical,CA:true',
  'keyUsage = critical,keyCertSign,cRLSign',
];

const CA_REQUESTS: SigningRequest[] = [
  {
    name: 'root',
    subject: '/O=Lab/CN=Lab Root CA',
    validityDays: [-365, 3650],
    extensions: CA_EXTENSIONS,
    keyName: 'root',
    issuerKeyName: 'root',
  },
  {
    name: 'intermediate',
    subject: '/O=Lab/CN=Lab Intermediate CA',
    validityDays: [-365, 1825],
    extensions: CA_EXTENSIONS,
    keyName: 'intermediate',
    issuerKeyName: 'root',
  },
];

const OPENSSL_CONFIGURATION = `[req]
distinguished_name = policy
[ca]
default_ca = lab
[lab]
database = ${PKI_DIRECTORY}/index.txt
new_certs_dir = ${PKI_DIRECTORY}
serial = ${PKI_DIRECTORY}/serial
rand_serial = yes
unique_subject = no
default_md = sha256
policy = policy
[policy]
organizationName = optional
commonName = optional
`;

function createLeafRequest(certificate: CertificateSpec): SigningRequest {
  return {
    name: certificate.name,
    subject: certificate.subject,
    validityDays: certificate.validityDays ?? DEFAULT_VALIDITY_DAYS,
    extensions: [
      'basicConstraints = critical,CA:false',
      'extendedKeyUsage = serverAuth',
      `subjectAltName = ${certificate.subjectAltNames.join(',')}`,
    ],
    keyName: 'leaf',
    issuerKeyName: certificate.isSelfSigned ? 'leaf' : 'intermediate',
  };
}

/** Formats the time `offsetDays` from now as YYYYMMDDHHMMSSZ. */
function formatOpensslTime(offsetDays: number): string {
  return new Date(Date.now() + offsetDays * DAY_MS).toISOString().replace(/[-:T]|\.\d+/g, '');
}

function createKeyCommand(keyName: KeyName): Command {
  return [
    'openssl',
    ...['req', '-new', '-config', `${PKI_DIRECTORY}/openssl.cnf`, '-subj', `/CN=${keyName}`],
    ...['-newkey', 'ec', '-pkeyopt', 'ec_paramgen_curve:P-256', '-nodes'],
    ...['-keyout', `${PKI_DIRECTORY}/${keyName}.key`, '-out', `${PKI_DIRECTORY}/${keyName}.csr`],
  ];
}

/** Uses `openssl ca` because `openssl x509` cannot set a start date before OpenSSL 3.4. */
function createSigningCommand(request: SigningRequest): Command {
  const { name, subject, keyName, issuerKeyName } = request;
  const [notBefore, notAfter] = request.validityDays;
  return [
    'openssl',
    ...['ca', '-batch', '-notext', '-config', `${PKI_DIRECTORY}/openssl.cnf`],
    ...['-subj', subject, '-extensions', name],
    ...['-startdate', formatOpensslTime(notBefore), '-enddate', formatOpensslTime(notAfter)],
    ...['-keyfile', `${PKI_DIRECTORY}/${issuerKeyName}.key`],
    ...(keyName === issuerKeyName
      ? ['-selfsign']
      : ['-cert', `${PKI_DIRECTORY}/${issuerKeyName}.pem`]),
    ...['-in', `${PKI_DIRECTORY}/${keyName}.csr`, '-out', `${PKI_DIRECTORY}/${name}.pem`],
  ];
}

/** Generates root.pem, intermediate.pem and `certificates`, which share leaf.key, at each start. */
export function describePki(
  certificates: CertificateSpec[],
): Required<Pick<HostSpec, 'files' | 'setupCommands'>> {
  const requests = [...CA_REQUESTS, ...certificates.map(createLeafRequest)];
  const sections = requests.map(({ name, extensions }) => `[${name}]\n${extensions.join('\n')}\n`);
  return {
    files: { 'pki/openssl.cnf': OPENSSL_CONFIGURATION + sections.join(''), 'pki/index.txt': '' },
    setupCommands: [...KEY_NAMES.map(createKeyCommand), ...requests.map(createSigningCommand)],
  };
}
