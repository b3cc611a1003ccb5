import { sanitizeLine } from '../../text/strings';
import { acceptValue, MAX_PORT, normalizeTypedText, rejectValue, type Parsed } from '../parsed';
import { mergeRanges, type PortRange } from './port-ranges';

/** Keeps a pasted paragraph out of the error message. */
const MAX_QUOTED_LENGTH = 24;

function parseRange(token: string): Parsed<PortRange> {
  if (/\/udp$/i.test(token)) return rejectValue('Only TCP ports can be scanned, not UDP ones.');
  const match = /^(\d+)(?:-(\d+))?(?:\/tcp)?$/i.exec(token);
  if (!match) {
    return rejectValue(
      `“${sanitizeLine(token, MAX_QUOTED_LENGTH)}” is not a port or a range. Write them like 22, 80, 8000-8010.`,
    );
  }
  const first = Number(match[1]);
  const last = Number(match[2] ?? match[1]);
  if (Math.min(first, last) === 0)
    return rejectValue('Ports start at 1. There is no port 0 to scan.');
  if (Math.max(first, last) > MAX_PORT) return rejectValue(`The highest port is ${MAX_PORT}.`);
  if (first > last) return rejectValue(`A range goes from low to high. Try ${last}-${first}.`);
  return acceptValue([first, last]);
}

/** Parses ports and ranges separated by commas, semicolons or spaces into merged ranges. */
export function parsePortList(text: string | undefined): Parsed<PortRange[]> {
  const listText = normalizeTypedText(text);
  // "8,080" would otherwise be ports 8 and 80.
  if (/\d,0\d\d(?!\d)/.test(listText)) {
    return rejectValue('Commas go between ports, not inside one. Write 8080, not 8,080.');
  }
  const tokens = listText
    .replace(/\s+/g, ' ')
    .replace(/ ?- ?/g, '-')
    .split(/[ ,;]/)
    .filter((token) => token !== '');
  if (tokens.length === 0) return rejectValue('Enter ports or ranges, like 22, 80, 8000-8010.');

  const ranges: PortRange[] = [];
  for (const token of tokens) {
    const range = parseRange(token);
    if (!range.ok) return range;
    ranges.push(range.value);
  }
  return acceptValue(mergeRanges(ranges));
}
