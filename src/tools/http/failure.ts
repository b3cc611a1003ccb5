import { HttpError } from '../../net/http/http-error';
import { MAX_HEAD_BYTES } from '../../net/http/response-head';
import { formatOrigin, type HttpUrl } from '../../net/http/url';
import { hasProbeErrorCode, ProbeError } from '../../ports/probe-error';
import { describeFailure, RunFailure, type FailureText } from '../../runs/run-failure';

function describeHopFailure(error: HttpError | ProbeError): FailureText {
  switch (error.code) {
    case 'tls-handshake-failed':
      return {
        message: 'No secure connection could be set up',
        advice: 'This port may not use https. Check the port, or start the address with http://.',
      };
    case 'connection-closed':
      return {
        message: 'The server hung up without answering',
        advice: 'Check the port, and whether the address should start with https://.',
      };
    case 'invalid-response':
      return {
        message: 'The answer was not valid HTTP',
        advice: 'Something other than a web server may be on this port. Check the port number.',
      };
    case 'head-too-large':
      return {
        message: 'The server’s headers are too large',
        advice: `They passed the limit of ${MAX_HEAD_BYTES / 1024} KB. Check the server for oversized cookies or policies.`,
      };
    default:
      return describeFailure(error);
  }
}

/** Words a hop's error for the user. An abort or a denied permission passes through unchanged. */
export function convertHopError(error: unknown, url: HttpUrl, isRedirect: boolean): unknown {
  if (hasProbeErrorCode(error, 'permission-denied')) return error;
  if (!(error instanceof HttpError || error instanceof ProbeError)) return error;
  const { message, advice } = describeHopFailure(error);
  const origin = isRedirect ? `This happened after a redirect to ${formatOrigin(url)}. ` : '';
  return new RunFailure(message, origin + advice, { cause: error });
}
