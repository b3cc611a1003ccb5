/** Invented replies in the layouts that registries use. */

export function createEntity(role: string, properties: Record<string, string>) {
  const jCard = Object.entries(properties).map(([name, value]) => [name, {}, 'text', value]);
  return { objectClassName: 'entity', roles: [role], vcardArray: ['vcard', jCard] };
}

export function createRdapDomain(name: string, expiresAt = '2031-08-13T04:00:00Z') {
  return {
    objectClassName: 'domain',
    ldhName: name.toUpperCase(),
    status: ['client transfer prohibited', 'client delete prohibited'],
    events: [
      { eventAction: 'registration', eventDate: '1995-08-14T04:00:00Z' },
      { eventAction: 'expiration', eventDate: expiresAt },
      { eventAction: 'last changed', eventDate: '2024-08-14T07:01:34Z' },
    ],
    nameservers: [{ ldhName: 'NS1.EXAMPLE.COM' }, { ldhName: 'ns2.example.com.' }],
    secureDNS: { delegationSigned: true },
    entities: [
      {
        ...createEntity('registrar', { fn: 'Example Registrar, Inc.' }),
        entities: [createEntity('abuse', { email: 'abuse@example.net' })],
      },
    ],
  };
}

export function createRdapNetwork(startAddress: string, endAddress: string) {
  return {
    objectClassName: 'ip network',
    name: 'EXAMPLE-NET',
    startAddress,
    endAddress,
    country: 'NL',
    entities: [createEntity('registrant', { fn: 'Example Transit B.V.' })],
  };
}

export function createWhoisText(name: string, registrarHost = ''): string {
  return [
    `Domain Name: ${name.toUpperCase()}`,
    `Registrar WHOIS Server: ${registrarHost}`,
    'Creation Date: 2001-02-03T04:05:06Z',
    'Registry Expiry Date: 2032-02-03T04:05:06Z',
    'Registrar: Example Registrar, Inc.',
    'Domain Status: ok https://icann.example/epp#ok',
    'Name Server: NS1.EXAMPLE.COM',
    '',
  ].join('\r\n');
}
