import * as v from 'valibot';

/** Codes that any route can answer with. A topic's own codes are in its wire module. */
export type CommonErrorCode =
  | 'invalid-request'
  | 'not-found'
  | 'payload-too-large'
  | 'budget-exceeded'
  | 'database-unavailable'
  | 'internal-error';

/** The JSON body of every response with a status of 400 or more. */
export const errorBodySchema = v.object({
  code: v.pipe(v.string(), v.maxLength(64)),
  /** For developers. The app words each code itself. */
  message: v.pipe(v.string(), v.maxLength(1024)),
});

export type ErrorBody = v.InferOutput<typeof errorBodySchema>;
