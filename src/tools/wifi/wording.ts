import { formatList } from '../../text/strings';
import type { Tone } from '../../text/tone';
import type { Evidence, Finding, Part, PartStatus, Verdict } from './result';

export interface Answer {
  sentence: string;
  /** The one thing to try. */
  advice: string;
  tone: Tone;
}

export const STATUS_RATINGS: Record<PartStatus, { label: string; tone: Tone }> = {
  good: { label: 'Good', tone: 'good' },
  weak: { label: 'Weak link', tone: 'bad' },
  down: { label: 'Not working', tone: 'bad' },
  blocked: { label: 'Sign-in needed', tone: 'warning' },
  suspect: { label: 'Possible cause', tone: 'warning' },
  unchecked: { label: 'Not checked', tone: 'neutral' },
};

export function getPartLabel(part: Part, { isWired }: Evidence): string {
  const labels: Record<Part, string> = {
    wifi: isWired ? 'Cable to the router' : 'Wi-Fi to the router',
    provider: 'Line to your provider',
    internet: 'On to the internet',
    dns: 'Name lookups (DNS)',
  };
  return labels[part];
}

function describeSuspects(parts: Part[], { isWired, traceSkipReason }: Evidence): string {
  const names: Record<Part, string> = {
    wifi: isWired ? 'your cable' : 'your Wi-Fi',
    provider: traceSkipReason === 'vpn' ? 'your VPN, your provider' : 'your provider',
    internet: 'our test server',
    dns: 'your DNS server',
  };
  return parts.map((part) => names[part]).join(' or ');
}

function getUndecidedAdvice({ kind, parts }: Finding, { traceSkipReason }: Evidence): string {
  if (traceSkipReason === 'vpn') return 'Turn your VPN off, then check again.';
  if (kind === 'undecided-outage') return 'Restart your router, then check again.';
  return parts.includes('wifi')
    ? 'Check again right next to the router. If that cures it, the cause is in your home.'
    : 'Open a few different sites. If all of them are slow, share this report with your provider.';
}

export function describeFinding(finding: Finding, evidence: Evidence): Answer {
  const localLink = evidence.isWired ? 'cable connection' : 'Wi-Fi';
  const blameLocalLink = (problem: string, wifiAdvice: string): Answer => ({
    sentence: `Your ${localLink} ${problem}`,
    advice: evidence.isWired ? 'Try another cable, or another port on the router.' : wifiAdvice,
    tone: 'bad',
  });
  const blame = (sentence: string, advice: string): Answer => ({ sentence, advice, tone: 'bad' });
  const leaveUndecided = (symptom: string): Answer => ({
    sentence: `Undecided: ${symptom}, and it could be ${describeSuspects(finding.parts, evidence)}`,
    advice: getUndecidedAdvice(finding, evidence),
    tone: 'warning',
  });

  switch (finding.kind) {
    case 'portal':
      return {
        sentence: 'This network wants you to sign in first',
        advice: 'Open any page in your browser and follow the sign-in steps.',
        tone: 'warning',
      };
    case 'router-down':
      return blame(
        'Your router is not answering',
        'Unplug the router for ten seconds, let it start up, then check again.',
      );
    case 'no-internet':
      return blame(
        `Your ${localLink} works, but the router has no internet`,
        'Restart your modem and router. If that does not help, ask your provider about an outage.',
      );
    case 'dns-dead':
      return blame(
        'Your line works, but your DNS server is not looking up website names',
        'Choose another DNS server in your router’s or your phone’s network settings.',
      );
    case 'dns-slow':
      return blame(
        'Your DNS server is slow to look up website names',
        'Choose another DNS server in your router’s or your phone’s network settings.',
      );
    case 'wifi-loss':
      return blameLocalLink(
        'is losing data on the way to the router',
        'Move closer to the router, away from thick walls and microwave ovens.',
      );
    case 'wifi-delay':
      return blameLocalLink(
        'is slow to reach the router',
        'Move closer to the router, then check again.',
      );
    case 'wifi-spikes':
      return blameLocalLink(
        'keeps stalling for a moment',
        'Switch to the router’s 5 GHz network, which is less crowded.',
      );
    case 'wifi-queue':
      return blameLocalLink(
        'lags whenever it is busy',
        'Switch to the router’s 5 GHz network, which carries more.',
      );
    case 'wifi-low-speed':
      return blameLocalLink(
        'is holding your speed down',
        'Switch to the router’s 5 GHz network, which carries more.',
      );
    case 'provider-loss':
      return blame(
        'The line to your provider is losing data',
        'Share this report with your provider and ask them to test the line.',
      );
    case 'provider-delay':
      return blame(
        'The line to your provider adds a long delay',
        'Pause downloads and backups on other devices. If the delay stays, share this report with your provider.',
      );
    case 'provider-queue':
      return blame(
        'The line to your provider lags whenever it is busy',
        'Turn on Smart Queue Management (SQM or QoS) in your router’s settings.',
      );
    case 'provider-low-speed':
      return blame(
        'The line to your provider is holding your speed down',
        'Compare the download speed with your plan. If it falls short, share this report with your provider.',
      );
    case 'undecided-outage':
      return leaveUndecided('the internet is not answering');
    case 'undecided-loss':
      return leaveUndecided('some replies go missing');
    case 'undecided-delay':
      return leaveUndecided('replies are slow');
    case 'undecided-queue':
      return leaveUndecided('the connection lags when busy');
    case 'undecided-low-speed':
      return leaveUndecided('downloads are slow');
    case 'backend-down':
      return {
        sentence: 'Your connection works, but our test server is not answering',
        advice: 'Check again later to test your speed. There is nothing to fix on your side.',
        tone: 'neutral',
      };
  }
}

function describeHealthyRun(
  { isWired, downloadMbps, uploadMbps }: Evidence,
  verdict: Verdict,
): Answer {
  const uncheckedParts = [
    ...(verdict.statuses.provider === 'unchecked' ? ['your provider'] : []),
    ...(uploadMbps === null ? [downloadMbps === null ? 'speed' : 'upload speed'] : []),
  ];
  const advice = isWired
    ? 'Check again at a time when it feels slow.'
    : 'Check again in the room, and at the time, where it feels slow.';
  if (uncheckedParts.length > 0) {
    const sentence = `No problems found, with ${formatList(uncheckedParts)} not checked`;
    return { sentence, advice, tone: 'neutral' };
  }
  const sentence = `Your ${isWired ? 'network' : 'Wi-Fi'} and your internet are working well`;
  return { sentence, advice, tone: 'good' };
}

export function describeVerdict(verdict: Verdict, evidence: Evidence): Answer {
  const [finding] = verdict.findings;
  return finding ? describeFinding(finding, evidence) : describeHealthyRun(evidence, verdict);
}

const TRACE_SKIP_NOTES: Record<NonNullable<Evidence['traceSkipReason']>, string> = {
  'used-up':
    'Today’s free Traceroute run was used up, so your provider was not measured on its own.',
  vpn: 'A VPN was on, so your provider was not measured on its own.',
};

const LOAD_SKIP_NOTES: Record<NonNullable<Evidence['loadSkipReason']>, string> = {
  'used-up':
    'Today’s free Speed test run was used up, so the connection was not tested while busy.',
  'no-backend': 'No test server was available, so the connection was not tested while busy.',
  loss: 'Locating the missing replies took the whole check, so the connection was not tested while busy.',
  failed:
    'The test server refused or dropped the transfer, so the test of a busy connection is incomplete.',
};

/** The findings after the first, and what the check left out. */
export function listNotes(verdict: Verdict | null, evidence: Evidence): string[] {
  const { traceSkipReason, loadSkipReason } = evidence;
  const otherFindings = (verdict?.findings ?? [])
    .slice(1)
    // The note on the skipped load covers it.
    .filter(({ kind }) => kind !== 'backend-down');
  return [
    ...otherFindings.map((finding) => `${describeFinding(finding, evidence).sentence}.`),
    ...(traceSkipReason === null ? [] : [TRACE_SKIP_NOTES[traceSkipReason]]),
    ...(loadSkipReason === null ? [] : [LOAD_SKIP_NOTES[loadSkipReason]]),
  ];
}
