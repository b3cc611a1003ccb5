import type { Lab } from './runtime/lab';
import { ROOT_CERTIFICATE_PATH } from './topology/web-server';

export interface OpensslHandshake {
  /** The chain as sent. */
  pem: string;
  tlsVersion: string | undefined;
  cipher: string | undefined;
  alpn: string | undefined;
  /** Every verification error once, such as "certificate has expired". */
  verifyErrors: string[];
}

/** Runs `openssl s_client` on the lab's phone against port 443 of `ip`, verifying `host`. */
export async function runOpensslClient(
  lab: Lab,
  host: string,
  ip: string,
): Promise<OpensslHandshake> {
  const identityArgs =
    host === ip ? ['-verify_ip', ip] : ['-servername', host, '-verify_hostname', host];
  const { stdout, stderr } = await lab.exec(
    'phone',
    [
      ...['openssl', 's_client', '-connect', ip.includes(':') ? `[${ip}]:443` : `${ip}:443`],
      ...['-CAfile', ROOT_CERTIFICATE_PATH, '-alpn', 'h2,http/1.1', '-showcerts', ...identityArgs],
    ],
    { input: '' },
  );
  const [, tlsVersion, cipher] = /^New, (\S+), Cipher is (\S+)$/m.exec(stdout) ?? [];
  const verifyErrors = stderr.match(/(?<=^verify error:num=\d+:).*/gm) ?? [];
  return {
    pem:
      stdout.match(/-----BEGIN CERTIFICATE-----[^-]+-----END CERTIFICATE-----\n/g)?.join('') ?? '',
    tlsVersion,
    cipher,
    alpn: /^ALPN protocol: (\S+)$/m.exec(stdout)?.[1],
    verifyErrors: [...new Set(verifyErrors)],
  };
}
