import { ProbeError } from '../../ports/probe-error';
import type { ByteStream } from '../../ports/stream';
import { formatHostHeader, requireHttpUrl, type HttpUrl } from './url';

const USER_AGENT = 'NetworkAnalyzerToolkit/1.0';

/** RFC 9110's token. */
const HEADER_NAME_PATTERN = /^[\w!#$%&'*+.^`|~-]+$/;
const HEADER_VALUE_PATTERN = /^[\t -~]*$/;
const PATH_PATTERN = /^\/[!-~]*$/;

export interface RequestHead {
  method: 'GET' | 'HEAD' | 'POST';
  url: HttpUrl | string;
  /** Added to Host, User-Agent and Accept; a header of the same name replaces the default. */
  headers?: Readonly<Record<string, string>>;
}

/** Throws for any character that could end a line or start another header. */
export function encodeRequestHead(head: RequestHead): Uint8Array {
  const url = requireHttpUrl(head.url);
  if (!PATH_PATTERN.test(url.path)) {
    throw new ProbeError('invalid-argument', 'Request path must be percent-encoded ASCII');
  }
  const defaults = { Host: formatHostHeader(url), 'User-Agent': USER_AGENT, Accept: '*/*' };
  const headerLines = new Map<string, string>();
  for (const [name, value] of Object.entries({ ...defaults, ...head.headers })) {
    if (!HEADER_NAME_PATTERN.test(name) || !HEADER_VALUE_PATTERN.test(value)) {
      // The value can be a credential, so the message leaves it out.
      throw new ProbeError('invalid-argument', `Invalid request header ${JSON.stringify(name)}`);
    }
    headerLines.set(name.toLowerCase(), `${name}: ${value}`);
  }
  const lines = [`${head.method} ${url.path} HTTP/1.1`, ...headerLines.values()];
  return new TextEncoder().encode(`${lines.join('\r\n')}\r\n\r\n`);
}

/** The connection stays alive unless `headers` asks otherwise. The caller writes any body. */
export async function writeRequestHead(stream: ByteStream, head: RequestHead): Promise<void> {
  await stream.write(encodeRequestHead(head));
}
