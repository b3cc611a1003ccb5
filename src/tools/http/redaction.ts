import type { HttpHeader } from '../../net/http/headers';
import { stripIgnoredCharacters } from '../../net/http/url';

export const HIDDEN_VALUE = '[hidden]';

/** Shorter values, such as "1" or "en-GB", also occur in other headers by chance. */
const MIN_ECHOED_SECRET_LENGTH = 6;

const COOKIE_HEADER_PATTERN = /^(set-)?cookie2?$/i;
const URL_HEADER_PATTERN = /^(content-)?location$/i;
/** Each alternative excludes "=", so that a second cookie folded in after a comma cannot match. */
const COOKIE_ATTRIBUTE_PATTERN =
  /^((expires|max-age|domain|path|samesite|priority|version)\s*=[^=]*|secure|httponly|partitioned|)$/i;
/** Browsers accept any number of slashes or backslashes after a scheme, and spaces in user info. */
const LEADING_USER_INFO_PATTERN = /^(https?:[/\\]*|[a-z][a-z\d+.-]*:\/\/|[/\\]{2,})[^/\\?#]*@/i;
const EMBEDDED_USER_INFO_PATTERN = /\/\/[^/\\?#\s]*@/g;

function splitCookiePair(headerValue: string): {
  prefix: string;
  value: string;
  attributes: string[];
} {
  const [pair = '', ...attributes] = headerValue.split(';');
  // A pair with no "=" is all value (RFC 6265bis), and so is one whose only "=" is Base64 padding.
  const valueStart = /^[^=]{20,}=+$/.test(pair) ? 0 : pair.indexOf('=') + 1;
  return { prefix: pair.slice(0, valueStart), value: pair.slice(valueStart).trim(), attributes };
}

/** Keeps the name and the known attributes. Anything else could be part of a value. */
function hideCookieValue(headerValue: string): string {
  const { prefix, value, attributes } = splitCookiePair(headerValue);
  return [
    value === '' ? prefix : prefix + HIDDEN_VALUE,
    ...attributes.map((text) =>
      COOKIE_ATTRIBUTE_PATTERN.test(text.trim()) ? text : ` ${HIDDEN_VALUE}`,
    ),
  ].join(';');
}

export function listCookieValues(headers: readonly HttpHeader[]): string[] {
  return headers
    .filter(({ name }) => COOKIE_HEADER_PATTERN.test(name))
    .map(({ value }) => splitCookiePair(value).value.replace(/^"|"$/g, ''));
}

/** Hides secrets that a server repeats elsewhere, such as a session ID in a redirect's path. */
export function hideSecrets(text: string, secrets: readonly string[]): string {
  return secrets
    .filter((secret) => secret.length >= MIN_ECHOED_SECRET_LENGTH && !HIDDEN_VALUE.includes(secret))
    .sort((first, second) => second.length - first.length)
    .reduce((hiddenText, secret) => hiddenText.split(secret).join(HIDDEN_VALUE), text);
}

/** Returns the header's value without cookie values, URL user info or any of `secrets`. */
export function redactHeaderValue({ name, value }: HttpHeader, secrets: readonly string[]): string {
  if (COOKIE_HEADER_PATTERN.test(name)) return hideCookieValue(value);
  const text = URL_HEADER_PATTERN.test(name)
    ? stripIgnoredCharacters(value).replace(LEADING_USER_INFO_PATTERN, `$1${HIDDEN_VALUE}@`)
    : value;
  return hideSecrets(text.replace(EMBEDDED_USER_INFO_PATTERN, `//${HIDDEN_VALUE}@`), secrets);
}
