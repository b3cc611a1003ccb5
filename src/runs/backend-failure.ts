import { BackendError, type Refusal } from '../net/backend/backend-error';
import { formatCount } from '../text/numbers';
import { RunFailure, type FailureText } from './run-failure';

function describeWait(retryAfterSeconds: number | null): string {
  if (retryAfterSeconds === null) return 'a few minutes';
  return formatCount(Math.max(1, Math.ceil(retryAfterSeconds / 60)), 'minute');
}

function describeRefusal(refusal: Refusal | null, serviceName: string): FailureText {
  if (refusal?.status === 429) {
    return {
      message: 'Too many requests from your network',
      advice: `Everyone who shares your public address shares one allowance, and it is used up. Try again in ${describeWait(refusal.retryAfterSeconds)}, or switch networks.`,
    };
  }
  if (refusal?.status === 413) {
    return {
      message: 'The upload was refused',
      advice:
        'A proxy between you and the server does not allow large uploads. Try another network.',
    };
  }
  return {
    message: `${serviceName} unreachable`,
    advice: 'The service is not taking requests just now. Try again in a few minutes.',
  };
}

function describeBackendError(error: BackendError, serviceName: string): FailureText {
  const message = `${serviceName} unreachable`;
  switch (error.kind) {
    case 'refused':
      return describeRefusal(error.refusal, serviceName);
    case 'not-configured':
      return {
        message,
        advice: 'This copy of the app has no server address. Check for an update.',
      };
    case 'unreachable':
      return { message, advice: 'Check that this network has internet access, then try again.' };
    case 'certificate-rejected':
      return {
        message,
        advice:
          'Its certificate was not trusted. Sign in to this Wi-Fi if it asks you to, and check the date on your phone.',
      };
    case 'invalid-response':
      return {
        message,
        advice:
          'A sign-in page or a proxy changed its answer. Open a browser to sign in to this network, or try another one.',
      };
  }
}

/**
 * Returns the `RunFailure` to throw for a `BackendError`, and any other error unchanged.
 * `serviceName` starts the sentence "… unreachable", as in "Test server".
 */
export function convertBackendError(error: unknown, serviceName: string): unknown {
  if (!(error instanceof BackendError)) return error;
  const { message, advice } = describeBackendError(error, serviceName);
  return new RunFailure(message, advice, { cause: error });
}
