/** Working sites need a handful. Browsers stop at 20. */
export const MAX_REDIRECT_COUNT = 10;
/** The body is only counted and timed. This covers most pages and spares a data plan. */
export const MAX_BODY_BYTES = 2_000_000;
/** Covers one hop from name resolution to its last byte, with room for two lost SYNs. */
export const HOP_TIMEOUT_MS = 10_000;
/** Covers all hops, so that a chain of slow redirects ends too. */
export const RUN_TIMEOUT_MS = 30_000;
/** Headers kept for each hop. The client also limits the whole head to `MAX_HEAD_BYTES`. */
export const MAX_HEADER_COUNT = 200;
/** Characters kept of a header value or URL. Long security policies reach about half of this. */
export const MAX_VALUE_LENGTH = 8192;
/** The status text appears in the one-sentence summary. Standard ones have up to 31 characters. */
export const MAX_STATUS_TEXT_LENGTH = 60;
