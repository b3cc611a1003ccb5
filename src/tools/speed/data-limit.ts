import { isUsingCellular } from '../../net/links';
import type { NetworkState } from '../../ports/network';
import type { Confirmation } from '../../runs/tool';
import { formatBytes } from '../../text/numbers';

const MAX_RUN_BYTES = 500_000_000;
const MAX_CELLULAR_RUN_BYTES = 100_000_000;
/** Carriers also bill for packet headers, acknowledgements and retransmissions. */
const PAYLOAD_SHARE = 0.88;

/** The payload bytes that keep a whole run, as a carrier counts it, within its limit. */
export function getMaxPayloadBytes(network: NetworkState): number {
  const maxBytes = isUsingCellular(network) ? MAX_CELLULAR_RUN_BYTES : MAX_RUN_BYTES;
  return Math.floor(maxBytes * PAYLOAD_SHARE);
}

export function getCellularConfirmation(network: NetworkState): Confirmation | null {
  if (!isUsingCellular(network)) return null;
  return {
    title: 'Use mobile data?',
    message: `This test uses up to ${formatBytes(MAX_CELLULAR_RUN_BYTES)} of your data allowance.`,
    confirmLabel: 'Start test',
  };
}
