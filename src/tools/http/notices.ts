import type { BodyEnd } from '../../net/http/response-body';
import type { Tone } from '../../text/tone';
import { HOP_TIMEOUT_MS, MAX_BODY_BYTES, MAX_REDIRECT_COUNT } from './limits';
import type { HttpResult } from './result';
import { getRedirectLocation } from './status';

/** Something about the exchange that needs a name and an explanation. */
export interface HttpNotice {
  tone: Tone;
  title: string;
  message: string;
}

const BODY_NOTICES: Record<BodyEnd, HttpNotice | null> = {
  complete: null,
  'size-limit': {
    tone: 'neutral',
    title: 'Large body not read to the end',
    message: `Reading stopped at the limit of ${MAX_BODY_BYTES / 1e6} MB, so the total covers only that part.`,
  },
  'time-limit': {
    tone: 'warning',
    title: 'Body never finished',
    message: `It was still arriving when time ran out. Each request gets up to ${HOP_TIMEOUT_MS / 1000} seconds.`,
  },
  interrupted: {
    tone: 'warning',
    title: 'Body cut short',
    message: 'The connection closed before the whole body had arrived.',
  },
  malformed: {
    tone: 'warning',
    title: 'Body badly formed',
    message: 'The server’s chunked encoding is broken, so browsers will not load the whole page.',
  },
};

function describeOutcome({ outcome, hops }: HttpResult): HttpNotice | null {
  switch (outcome) {
    case 'certificate-rejected':
      return {
        tone: 'bad',
        title: `Certificate rejected: ${hops.at(-1)?.certificateProblem?.toLowerCase()}`,
        message: 'A browser would show a warning here, so no request was sent.',
      };
    case 'redirect-loop': {
      const hasCookies = hops.some(({ response }) =>
        response?.headers.some(({ name }) => name.toLowerCase() === 'set-cookie'),
      );
      const advice = hasCookies
        ? 'The site may rely on its cookies, which are never sent back.'
        : 'Check the server’s redirect rules.';
      return {
        tone: 'bad',
        title: 'Redirect loop',
        message: `The last redirect leads back to an address already visited. ${advice}`,
      };
    }
    case 'too-many-redirects':
      return {
        tone: 'bad',
        title: 'Too many redirects',
        message: `The limit is ${MAX_REDIRECT_COUNT}. Check the server’s redirect rules.`,
      };
    case 'invalid-redirect':
      return {
        tone: 'warning',
        title: 'Redirect not followed',
        message: 'Its Location header is not a valid http or https address.',
      };
    case 'answered':
    case null:
      return null;
  }
}

/** Falls back on Location, so that a step down is named even when its target never answers. */
function describeDowngrade({ hops }: HttpResult): HttpNotice | null {
  const hopIndex = hops.findIndex(({ url, response }, index) => {
    const nextUrl = hops[index + 1]?.url ?? (response && getRedirectLocation(response));
    return url.startsWith('https:') && /^http:/i.test(nextUrl ?? '');
  });
  if (hopIndex < 0) return null;
  return {
    tone: 'warning',
    title: 'Steps down from https to http',
    message: `Redirect ${hopIndex + 1} leads to an unencrypted address, which others on the network can read or change.`,
  };
}

export function listNotices(result: HttpResult): HttpNotice[] {
  const bodyEnd = result.hops.at(-1)?.response?.body?.end ?? 'complete';
  return [describeOutcome(result), describeDowngrade(result), BODY_NOTICES[bodyEnd]].filter(
    (notice) => notice !== null,
  );
}
