import type { PortRange } from '../../net/ports/port-ranges';
import type { OpenPort, PortResult } from './result';

export interface OpenPortRow extends OpenPort {
  state: 'open';
}

export interface PortRangeRow {
  state: 'closed' | 'filtered';
  range: PortRange;
}

export type PortRow = OpenPortRow | PortRangeRow;

/** The open ports, then the other ports as ranges in ascending order. */
export function listPortRows({ open, closed, filtered }: PortResult): PortRow[] {
  const rangeRows = [
    ...closed.map((range): PortRangeRow => ({ state: 'closed', range })),
    ...filtered.map((range): PortRangeRow => ({ state: 'filtered', range })),
  ];
  return [
    ...open.map((openPort): OpenPortRow => ({ state: 'open', ...openPort })),
    ...rangeRows.sort((left, right) => left.range[0] - right.range[0]),
  ];
}
