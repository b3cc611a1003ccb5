/** Both ends are included. */
export type PortRange = [first: number, last: number];

/** Sorts `ranges`, and joins those that overlap or are adjacent. */
export function mergeRanges(ranges: readonly PortRange[]): PortRange[] {
  const merged: PortRange[] = [];
  for (const [first, last] of [...ranges].sort((left, right) => left[0] - right[0])) {
    const previous = merged.at(-1);
    if (previous && first <= previous[1] + 1) previous[1] = Math.max(previous[1], last);
    else merged.push([first, last]);
  }
  return merged;
}

export function addPorts(ranges: readonly PortRange[], ports: readonly number[]): PortRange[] {
  return mergeRanges([...ranges, ...ports.map((port): PortRange => [port, port])]);
}

export function countPorts(ranges: readonly PortRange[]): number {
  return ranges.reduce((count, [first, last]) => count + last - first + 1, 0);
}

export function listPorts(ranges: readonly PortRange[]): number[] {
  return ranges.flatMap(([first, last]) =>
    Array.from({ length: last - first + 1 }, (_, index) => first + index),
  );
}

/** Formats as "22, 80, 8000-8010", which `parsePortList` accepts. */
export function formatRanges(ranges: readonly PortRange[]): string {
  return ranges.map(([first, last]) => (first === last ? first : `${first}-${last}`)).join(', ');
}
