import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { ADDRESSES } from './addresses';
import { describePki, PKI_DIRECTORY, type CertificateSpec } from './certificates';
import { describeServer } from './servers';
import { describeTcpListener } from './services';
import type { HostSpec, ServiceSpec } from './types';

/** The lab CA's certificate, at a path that every host can read. */
export const ROOT_CERTIFICATE_PATH = `/run/lab/hosts/web${PKI_DIRECTORY}/root.pem`;

/** Accepts connections and never sends a byte. */
export const STALLING_PORT = 9000;
export const SSH_GREETING = 'SSH-2.0-LabSSH_1.0';

function describeCertificate(name: string, hostname = `${name}.example.com`): CertificateSpec {
  return { name, subject: `/CN=${hostname}`, subjectAltNames: [`DNS:${hostname}`] };
}

const VALID_HOSTNAMES = [
  'example.com',
  'www.example.com',
  'ipv4-only.example.com',
  'ipv6-only.example.com',
  'example.org',
  'xn--maana-pta.example',
];

const CERTIFICATES: CertificateSpec[] = [
  {
    name: 'valid',
    subject: '/CN=example.com',
    subjectAltNames: VALID_HOSTNAMES.map((hostname) => `DNS:${hostname}`),
  },
  {
    name: 'ip-address',
    subject: '/O=Lab',
    subjectAltNames: [
      `IP:${ADDRESSES.web.ipv4}`,
      `IP:${ADDRESSES.web.ipv6}`,
      'DNS:no-common-name.example.com',
    ],
  },
  { ...describeCertificate('expired'), validityDays: [-100, -10] },
  { ...describeCertificate('not-yet-valid'), validityDays: [10, 100] },
  { ...describeCertificate('self-signed'), isSelfSigned: true },
  describeCertificate('wrong-name', 'other.example.net'),
  describeCertificate('wildcard', '*.wildcard.example.com'),
  describeCertificate('incomplete-chain'),
  describeCertificate('out-of-order'),
  describeCertificate('renewed-ipv4', 'expired-ipv6.example.com'),
  { ...describeCertificate('expired-ipv6'), validityDays: [-100, -10] },
];

interface TlsSite {
  hostname: string;
  /** Further server names, whose DNS records are defined separately. */
  aliases?: string[];
  /** Certificate names in the order sent. */
  chain: string[];
  /** Replaces `chain` on the IPv6 address. */
  ipv6Chain?: string[];
}

/** The first site is also served to a client that sends no server name. */
export const TLS_SITES: TlsSite[] = [
  { hostname: 'no-common-name.example.com', chain: ['ip-address', 'intermediate'] },
  { hostname: 'example.com', aliases: VALID_HOSTNAMES.slice(1), chain: ['valid', 'intermediate'] },
  { hostname: 'expired.example.com', chain: ['expired', 'intermediate'] },
  { hostname: 'not-yet-valid.example.com', chain: ['not-yet-valid', 'intermediate'] },
  { hostname: 'self-signed.example.com', chain: ['self-signed'] },
  { hostname: 'wrong-name.example.com', chain: ['wrong-name', 'intermediate'] },
  { hostname: 'a.wildcard.example.com', chain: ['wildcard', 'intermediate'] },
  // A wildcard matches exactly one label, so it covers neither of these two.
  { hostname: 'b.a.wildcard.example.com', chain: ['wildcard', 'intermediate'] },
  { hostname: 'wildcard.example.com', chain: ['wildcard', 'intermediate'] },
  { hostname: 'incomplete-chain.example.com', chain: ['incomplete-chain'] },
  { hostname: 'out-of-order.example.com', chain: ['out-of-order', 'root', 'intermediate'] },
  {
    hostname: 'expired-ipv6.example.com',
    chain: ['renewed-ipv4', 'intermediate'],
    ipv6Chain: ['expired-ipv6', 'intermediate'],
  },
];

function getChainPath(chain: string[]): string {
  return `${PKI_DIRECTORY}/${chain.join('+')}.chain`;
}

function createChainCommand(chain: string[]): ServiceSpec['command'] {
  const paths = chain.map((name) => `${PKI_DIRECTORY}/${name}.pem`);
  return ['sh', '-c', `cat ${paths.join(' ')} >${getChainPath(chain)}`];
}

function renderTlsServer(site: TlsSite, listenAddress: string, chain: string[]): string {
  return `server {
    listen ${listenAddress}:443 ssl http2;
    server_name ${[site.hostname, ...(site.aliases ?? [])].join(' ')};
    ssl_certificate ${getChainPath(chain)};
    include /run/nginx/locations.conf;
  }`;
}

function renderNginxConfiguration(): string {
  const temporaryPaths = ['client_body', 'proxy', 'fastcgi', 'uwsgi', 'scgi'].map(
    (module) => `${module}_temp_path /run/nginx/${module};`,
  );
  const tlsServers = TLS_SITES.flatMap((site) => [
    renderTlsServer(site, '0.0.0.0', site.chain),
    renderTlsServer(site, '[::]', site.ipv6Chain ?? site.chain),
  ]);
  return `daemon off;
    user root root;
    pid /run/nginx/pid;
    error_log stderr notice;
    events {}
    http {
      access_log off;
      server_names_hash_bucket_size 128;
      ssl_protocols TLSv1.2 TLSv1.3;
      ssl_certificate_key ${PKI_DIRECTORY}/leaf.key;
      ${temporaryPaths.join('\n')}
      server {
        listen 0.0.0.0:80;
        listen [::]:80;
        include /run/nginx/locations.conf;
      }
      ${tlsServers.join('\n')}
    }`;
}

export function describeWebServer(): HostSpec {
  const pki = describePki(CERTIFICATES);
  const chains = TLS_SITES.flatMap(({ chain, ipv6Chain }) =>
    ipv6Chain ? [chain, ipv6Chain] : [chain],
  );
  return {
    ...describeServer('web', ADDRESSES.web),
    files: {
      ...pki.files,
      'nginx/nginx.conf': renderNginxConfiguration(),
      'nginx/locations.conf': readFileSync(join(import.meta.dirname, 'web-locations.conf'), 'utf8'),
    },
    setupCommands: [
      ...pki.setupCommands,
      ...chains.map(createChainCommand),
      ['truncate', '--size=1G', '/run/nginx/large'],
    ],
    services: [
      {
        command: ['nginx', '-e', 'stderr', '-c', '/run/nginx/nginx.conf'],
        readyPattern: /start worker process \d/,
      },
      describeTcpListener(22, SSH_GREETING),
      describeTcpListener(STALLING_PORT),
    ],
  };
}
