import { getIpFamily, getIpRange } from '../../net/address';
import type { Summary } from '../../runs/tool';
import { formatFields } from '../../text/strings';
import type { Tone } from '../../text/tone';
import { isPrivateIp } from './classify';
import {
  FAMILIES,
  isCrossFamily,
  listObservations,
  type AbsenceReason,
  type Observation,
  type PublicIpResult,
} from './result';

export const NAT_LABELS: Record<Observation['nat'], string> = {
  yes: 'Yes',
  no: 'No',
  unknown: 'Unknown',
};

export const ABSENCE_TEXTS: Record<AbsenceReason, string> = {
  unchecked: 'Not checked',
  'no-route': 'Not available on this network',
  'not-offered': 'Could not be checked: no address of this kind was found for the lookup server',
  failed: 'No answer. It may be blocked or broken on this network',
};

export function explainNat(observation: Observation): string {
  if (observation.nat === 'no') return 'This device uses its own address on the internet.';
  if (observation.nat === 'unknown') {
    return isCrossFamily(observation)
      ? 'Your network converts between IPv6 and IPv4, so the two addresses cannot be compared.'
      : 'The lookup server is on your own network, so it cannot see what the internet sees.';
  }
  if (observation.vpn === 'used') return 'Your VPN swaps this device’s address for its own.';
  return getIpRange(observation.localIp) === 'carrierGradeNat'
    ? 'Your provider shares this address among its customers, so nobody can connect in to you.'
    : 'Your router or provider shares this address among several devices. That is normal.';
}

export interface VpnNotice {
  tone: Tone;
  title: string;
  message: string;
}

export function describeVpn(result: PublicIpResult): VpnNotice | null {
  const observations = listObservations(result);
  const isUsed = observations.some(({ vpn }) => vpn === 'used');
  const bypassing = observations.find(({ vpn }) => vpn === 'bypassed');
  if (isUsed && bypassing) {
    return {
      tone: 'warning',
      title: `IPv${getIpFamily(bypassing.ip)} goes around your VPN`,
      message:
        'Sites can still see your own address that way. Look for leak protection in your VPN app.',
    };
  }
  if (isUsed) {
    return {
      tone: 'neutral',
      title: 'This is your VPN’s address',
      message: 'Turn the VPN off and run this again to see your own.',
    };
  }
  if (!bypassing) return null;
  return {
    tone: 'neutral',
    title: 'Your VPN is on, but this check did not use it',
    message: 'Some VPNs carry only work or home traffic. Other sites see the address below.',
  };
}

export function summarizeResult(result: PublicIpResult): Summary {
  const [observation] = listObservations(result);
  if (!observation) return { text: 'No public address found', tone: 'neutral' };
  const { ip, nat, vpn } = observation;
  if (isPrivateIp(ip)) return { text: `The server sees ${ip}, a private address`, tone: 'neutral' };
  const tone = describeVpn(result)?.tone ?? 'neutral';
  if (vpn === 'used') return { text: `The internet sees your VPN’s address, ${ip}`, tone };
  const natSuffix = { yes: ', behind NAT', no: ', with no NAT', unknown: '' }[nat];
  return { text: `Your public address is ${ip}${natSuffix}`, tone };
}

export function formatText(result: PublicIpResult): string {
  const sections = FAMILIES.map((family) => {
    const familyResult = result[`ipv${family}`];
    if (familyResult.status !== 'found')
      return `IPv${family}: ${ABSENCE_TEXTS[familyResult.status]}`;
    return formatFields([
      [`IPv${family}`, familyResult.ip],
      ['Reverse DNS', familyResult.hostname],
      ['This device', familyResult.localIp],
      ['NAT', NAT_LABELS[familyResult.nat]],
    ]);
  });
  const vpnNotice = describeVpn(result);
  return [...sections, ...(vpnNotice ? [vpnNotice.title] : [])].join('\n\n');
}
