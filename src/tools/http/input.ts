import { decodeName } from '../../net/host';
import { formatHttpUrl, parseHttpUrl, type HttpUrl } from '../../net/http/url';
import type { FormValues, ParsedInput } from '../../runs/tool';

export const HTTP_METHODS = ['GET', 'HEAD'] as const;

export interface HttpParams {
  url: HttpUrl;
  method: (typeof HTTP_METHODS)[number];
  /** Connects to this address for every hop on the URL's own host, instead of resolving it. */
  ip?: string;
}

function describeUrlUse(typedText: string, url: HttpUrl): string | undefined {
  const urlText = formatHttpUrl(url);
  const displayHost = decodeName(url.host);
  const note = `Will use ${urlText}${displayHost === url.host ? '' : ` (${displayHost})`}`;
  if (url.userInfo) {
    const manner = url.scheme === 'http' ? 'unencrypted' : 'to this site only';
    return `${note}. The user name and password are sent ${manner}, and never saved.`;
  }
  const isAsTyped = urlText === typedText || urlText === `${typedText}/`;
  return isAsTyped && displayHost === url.host ? undefined : note;
}

export function parseHttpInput(values: FormValues): ParsedInput<HttpParams> {
  const url = parseHttpUrl(values.target);
  const methodText = values.method?.trim().toUpperCase() || 'GET';
  const method = HTTP_METHODS.find((name) => name === methodText);
  if (!url.ok || !method) {
    return {
      ok: false,
      errors: { target: url.message, method: method ? undefined : 'Choose GET or HEAD.' },
    };
  }
  const target = formatHttpUrl(url.value);
  return {
    ok: true,
    params: { url: url.value, method },
    target,
    values: { target, method },
    hosts: [url.value.host],
    notes: { target: describeUrlUse(values.target?.trim() ?? '', url.value) },
  };
}
