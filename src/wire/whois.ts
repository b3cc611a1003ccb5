import * as v from 'valibot';

/** A POST, so that the name stays out of the access log of any proxy in front of the backend. */
export const WHOIS_PATH = '/v1/whois';

/** The backend's limit for one lookup, with all its fallbacks and referrals. */
export const WHOIS_LOOKUP_TIMEOUT_MS = 20_000;

/** These bound a stored result at about 100,000 characters. */
export const MAX_FIELD_LENGTH = 255;
export const MAX_LIST_LENGTH = 20;
export const MAX_REPLY_TEXT_LENGTH = 30_000;
export const MAX_REPLY_COUNT = 3;

/** RFC 1035. */
const MAX_NAME_LENGTH = 253;

export const whoisRequestSchema = v.object({
  /** An IP address, or a lower-case ASCII name of two or more labels. */
  query: v.pipe(
    v.string(),
    v.maxLength(MAX_NAME_LENGTH),
    v.union([
      v.pipe(v.string(), v.ip(), v.excludes('%')),
      v.pipe(v.string(), v.regex(/^([a-z\d_][a-z\d_-]{0,62}\.)+[a-z][a-z\d-]{0,62}$/)),
    ]),
  ),
});

const fieldSchema = v.pipe(v.string(), v.maxLength(MAX_FIELD_LENGTH));
const listSchema = v.pipe(v.array(fieldSchema), v.maxLength(MAX_LIST_LENGTH));
/** YYYY-MM-DD as the registry wrote it. Many registries name no time zone. */
const daySchema = v.pipe(v.string(), v.isoDate());

const commonRecordEntries = {
  owner: v.nullable(fieldSchema),
  /** True when the reply says that it withholds the owner; `owner` is then null. */
  isOwnerRedacted: v.boolean(),
  createdOn: v.nullable(daySchema),
  updatedOn: v.nullable(daySchema),
  /** In the registry's own spelling. */
  statuses: listSchema,
  abuseEmail: v.nullable(fieldSchema),
};

const domainRecordSchema = v.object({
  kind: v.literal('domain'),
  registrar: v.nullable(fieldSchema),
  expiresOn: v.nullable(daySchema),
  nameServers: listSchema,
  isDnssecSigned: v.nullable(v.boolean()),
  ...commonRecordEntries,
});

const networkRecordSchema = v.object({
  kind: v.literal('network'),
  networkName: v.nullable(fieldSchema),
  range: v.nullable(fieldSchema),
  country: v.nullable(fieldSchema),
  ...commonRecordEntries,
});

const replySchema = v.object({
  protocol: v.picklist(['rdap', 'whois']),
  server: fieldSchema,
  text: v.pipe(v.string(), v.maxLength(MAX_REPLY_TEXT_LENGTH)),
});

const answerEntries = {
  /** What was looked up: the IP address, or the registrable domain of the name. */
  subject: fieldSchema,
  /** The registry's reply, then those of the servers that it referred to. */
  replies: v.pipe(v.array(replySchema), v.maxLength(MAX_REPLY_COUNT)),
};

/** A registry's definite answer. Only these are cached. */
export const whoisAnswerSchema = v.variant('outcome', [
  v.object({
    outcome: v.literal('registered'),
    record: v.variant('kind', [domainRecordSchema, networkRecordSchema]),
    ...answerEntries,
  }),
  v.object({ outcome: v.literal('not-registered'), ...answerEntries }),
]);

const whoisFailureSchema = v.object({
  /** `no-registry`: IANA lists no server. `public-suffix`: the name is a suffix such as co.uk. */
  outcome: v.picklist(['rate-limited', 'unreachable', 'no-registry', 'public-suffix']),
  retryAfterSeconds: v.nullable(v.number()),
});

export const whoisResponseSchema = v.variant('outcome', [whoisAnswerSchema, whoisFailureSchema]);

export type DomainRecord = v.InferOutput<typeof domainRecordSchema>;
export type NetworkRecord = v.InferOutput<typeof networkRecordSchema>;
export type WhoisRecord = DomainRecord | NetworkRecord;
export type WhoisReply = v.InferOutput<typeof replySchema>;
export type WhoisAnswer = v.InferOutput<typeof whoisAnswerSchema>;
export type WhoisFailure = v.InferOutput<typeof whoisFailureSchema>;
export type WhoisResponse = v.InferOutput<typeof whoisResponseSchema>;
