import type { Tone } from '../../text/tone';

export interface StatusExplanation {
  title: string;
  /** Null for a status that only its own registry uses. */
  meaning: string | null;
  tone: Tone;
}

/**
 * Patterns match a status reduced to lower-case letters, so that one entry covers the EPP spelling
 * (RFC 5731 and 3915: "clientHold") and the RDAP one (RFC 8056: "client hold").
 */
const KNOWN_STATUSES: [pattern: RegExp, tone: Tone, title: string, meaning: string][] = [
  [
    /^clienthold$/,
    'bad',
    'Suspended by the registrar',
    'Its website and email do not work. The owner should contact the registrar.',
  ],
  [
    /^serverhold$/,
    'bad',
    'Suspended by the registry',
    'Its website and email do not work. The owner should contact the registrar.',
  ],
  [
    /^redemption(period)?$/,
    'bad',
    'Lapsed',
    'The owner can still restore it for a short time, usually for a fee.',
  ],
  [
    /^pendingdelete$/,
    'bad',
    'Being deleted',
    'Unless it is restored, anyone can register it soon.',
  ],
  [/^inactive$/, 'warning', 'Not in use', 'It has no working name servers, so it leads nowhere.'],
  [
    /^pendingrestore$/,
    'warning',
    'Being restored',
    'The registrar has asked to bring it back after it lapsed.',
  ],
  [
    /^pendingtransfer$/,
    'warning',
    'Moving to another registrar',
    'If the owner did not ask for this, they should contact the registrar now.',
  ],
  [
    /^(ok|active|registered|connect(ed)?|delegated|notavailable)$/,
    'good',
    'Active',
    'It is registered and in normal use.',
  ],
  [
    /^(client)?transfer(prohibited|lock(ed)?)$/,
    'good',
    'Transfer lock',
    'It cannot be moved to another registrar until the owner unlocks it.',
  ],
  [
    /^(client)?update(prohibited|lock(ed)?)$/,
    'good',
    'Change lock',
    'Its details cannot be changed until the owner unlocks it.',
  ],
  [
    /^(client)?delete(prohibited|lock(ed)?)$/,
    'good',
    'Deletion lock',
    'It cannot be deleted until the owner unlocks it.',
  ],
  [
    /^servertransferprohibited$/,
    'good',
    'Registry transfer lock',
    'The registry blocks moving it to another registrar.',
  ],
  [
    /^serverupdateprohibited$/,
    'good',
    'Registry change lock',
    'The registry blocks changes to its details.',
  ],
  [
    /^serverdeleteprohibited$/,
    'good',
    'Registry deletion lock',
    'The registry blocks deleting it.',
  ],
  [
    /^(client)?renewprohibited$/,
    'neutral',
    'Renewal lock',
    'The registrar has to lift this before it can be renewed.',
  ],
  [
    /^serverrenewprohibited$/,
    'neutral',
    'Registry renewal lock',
    'The registry does not allow it to be renewed for now.',
  ],
  [/^pendingcreate$/, 'neutral', 'Being registered', 'The registry is working on the request.'],
  [/^pendingrenew$/, 'neutral', 'Being renewed', 'The registry is working on the request.'],
  [/^pendingupdate$/, 'neutral', 'Being changed', 'The registry is working on the request.'],
  [/^addperiod$/, 'neutral', 'Just registered', 'It was registered in the last few days.'],
  [/^renewperiod$/, 'neutral', 'Just renewed', 'It was renewed in the last few days.'],
  [
    /^autorenewperiod$/,
    'neutral',
    'Renewed automatically',
    'The registrar can still undo this if the owner does not pay.',
  ],
  [/^transferperiod$/, 'neutral', 'Just moved', 'It changed registrar in the last few days.'],
];

function normalizeStatus(status: string): string {
  return status.toLowerCase().replace(/[^a-z]/g, '');
}

/** Explains each distinct status, the most serious first. An unknown one is kept as written. */
export function explainStatuses(statuses: string[]): StatusExplanation[] {
  const known = KNOWN_STATUSES.filter(([pattern]) =>
    statuses.some((status) => pattern.test(normalizeStatus(status))),
  );
  const unknown = statuses.filter(
    (status) => !known.some(([pattern]) => pattern.test(normalizeStatus(status))),
  );
  return [
    ...known.map(([, tone, title, meaning]) => ({ title, meaning, tone })),
    ...unknown.map((title): StatusExplanation => ({ title, meaning: null, tone: 'neutral' })),
  ];
}
