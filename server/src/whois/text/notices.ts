/**
 * What a server says in place of a record, matched against single lines. The order matters: some
 * servers follow "too many requests" with "no entries found". Terms of use mention limits and
 * availability too, so each pattern needs wording that only a real notice has.
 */
const NOTICE_PATTERNS = {
  'rate-limited': [
    /(limit|quota|rate|queries|requests|connections) (has been |is |was )?(exceeded|reached)/i,
    /(?<!if you (have )?)(exceeded|reached) .{0,40}(limit|quota|queries|requests|allowance)/i,
    /too many (\w+ )?(requests|connections|queries|lookups)/i,
    /excessive querying, grace period|still in grace period|queried interval is too short/i,
    /(address|client|you) (is |are |has been |have been )?(temporarily )?(blocked|banned|blacklisted)/i,
    /request denied|lookup refused|access too fast/i,
  ],
  unavailable: [
    /(service|server|database|system) (is )?(currently |temporarily )?(unavailable|down|busy)\b/i,
    /requests of this client are not permitted|access denied/i,
    /internal (server )?error|tld is not supported|(server|service) (is being|has been) retired/i,
  ],
  'not-registered': [
    /^.{0,100}\bnot found\b/i,
    /^.{0,80}\bno match/i,
    /\bno (\w+ )?(data|entries|entry|objects?|records?|results?|domains?|information) (was |were )?found/i,
    /\bno (records?|entries|objects?|domains?) match|(could|can) ?not (find|be found)/i,
    /nothing found|no such domain|no information (is )?available about|object_not_found/i,
    /\b(domain|object|name)\b.{0,80} (does not exist|(is |has )?not (been )?(registered|known))/i,
    /^\W*(not registered|available|no (data|found|records?|entries))\W*($|- )/i,
    /\.[\w-]+"? is (free|available)\b(?! (at|from|on)\b)|is available for (registration|purchase)/i,
    /not available in our (whois )?database|this server does not have|returned 0 objects/i,
    /no existe|no (se )?encontr|no registrado|non trouv|nicht gefunden|n[aã]o encontrado/i,
  ],
};

export type NoticeKind = keyof typeof NOTICE_PATTERNS;

export interface Notice {
  kind: NoticeKind;
  line: string;
}

export function findNotice(lines: string[]): Notice | null {
  for (const kind of Object.keys(NOTICE_PATTERNS) as NoticeKind[]) {
    const line = lines.find((text) => NOTICE_PATTERNS[kind].some((pattern) => pattern.test(text)));
    if (line !== undefined) return { kind, line };
  }
  return null;
}

export function isUnregisteredStatus(status: string): boolean {
  return /^(\d+ )?(available|free|not registered|unregistered|no object found)\b/i.test(status);
}
