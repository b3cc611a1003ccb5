import { describeHostUse, formatHostPort, parseHost } from '../../net/host';
import { DEFAULT_PORTS } from '../../net/http/url';
import { acceptValue, parsePort } from '../../net/parsed';
import type { FormValues, ParsedInput } from '../../runs/tool';

export interface TlsParams {
  host: string;
  port: number;
  /** Connects to this address instead of resolving `host`. */
  ip?: string;
}

/** A port in the host field, as in a pasted URL, takes the place of the port field. */
export function parseTlsInput(values: FormValues): ParsedInput<TlsParams> {
  const target = parseHost(values.target);
  const embeddedPort = target.ok ? target.value.port : null;
  const parsedPort =
    embeddedPort === null && values.port?.trim()
      ? parsePort(values.port)
      : acceptValue(embeddedPort ?? DEFAULT_PORTS.https);
  if (!target.ok || !parsedPort.ok) {
    return { ok: false, errors: { target: target.message, port: parsedPort.message } };
  }
  const { host } = target.value;
  const port = parsedPort.value;
  return {
    ok: true,
    params: { host, port },
    target: port === DEFAULT_PORTS.https ? host : formatHostPort(host, port),
    values: { target: host, port: String(port) },
    hosts: [host],
    notes: { target: describeHostUse(values.target, host, embeddedPort) },
  };
}
