import {
  createEntity,
  createRdapDomain,
  createRdapNetwork,
  createWhoisText,
} from '../../../server/test/registry-samples';
import { DAY_MS } from '../../../src/text/time';
import { ADDRESSES } from './addresses';
import { describePki, PKI_DIRECTORY } from './certificates';
import { describeServer } from './servers';
import type { HostSpec } from './types';

const RDAP_URL = 'https://rdap.example.net/';
const WHOIS_HOST = 'whois.example.net';
const DAYS_UNTIL_EXPIRY = 200;

/** The settings that make a backend use, and trust, the lab's registry. */
export const REGISTRY_ENVIRONMENT = {
  RDAP_BOOTSTRAP_URL: RDAP_URL,
  WHOIS_ROOT_HOST: WHOIS_HOST,
  NODE_EXTRA_CA_CERTS: `/run/lab/hosts/registry${PKI_DIRECTORY}/root.pem`,
};

const NGINX_CONFIGURATION = `daemon off;
  user root root;
  pid /run/nginx/pid;
  error_log stderr notice;
  events {}
  http {
    access_log off;
    ${['client_body', 'proxy', 'fastcgi', 'uwsgi', 'scgi'].map((module) => `${module}_temp_path /run/nginx/${module};`).join('\n')}
    server {
      listen [::]:443 ssl ipv6only=off;
      ssl_certificate ${PKI_DIRECTORY}/rdap.chain;
      ssl_certificate_key ${PKI_DIRECTORY}/leaf.key;
      default_type application/rdap+json;
      root /run/rdap;
      location = /domain/example.net { add_header Retry-After 120 always; return 429; }
    }
  }`;

const PORT_43_SCRIPT = `query=$(head -n 1 | tr -cd 'a-z0-9.-')
cat "/run/whois/$query.txt" 2>/dev/null || echo "No match for $query"`;

function createRdapDocuments(): Record<string, object> {
  const expiresAt = new Date(Date.now() + DAYS_UNTIL_EXPIRY * DAY_MS).toISOString();
  const domain = createRdapDomain('example.com', expiresAt);
  return {
    'dns.json': { services: [[['com', 'net'], [RDAP_URL]]] },
    'ipv4.json': { services: [[['198.51.100.0/24'], [RDAP_URL]]] },
    'domain/example.com': {
      ...domain,
      links: [{ rel: 'related', href: `${RDAP_URL}registrar/domain/example.com` }],
    },
    'registrar/domain/example.com': {
      ...domain,
      entities: [createEntity('registrant', { org: 'Example Ltd' })],
    },
    [`ip/${ADDRESSES.web.ipv4}`]: createRdapNetwork('198.51.100.0', '198.51.100.255'),
  };
}

/** RDAP over TLS for .com, .net (always rate limited) and the web server's address; port 43 for .org. */
export function describeRegistry(): HostSpec {
  const pki = describePki([
    { name: 'rdap', subject: '/CN=rdap.example.net', subjectAltNames: ['DNS:rdap.example.net'] },
  ]);
  const rdapFiles = Object.entries(createRdapDocuments()).map(
    ([path, document]) => [`rdap/${path}`, JSON.stringify(document)] as const,
  );
  return {
    ...describeServer('registry', ADDRESSES.registry),
    files: {
      ...pki.files,
      ...Object.fromEntries(rdapFiles),
      'nginx/nginx.conf': NGINX_CONFIGURATION,
      'whois/serve.sh': PORT_43_SCRIPT,
      'whois/org.txt': `whois: ${WHOIS_HOST}\n`,
      'whois/example.org.txt': createWhoisText('example.org'),
    },
    setupCommands: [
      ...pki.setupCommands,
      ['sh', '-c', `cd ${PKI_DIRECTORY} && cat rdap.pem intermediate.pem >rdap.chain`],
    ],
    services: [
      {
        command: ['nginx', '-e', 'stderr', '-c', '/run/nginx/nginx.conf'],
        readyPattern: /start worker process \d/,
      },
      {
        command: [
          'socat',
          '-d',
          '-d',
          'TCP6-LISTEN:43,ipv6only=0,fork',
          'EXEC:sh /run/whois/serve.sh',
        ],
        readyPattern: /listening on/,
      },
    ],
  };
}
