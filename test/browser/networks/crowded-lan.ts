import type { CannedNetwork } from '../../canned/network';
import { createMdnsHost } from '../../support/discovery';
import { createLink } from '../../support/network';

export const CROWDED_DEVICE_COUNT = 1000;
const DEVICES_PER_ANNOUNCER = 5;

/** The phone is one of the devices. */
export const CROWDED_NETWORK_STATE = {
  links: [createLink({ addresses: [{ ip: '192.168.1.100', prefixLength: 22, family: 4 }] })],
};

const hosts = Array.from({ length: CROWDED_DEVICE_COUNT }, (_, index) => {
  const hostNumber = index + 1;
  const ip = `192.168.${hostNumber >> 8}.${hostNumber & 0xff}`;
  const mac = `F01898${hostNumber.toString(16).padStart(6, '0')}`;
  const services = [{ name: `${mac}@Room ${hostNumber}`, type: '_raop._tcp' }];
  const isAnnouncing = index % DEVICES_PER_ANNOUNCER === 0;
  return [
    ip,
    isAnnouncing ? createMdnsHost(ip, `room-${hostNumber}.local`, services) : {},
  ] as const;
});

const network: CannedNetwork = { hosts: Object.fromEntries(hosts) };

export default network;
