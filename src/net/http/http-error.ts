export type HttpErrorCode =
  /** The system rejected the server's certificate, so no request was sent. */
  | 'certificate-rejected'
  /** The stream ended before a complete response head. */
  | 'connection-closed'
  | 'invalid-response'
  | 'head-too-large'
  | 'body-too-large'
  | 'body-incomplete';

/** A failure above the transport. Transport failures are `ProbeError`s. */
export class HttpError extends Error {
  readonly code: HttpErrorCode;

  constructor(code: HttpErrorCode, message: string) {
    super(message);
    this.name = 'HttpError';
    this.code = code;
  }
}
