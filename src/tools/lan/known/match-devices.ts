import type { KnownDevice } from '../../../db/schema/known-devices';
import type { LanDevice } from '../result';
import { compareIdentities, createKeyIndex } from './identity';

type Sighting = Pick<KnownDevice, 'ip' | 'hostname' | 'identities'>;

interface MatchRule {
  /** Two sightings are candidates when they share one of these. */
  getKeys: (sighting: Sighting) => string[];
  isMatch: (known: Sighting, current: Sighting) => boolean;
}

export function isAnonymous({ identities }: Sighting): boolean {
  return identities.length === 0;
}

function hasHostnameConflict(first: Sighting, second: Sighting): boolean {
  return first.hostname !== null && second.hostname !== null && first.hostname !== second.hostname;
}

function hasNoIdentityConflict(first: Sighting, second: Sighting): boolean {
  return compareIdentities(first.identities, second.identities) !== 'different';
}

/** From the most to the least certain. */
const MATCH_RULES: MatchRule[] = [
  // Keeps the two addresses of a device with two interfaces from swapping records.
  {
    getKeys: ({ ip, identities }) => identities.map((identity) => `${ip} ${identity}`),
    isMatch: hasNoIdentityConflict,
  },
  {
    getKeys: ({ identities }) => identities,
    isMatch: (known, current) => compareIdentities(known.identities, current.identities) === 'same',
  },
  { getKeys: ({ identities }) => identities, isMatch: hasNoIdentityConflict },
  // A device that announces nothing has only its reverse DNS name and its address.
  { getKeys: ({ ip, hostname }) => [`${ip} ${hostname}`], isMatch: isAnonymous },
  { getKeys: ({ hostname }) => (hostname === null ? [] : [hostname]), isMatch: isAnonymous },
  {
    getKeys: ({ ip }) => [ip],
    isMatch: (known, current) => isAnonymous(known) && !hasHostnameConflict(known, current),
  },
];

/** Pairs scanned devices one to one with the records of their network. */
export function matchDevices(
  devices: readonly LanDevice[],
  knownDevices: readonly KnownDevice[],
): Map<LanDevice, KnownDevice> {
  const matches = new Map<LanDevice, KnownDevice>();
  const unmatched = new Set(knownDevices);
  for (const { getKeys, isMatch } of MATCH_RULES) {
    const findCandidates = createKeyIndex([...unmatched], getKeys);
    for (const device of devices.filter((candidate) => !matches.has(candidate))) {
      const known = findCandidates(getKeys(device)).find(
        (candidate) => unmatched.has(candidate) && isMatch(candidate, device),
      );
      if (known === undefined) continue;
      matches.set(device, known);
      unmatched.delete(known);
    }
  }
  return matches;
}

/** Whether an unmatched device could still be an unmatched record: asleep, or at a new address. */
export function mayBeSameDevice(known: Sighting, current: Sighting): boolean {
  if (isAnonymous(known) && isAnonymous(current)) return !hasHostnameConflict(known, current);
  return known.ip === current.ip && (isAnonymous(known) || isAnonymous(current));
}
