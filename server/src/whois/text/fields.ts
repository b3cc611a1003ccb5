import { cleanField } from '../values';
import {
  findSection,
  getLabelPatterns,
  isKnownLabel,
  normalizeLabel,
  type FieldKind,
  type Section,
} from './labels';

/** These bound the work that one reply can cause. Real records are a few hundred short lines. */
const MAX_LINE_COUNT = 2000;
const MAX_LINE_LENGTH = 300;

const COMMENT = /^([%#]|>>>)/;
/** A name server's line, which may hold the colons of an IPv6 address. */
const LEADING_HOST_NAME = /^[\w-]+(\.[\w-]+)+\.?(\s|$)/;

/** "a. [Label] value" and "Label: value", with the class prefix that RWhois adds. */
const DELIMITED_LAYOUTS = [
  /^(?:[a-z]\. )?\[(?<label>\S[^\]]*)\](?<value>.*)$/,
  /^(?:domain:(?=[\w;-]+:))?(?<label>[^:]{1,120}):(?!\/\/|(?<=\d:)\d\d:)(?<value>.*)$/,
];

/** Layouts that prose also fits, so they count only with a known label. */
const UNDELIMITED_LAYOUTS = [
  /^(?<label>[a-z ]+ on) (?<value>.*)$/i,
  /^(?<label>.{1,40}?)(?:\t| {2}|\.{3,})(?<value>.*)$/,
  /^(?<label>.{1,60})$/,
];

export interface Field {
  label: string;
  value: string;
  /** Null outside any section. */
  section: Section | null;
  /** True for the second and later lines under one label. */
  isContinuation: boolean;
  paragraphIndex: number;
}

interface LabeledLine {
  label: string;
  value: string | null;
}

export function splitLines(text: string): string[] {
  return text
    .split(/\r{0,2}\n|\r/, MAX_LINE_COUNT)
    .map((line) => line.slice(0, MAX_LINE_LENGTH).trim());
}

function matchLayouts(line: string, layouts: RegExp[]): LabeledLine[] {
  return layouts.flatMap((layout) => {
    const { label, value } = layout.exec(line)?.groups ?? {};
    return label === undefined ? [] : { label: normalizeLabel(label), value: cleanField(value) };
  });
}

function splitLabel(line: string): LabeledLine | undefined {
  if (LEADING_HOST_NAME.test(line)) return undefined;
  const delimited = matchLayouts(line, DELIMITED_LAYOUTS);
  const candidates = [...delimited, ...matchLayouts(line, UNDELIMITED_LAYOUTS)];
  return candidates.find(({ label }) => isKnownLabel(label)) ?? delimited[0];
}

/** Rules and comments carry no fields, but some registries write headings as comments. */
function isIgnoredLine(line: string): boolean {
  if (COMMENT.test(line)) return !line.endsWith(':') || findSection(normalizeLabel(line)) === null;
  return line !== '' && !/[\p{L}\p{N}]/u.test(line);
}

function isBareHeading(paragraph: string[]): boolean {
  const heading = paragraph.length === 1 ? splitLabel(paragraph.join('')) : undefined;
  return heading?.value === null && isKnownLabel(heading.label);
}

/** Splits at blank lines, except one that only separates a heading from its content. */
function splitParagraphs(lines: string[]): string[][] {
  let paragraph: string[] = [];
  const paragraphs = [paragraph];
  for (const line of lines.filter((candidate) => !isIgnoredLine(candidate))) {
    if (line !== '') {
      paragraph.push(line);
    } else if (paragraph.length > 0 && !isBareHeading(paragraph)) {
      paragraph = [];
      paragraphs.push(paragraph);
    }
  }
  return paragraphs;
}

function readParagraph(lines: string[], paragraphIndex: number): Field[] {
  const fields: Field[] = [];
  let section: Section | null = null;
  let label: string | null = null;
  let isContinuation = false;

  for (const line of lines) {
    const labeledLine = splitLabel(line);
    if (labeledLine) {
      const canOpenSection = label === null || labeledLine.value === null;
      if (canOpenSection) section = findSection(labeledLine.label) ?? section;
      label = labeledLine.label;
      isContinuation = false;
    }
    const value = labeledLine ? labeledLine.value : cleanField(line);
    if (label !== null && value !== null) {
      fields.push({ label, value, section, isContinuation, paragraphIndex });
      isContinuation = true;
    }
  }
  return fields;
}

/** Reads the labeled values of a reply, whatever its layout. */
export function readFields(lines: string[]): Field[] {
  return splitParagraphs(lines)
    .flatMap(readParagraph)
    .filter((field) => field.section !== 'host');
}

/** Returns the fields of one kind, ordered by label preference and then by position. */
export function selectFields(fields: Field[], kind: FieldKind): Field[] {
  return getLabelPatterns(kind).flatMap((pattern) =>
    fields.filter((field) => pattern.test(field.label)),
  );
}

/** Returns the first line of each field of the given kinds, in order of preference. */
export function selectValues(fields: Field[], ...kinds: FieldKind[]): string[] {
  return kinds
    .flatMap((kind) => selectFields(fields, kind))
    .filter((field) => !field.isContinuation)
    .map((field) => field.value);
}

/** Returns the most preferred value of a kind that `parseValue` accepts. */
export function findValue<Value>(
  fields: Field[],
  kind: FieldKind,
  parseValue: (value: string) => Value | null,
): Value | null {
  const values = selectValues(fields, kind).map(parseValue);
  return values.find((value) => value !== null) ?? null;
}
