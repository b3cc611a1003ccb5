import type { Lab } from './runtime/lab';
import { ROOT_CERTIFICATE_PATH } from './topology/web-server';

export interface CurlResponse {
  status: number;
  /** "Name: value" lines in the order sent. */
  headerLines: string[];
}

export interface CurlTransfer {
  /** One for each redirect hop. */
  responses: CurlResponse[];
  ip: string;
  finalUrl: string;
  bodyByteCount: number;
  /** The length of each phase. Meaningful only without redirects. */
  timing: Record<'dnsMs' | 'connectMs' | 'tlsMs' | 'firstByteMs' | 'totalMs', number>;
}

/** Of curl's `%{json}`. Times are in seconds from the start of the transfer. */
type CurlVariables = Record<'remote_ip' | 'url_effective', string> &
  Record<
    | 'size_download'
    | `time_${'namelookup' | 'connect' | 'appconnect' | 'pretransfer' | 'starttransfer' | 'total'}`,
    number
  >;

function parseHead(text: string): CurlResponse {
  const [statusLine = '', ...headerLines] = text.split('\r\n');
  return { status: Number(statusLine.split(' ')[1]), headerLines };
}

/** Fetches `url` from the lab's phone over HTTP/1.1, following redirects. */
export async function runCurl(lab: Lab, url: string): Promise<CurlTransfer> {
  const output = await lab.execChecked('phone', [
    ...[
      'curl',
      '--silent',
      '--show-error',
      '--noproxy',
      '*',
      '--http1.1',
      '--location',
      '--globoff',
    ],
    ...['--cacert', ROOT_CERTIFICATE_PATH, '--max-time', '10'],
    ...['--output', '/dev/null', '--dump-header', '-', '--write-out', '%{json}', url],
  ]);
  const sections = output.split('\r\n\r\n');
  const variables = JSON.parse(sections.pop() ?? '') as CurlVariables;
  return {
    responses: sections.map(parseHead),
    ip: variables.remote_ip,
    finalUrl: variables.url_effective,
    bodyByteCount: variables.size_download,
    timing: {
      dnsMs: 1000 * variables.time_namelookup,
      connectMs: 1000 * (variables.time_connect - variables.time_namelookup),
      tlsMs: 1000 * (variables.time_appconnect - variables.time_connect),
      firstByteMs: 1000 * (variables.time_starttransfer - variables.time_pretransfer),
      totalMs: 1000 * variables.time_total,
    },
  };
}
