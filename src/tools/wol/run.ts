import { ProbeError } from '../../ports/probe-error';
import { RunFailure, type FailureText } from '../../runs/run-failure';
import type { RunContext } from '../../runs/tool';
import { findOutgoingLink, isBroadcastIp } from './destination';
import type { WolParams } from './input';
import { createMagicPacket } from './magic-packet';
import type { WolEvent } from './result';
import { watchDevice } from './watch';

/** For an iOS build without Apple's multicast entitlement, which also covers broadcast. */
export const BROADCAST_UNAVAILABLE: FailureText = {
  message: 'iOS does not let this version of the app broadcast',
  advice:
    'It needs Apple’s multicast approval. Enter the device’s own address as the broadcast address instead: some sleeping devices wake that way.',
};

function describeSendError(error: ProbeError, broadcastIp: string): FailureText {
  switch (error.code) {
    case 'permission-denied':
      return {
        message: 'The system refused to send the packet',
        advice: 'Allow local network access for this app, and turn off any VPN or firewall.',
      };
    case 'no-route':
      return {
        message: `This network has no route to ${broadcastIp}`,
        advice: 'Join the device’s network, or clear the broadcast address to use this one’s.',
      };
    default:
      return {
        message: 'The packet could not be sent',
        advice: `Try again. Details: ${error.message}`,
      };
  }
}

export async function runWol(params: WolParams, context: RunContext<WolEvent>): Promise<void> {
  const { mac, broadcastIp, port, deviceIp } = params;
  const { probes, network, signal, emit } = context;
  if (!probes.capabilities.canMulticast && isBroadcastIp(broadcastIp, network)) {
    throw new RunFailure(BROADCAST_UNAVAILABLE.message, BROADCAST_UNAVAILABLE.advice);
  }
  try {
    const interfaceName = findOutgoingLink(broadcastIp, network)?.interfaceName;
    await probes.udpBroadcast(createMagicPacket(mac), broadcastIp, port, { interfaceName, signal });
  } catch (error) {
    if (!(error instanceof ProbeError)) throw error;
    const { message, advice } = describeSendError(error, broadcastIp);
    throw new RunFailure(message, advice, { cause: error });
  }
  emit({ kind: 'sent' });
  if (deviceIp !== null) await watchDevice(deviceIp, context);
}
