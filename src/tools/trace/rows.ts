import { countSamples } from '../../net/icmp/statistics';
import type { Hop } from './result';

export interface SilentRow {
  kind: 'silent' | 'pending';
  firstTtl: number;
  lastTtl: number;
}

export type HopRow = { kind: 'answered'; hop: Hop } | SilentRow;

/** One row for each hop that answered, and one for each run of hops that did not. */
export function listHopRows(hops: readonly Hop[]): HopRow[] {
  const rows: HopRow[] = [];
  for (const hop of hops) {
    if (hop.responders.length > 0) {
      rows.push({ kind: 'answered', hop });
      continue;
    }
    const kind = countSamples(hop.statistics) === 0 ? 'pending' : 'silent';
    const previousRow = rows.at(-1);
    if (previousRow?.kind === kind) previousRow.lastTtl = hop.ttl;
    else rows.push({ kind, firstTtl: hop.ttl, lastTtl: hop.ttl });
  }
  return rows;
}
