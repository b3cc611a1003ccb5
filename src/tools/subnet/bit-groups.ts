import { ADDRESS_BITS, convertIpToInteger, getIpFamily } from '../../net/address';
import type { Subnet } from '../../net/subnet';

export interface Bit {
  digit: string;
  isNetwork: boolean;
}

/** One number of an address: eight bits for IPv4, sixteen for IPv6. */
export interface BitGroup {
  label: string;
  bits: Bit[];
}

export function listBitGroups({ ip, prefixLength }: Subnet): BitGroup[] {
  const family = getIpFamily(ip);
  const { groupSize, radix } =
    family === 4 ? { groupSize: 8, radix: 10 } : { groupSize: 16, radix: 16 };
  const binary = convertIpToInteger(ip).toString(2).padStart(ADDRESS_BITS[family], '0');
  return Array.from({ length: binary.length / groupSize }, (_, groupIndex) => {
    const startIndex = groupIndex * groupSize;
    const digits = binary.slice(startIndex, startIndex + groupSize);
    return {
      label: parseInt(digits, 2).toString(radix),
      bits: [...digits].map((digit, index) => ({
        digit,
        isNetwork: startIndex + index < prefixLength,
      })),
    };
  });
}
