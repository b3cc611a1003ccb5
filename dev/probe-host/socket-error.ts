import { ProbeError, type ProbeErrorCode } from '../../src/ports/probe-error';

const CODES_BY_ERRNO: Record<string, ProbeErrorCode> = {
  EACCES: 'permission-denied',
  EPERM: 'permission-denied',
  EADDRNOTAVAIL: 'no-route',
  EAFNOSUPPORT: 'no-route',
  ECONNABORTED: 'no-route',
  EHOSTDOWN: 'no-route',
  EHOSTUNREACH: 'no-route',
  ENETDOWN: 'no-route',
  ENETUNREACH: 'no-route',
  EMFILE: 'no-descriptors',
  ENFILE: 'no-descriptors',
  ECONNREFUSED: 'connection-refused',
  ECONNRESET: 'connection-reset',
  EPIPE: 'connection-reset',
  ETIMEDOUT: 'timeout',
};

export function convertSocketError(
  error: NodeJS.ErrnoException,
  defaultCode: ProbeErrorCode,
): ProbeError {
  return new ProbeError(CODES_BY_ERRNO[error.code ?? ''] ?? defaultCode, error.message);
}
