import { describeDevice } from '../../src/tools/lan/describe/describe-device';
import { createObservations } from '../../src/tools/lan/describe/observations';
import { createLanResult, type LanDevice, type LanResult } from '../../src/tools/lan/result';

/** An answering device at 192.168.1.`hostNumber`. */
export function createTestDevice(hostNumber: number, fields: Partial<LanDevice> = {}): LanDevice {
  const observations = { ...createObservations(`192.168.1.${hostNumber}`), icmpRttMs: 2 };
  return { ...describeDevice(observations, null), ...fields };
}

/** A scan of 192.168.1.0/24 from a phone on that subnet. */
export function createTestResult(devices: LanDevice[], fields: Partial<LanResult> = {}): LanResult {
  const address = { ip: '192.168.1.100', prefixLength: 24 };
  const link = { interfaceName: 'wlan0', address, gatewayIp: '192.168.1.1' };
  return { ...createLanResult({ range: address, link }), devices, ...fields };
}
