import { LINKS, POINT_NAMES, type Finding, type Link, type PointName } from '../result';

/** A measured point, with the links between it and the measured point before it. */
export interface Span<Value> {
  pointName: PointName;
  links: Link[];
  value: Value;
}

/** Splits the path at each point for which `getValue` is not null. */
export function listSpans<Value>(getValue: (pointName: PointName) => Value | null): Span<Value>[] {
  const spans: Span<Value>[] = [];
  let startIndex = 0;
  for (const [index, pointName] of POINT_NAMES.entries()) {
    const value = getValue(pointName);
    if (value === null) continue;
    spans.push({ pointName, links: LINKS.slice(startIndex, index + 1), value });
    startIndex = index + 1;
  }
  return spans;
}

/**
 * Blames a link only if it is the sole candidate. The internet is never blamed, because the path
 * to one server says little about the others.
 */
export function createLinkFinding(
  symptom: 'loss' | 'delay' | 'queue' | 'low-speed',
  links: Link[],
): Finding {
  const [link] = links;
  const isDecided = links.length === 1 && (link === 'wifi' || link === 'provider');
  return { kind: isDecided ? `${link}-${symptom}` : `undecided-${symptom}`, parts: links };
}
