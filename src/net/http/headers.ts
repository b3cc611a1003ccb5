export interface HttpHeader {
  /** In the sender's letter case. */
  name: string;
  value: string;
}

/** Returns every value of the header `name`, matched without regard to case, in order. */
export function getHeaderValues(headers: readonly HttpHeader[], name: string): string[] {
  const lowerCaseName = name.toLowerCase();
  return headers
    .filter((header) => header.name.toLowerCase() === lowerCaseName)
    .map((header) => header.value);
}

/** Returns the first value of the header `name`. */
export function getHeader(headers: readonly HttpHeader[], name: string): string | null {
  return getHeaderValues(headers, name)[0] ?? null;
}
