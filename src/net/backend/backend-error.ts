import * as v from 'valibot';
import { errorBodySchema } from '../../wire/error';
import { getHeader } from '../http/headers';
import type { ResponseHead } from '../http/response-head';

export type BackendErrorKind =
  /** The build has no backend address. */
  | 'not-configured'
  /** No complete response arrived. `cause` holds the transport's error. */
  | 'unreachable'
  | 'certificate-rejected'
  /** The status was 400 or more. `refusal` holds the details. */
  | 'refused'
  /** Something else answered, such as a captive portal, or a proxy altered the response. */
  | 'invalid-response';

export interface Refusal {
  status: number;
  /** The backend's error code. Null when a proxy answered in its place. */
  code: string | null;
  retryAfterSeconds: number | null;
}

export class BackendError extends Error {
  readonly kind: BackendErrorKind;
  readonly refusal: Refusal | null;

  constructor(
    kind: BackendErrorKind,
    message: string,
    options: ErrorOptions & { refusal?: Refusal } = {},
  ) {
    super(message, options);
    this.name = 'BackendError';
    this.kind = kind;
    this.refusal = options.refusal ?? null;
  }
}

const errorTextSchema = v.pipe(v.string(), v.parseJson(), errorBodySchema);

/** The error for a response whose status is not the expected one. */
export function createStatusError({ status, headers }: ResponseHead, text: string): BackendError {
  const message = `Backend answered with status=${status}`;
  if (status < 400) return new BackendError('invalid-response', message);
  const body = v.safeParse(errorTextSchema, text);
  const retryAfter = getHeader(headers, 'retry-after') ?? '';
  const refusal = {
    status,
    code: body.success ? body.output.code : null,
    retryAfterSeconds: /^\d{1,6}$/.test(retryAfter) ? Number(retryAfter) : null,
  };
  return new BackendError('refused', message, { refusal });
}
