/** GET answers with the caller's address as plain text. */
export const ECHO_PATH = '/v1/ip';
