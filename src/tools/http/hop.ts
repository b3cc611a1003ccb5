import type { HostConnection } from '../../net/http/connect-host';
import { getConnectionTiming, type HttpResponseStart } from '../../net/http/request';
import { loadCertificateParser } from '../../net/x509/load-parser';
import { MAX_CHAIN_LENGTH } from '../../net/x509/tls-chain';
import { judgeChain, summarizeVerdicts } from '../../net/x509/verdicts';
import type { TlsHandshake } from '../../ports/stream';
import { sanitizeLine } from '../../text/strings';
import { MAX_HEADER_COUNT, MAX_STATUS_TEXT_LENGTH, MAX_VALUE_LENGTH } from './limits';
import { hideSecrets, redactHeaderValue } from './redaction';
import type { HopResponse, HttpHop } from './result';

type HopDetails = Omit<HttpHop, 'url'>;

/** The only way from a response into a result: bounded, printable and free of secrets. */
export function describeResponse(
  response: HttpResponseStart,
  body: HopResponse['body'],
  secrets: readonly string[],
): HopDetails {
  return {
    ip: response.ip,
    timing: response.timing,
    response: {
      status: response.status,
      statusText: sanitizeLine(hideSecrets(response.statusText, secrets), MAX_STATUS_TEXT_LENGTH),
      httpVersion: response.httpVersion,
      headers: response.headers.slice(0, MAX_HEADER_COUNT).map((header) => ({
        name: sanitizeLine(header.name),
        value: sanitizeLine(redactHeaderValue(header, secrets), MAX_VALUE_LENGTH),
      })),
      sentHeaderCount: response.headers.length,
      body,
    },
    certificateProblem: null,
  };
}

async function describeCertificateProblem(
  host: string,
  tls: TlsHandshake,
  nowMs: number,
): Promise<string | null> {
  const parseCertificate = await loadCertificateParser();
  const certificates = tls.chain.slice(0, MAX_CHAIN_LENGTH).map(parseCertificate);
  const verdicts = judgeChain({ host, certificates, system: tls, nowMs });
  return Object.values(verdicts).some(({ tone }) => tone === 'bad')
    ? summarizeVerdicts(verdicts)
    : null;
}

export async function describeRejection(
  host: string,
  connection: HostConnection,
  nowMs: number,
): Promise<HopDetails> {
  const { tls } = connection.stream;
  const problem = tls && (await describeCertificateProblem(host, tls, nowMs));
  return {
    ip: connection.ip,
    timing: getConnectionTiming(connection),
    response: null,
    certificateProblem: problem ?? 'Not accepted by this device',
  };
}
