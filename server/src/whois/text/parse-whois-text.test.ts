import { describe, expect, test } from 'vitest';
import { parseDomainText, parseNetworkText } from './parse-whois-text';

function parseRecord(...lines: string[]) {
  return parseDomainText(lines.join('\r\n')).record;
}

describe('layouts', () => {
  test('reads "Label: value" lines', () => {
    const record = parseRecord(
      'Domain Name: EXAMPLE.COM',
      'Updated Date: 2024-08-14T07:01:34Z',
      'Creation Date: 1995-08-14T04:00:00Z',
      'Registry Expiry Date: 2031-08-13T04:00:00Z',
      'Registrar: Example Registrar, Inc.',
      'Registrar Abuse Contact Email: abuse@example.net',
      'Domain Status: clientHold https://icann.example/epp#clientHold',
      'Registrant Organization: Example Ltd',
      'Name Server: NS1.EXAMPLE.COM',
      'DNSSEC: unsigned',
    );

    expect(record).toEqual({
      kind: 'domain',
      registrar: 'Example Registrar, Inc.',
      owner: 'Example Ltd',
      isOwnerRedacted: false,
      createdOn: '1995-08-14',
      updatedOn: '2024-08-14',
      expiresOn: '2031-08-13',
      nameServers: ['ns1.example.com'],
      statuses: ['clientHold'],
      isDnssecSigned: false,
      abuseEmail: 'abuse@example.net',
    });
  });

  test.each([
    'a. [Created on]   2001/02/03',
    'created...........: 3.2.2001',
    'Record created on 2001-02-03 10:11:12',
    'First registration date\t3 February 2001',
    'Data de registo / Creation Date (dd/mm/yyyy): 03/02/2001',
    'Fecha de Creación: 2001-02-03',
    'domain:Created:20010203',
    'Entry created:\n\tSaturday 3rd February 2001',
  ])('reads the creation date from %j', (text) => {
    expect(parseRecord(text).createdOn).toBe('2001-02-03');
  });

  test('reads name servers under a heading, without their addresses or the prose after them', () => {
    const record = parseRecord(
      'Name servers:',
      '',
      '  ns1.example.net (2001:db8::53)',
      '  NS2.EXAMPLE.NET. 192.0.2.53',
      'Visit www.example.org for more.',
    );

    expect(record.nameServers).toEqual(['ns1.example.net', 'ns2.example.net']);
  });

  test("reads the registrar's name from its section", () => {
    expect(parseRecord('Registrar: EX-1', 'Name: Example Registrar').registrar).toBe(
      'Example Registrar (EX-1)',
    );
  });

  test('reads an expiry date from the status', () => {
    expect(parseRecord('[State]  Connected (2030/09/30)').expiresOn).toBe('2030-09-30');
  });

  test("ignores a contact's dates and state", () => {
    const record = parseRecord(
      'Domain: example.com',
      '',
      'Registrant:',
      ' State: Ohio',
      ' Created: 2020-01-01',
    );

    expect(record).toMatchObject({ createdOn: null, statuses: [] });
  });

  test('ignores host records that precede the domain', () => {
    const record = parseRecord(
      'Server Name: EXAMPLE.COM.EXAMPLE.ORG',
      'Registrar: Other Ltd',
      '',
      'Domain Name: EXAMPLE.COM',
      'Registrar: Example Registrar',
    );

    expect(record.registrar).toBe('Example Registrar');
  });
});

describe('owner', () => {
  test('follows a handle to its contact', () => {
    const record = parseRecord(
      'domain: example.com',
      'holder-c: EX12-NIC',
      '',
      'nic-hdl: TE34-NIC',
      'contact: Technical Ltd',
      '',
      'nic-hdl: EX12-NIC',
      'contact: Example Ltd',
    );

    expect(record.owner).toBe('Example Ltd');
  });

  test('is redacted when the reply says so', () => {
    expect(parseRecord('Registrant Name: REDACTED FOR PRIVACY')).toMatchObject({
      owner: null,
      isOwnerRedacted: true,
    });
  });

  test('is not redacted when the reply has no owner', () => {
    expect(parseRecord('Domain: example.com')).toMatchObject({
      owner: null,
      isOwnerRedacted: false,
    });
  });

  test('loses control characters and bidirectional overrides', () => {
    expect(parseRecord('Registrant Name: Exa\u001bmple\u202e Ltd').owner).toBe('Example Ltd');
  });
});

test.each([
  ['Domain: example.com\nStatus: connect', 'registered'],
  ['Domain: example.com\nStatus: NOT AVAILABLE', 'registered'],
  ['Created: 2001-02-03\nClients with too many queries are blocked.', 'registered'],
  ['Domain: example.com\nStatus: free', 'not-registered'],
  ['DOMAIN NOT FOUND\nAccess to this service is rate limited.', 'not-registered'],
  ['%% Too many requests\n%% No entries found', 'rate-limited'],
  ['The database is currently down.', 'unavailable'],
  ['<html>Welcome</html>', 'unrecognized'],
])('classifies %j as %s', (text, outcome) => {
  expect(parseDomainText(text).outcome).toBe(outcome);
});

test.each([
  ['whois://WHOIS.EXAMPLE.NET:43', 'whois.example.net'],
  ['rwhois://rwhois.example.net:4321', null],
  ['whois.example.net:25', null],
  ['https://example.net/whois', null],
])('reads the referral %s as %s', (value, host) => {
  expect(parseDomainText(`Registrar WHOIS Server: ${value}`).referral).toBe(host);
});

test('reads the most specific of several networks', () => {
  const text = [
    'NetRange: 192.0.2.0 - 192.0.2.255\nNetName: PARENT',
    'OrgName: Example Transit',
    'NetRange: 192.0.2.0 - 192.0.2.15\nNetName: CHILD\nRegDate: 2010-05-06',
    'OrgName: Example Hosting\nCountry: US\nOrgAbuseEmail: abuse@example.net',
  ].join('\n\n');

  expect(parseNetworkText(text).record).toMatchObject({
    networkName: 'CHILD',
    range: '192.0.2.0 - 192.0.2.15',
    owner: 'Example Hosting',
    country: 'US',
    createdOn: '2010-05-06',
    abuseEmail: 'abuse@example.net',
  });
});

test.each(['2001:db8::/32', '3fff:10:20::/48'])('reads the IPv6 range %s', (range) => {
  expect(parseNetworkText(`inet6num: ${range}`).record.range).toBe(range);
});
