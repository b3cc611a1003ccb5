import { isDeepStrictEqual } from 'node:util';

/**
 * One set of samples. `sets/<name>.ts` exports it as `corpusSet`, and it is run over every file
 * that `<corpus directory>/<name>/expected.json` lists.
 */
export interface CorpusSet<Value = unknown, Expected = Value> {
  /** The fraction of samples, from 0 to 1, that must have no mismatch. */
  requiredScore: number;
  /**
   * Runs the product's parser, and returns its output in the shape of `expected.json`'s values.
   * Where a set mixes shapes, `format` is the expected value's label for its shape.
   */
  parseSample(
    bytes: Uint8Array,
    fileName: string,
    format: string | undefined,
  ): Value | Promise<Value>;
  /** Returns one line for each field that differs. */
  findMismatches(actual: Value, expected: Expected, bytes: Uint8Array): string[];
}

export function describeMismatch(field: string, actual: unknown, expected: unknown): string {
  return `${field}: expected ${JSON.stringify(expected)}, got ${JSON.stringify(actual)}`;
}

/** Compares each field that `expected` has. A field that it omits is not checked. */
export function findFieldMismatches(actual: object, expected: object): string[] {
  const actualFields = new Map<string, unknown>(Object.entries(actual));
  return Object.entries(expected)
    .filter(([field, value]) => !isDeepStrictEqual(actualFields.get(field), value))
    .map(([field, value]) => describeMismatch(field, actualFields.get(field), value));
}
