const HEADER_BYTES = [0xff, 0xff, 0xff, 0xff, 0xff, 0xff];
const MAC_REPEAT_COUNT = 16;

/** `mac` is in the form that `parseMac` returns. */
export function createMagicPacket(mac: string): Uint8Array {
  const macBytes = mac.split(':').map((octet) => parseInt(octet, 16));
  const repeatedMacBytes = Array.from({ length: MAC_REPEAT_COUNT }, () => macBytes).flat();
  return Uint8Array.from([...HEADER_BYTES, ...repeatedMacBytes]);
}
