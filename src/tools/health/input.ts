import { describeHostUse } from '../../net/host';
import { DEFAULT_PORTS, formatHttpUrl, parseHttpUrl, type HttpUrl } from '../../net/http/url';
import type { FormValues, ParsedInput } from '../../runs/tool';

export interface HealthParams {
  url: HttpUrl;
}

/** Takes a name, or a URL for a server on another port or path. Any credentials are dropped. */
export function parseHealthInput(values: FormValues): ParsedInput<HealthParams> {
  const parsedUrl = parseHttpUrl(values.target);
  if (!parsedUrl.ok) return { ok: false, errors: { target: parsedUrl.message } };
  const url = { ...parsedUrl.value, userInfo: null };
  const isHostAlone =
    url.scheme === 'https' && url.port === DEFAULT_PORTS.https && url.path === '/';
  const target = isHostAlone ? url.host : formatHttpUrl(url);
  const urlNote = values.target?.trim() === target ? undefined : `Will use ${target}`;
  return {
    ok: true,
    params: { url },
    target,
    values: { target },
    hosts: [url.host],
    notes: { target: isHostAlone ? describeHostUse(values.target, url.host) : urlNote },
  };
}
