import ipaddr from 'ipaddr.js';

const INTERNAL_RANGES = [
  '0.0.0.0/8', // This host
  '10.0.0.0/8',
  '100.64.0.0/10', // Carrier NAT, and some clouds' internal services
  '127.0.0.0/8',
  '168.63.129.16/32', // Azure's host services
  '169.254.0.0/16',
  '172.16.0.0/12',
  '192.0.0.0/24', // Protocol assignments
  '192.168.0.0/16',
  '198.18.0.0/15', // Benchmarking, often used as private space
  '224.0.0.0/3', // Multicast, reserved and broadcast
  '::/3', // This and the next two are everything outside global unicast, 2000::/3
  '4000::/2',
  '8000::/1',
  '2001::/23', // Protocol assignments, with Teredo, which tunnels to any IPv4 address
  '2002::/16', // 6to4, which does too
].map((range) => ipaddr.parseCIDR(range));

/** IPv4-mapped and NAT64 addresses reach the IPv4 address in their last four bytes. */
const IPV4_EMBEDDING_RANGES = ['::ffff:0:0/96', '64:ff9b::/96'].map((range) =>
  ipaddr.parseCIDR(range),
);

function isInRanges(address: ipaddr.IPv4 | ipaddr.IPv6, ranges: typeof INTERNAL_RANGES): boolean {
  return ranges.some(
    ([network, prefixLength]) =>
      network.kind() === address.kind() && address.match(network, prefixLength),
  );
}

/** Whether a connection to `ip` could reach this host or the network that it is deployed in. */
export function isInternalAddress(ip: string): boolean {
  const address = ipaddr.parse(ip);
  const destination = isInRanges(address, IPV4_EMBEDDING_RANGES)
    ? ipaddr.fromByteArray(address.toByteArray().slice(-4))
    : address;
  return isInRanges(destination, INTERNAL_RANGES);
}
