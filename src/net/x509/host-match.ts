import { isIp, isSameIp } from '../address';
import type { SubjectAltName } from './certificate';

/** RFC 9525: a wildcard is a whole leftmost label and stands for exactly one label. */
export function matchesDnsName(host: string, pattern: string): boolean {
  const [firstLabel, ...parentLabels] = pattern.toLowerCase().replace(/\.$/, '').split('.');
  const [hostLabel, ...hostParentLabels] = host.toLowerCase().split('.');
  const isWildcard = firstLabel === '*' && parentLabels.length >= 2;
  return (
    (isWildcard || firstLabel === hostLabel) &&
    parentLabels.join('.') === hostParentLabels.join('.')
  );
}

/** Matches an IP literal against IP SANs only, and a name against DNS SANs only. */
export function findMatchingSan(
  host: string,
  sans: readonly SubjectAltName[],
): SubjectAltName | null {
  const matches = isIp(host)
    ? sans.filter(({ type, value }) => type === 'ip' && isIp(value) && isSameIp(value, host))
    : sans.filter(({ type, value }) => type === 'dns' && matchesDnsName(host, value));
  return matches.find(({ value }) => !value.startsWith('*')) ?? matches[0] ?? null;
}
