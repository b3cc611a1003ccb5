import type { ByteSample } from './rate';
import type { Transfer } from './transfers';

/**
 * Returns the minimum size doubled until a payload lasts about `payloadDurationMs`. `progress` is
 * one stream's share. A payload stays near half of what that stream has moved, or below it, so that
 * a short burst at the start cannot commit a slow link to a payload that it would never finish.
 */
export function choosePayloadBytes(
  { minPayloadBytes, payloadDurationMs }: Pick<Transfer, 'minPayloadBytes' | 'payloadDurationMs'>,
  progress: ByteSample,
): number {
  const idealBytes = progress.byteCount * Math.min(payloadDurationMs / progress.elapsedMs, 0.5);
  const doublingCount = Math.max(0, Math.round(Math.log2(idealBytes / minPayloadBytes)));
  return minPayloadBytes * 2 ** doublingCount;
}
