import { formatHostPort } from '../../net/host';
import type { RunStatus } from '../../runs/run-status';
import type { Summary } from '../../runs/tool';
import { formatCount } from '../../text/numbers';
import { formatFields } from '../../text/strings';
import type { WolParams } from './input';
import type { WolResult } from './result';

export function getTargetLabel({ name, deviceIp, mac }: WolParams): string {
  return name || deviceIp || mac;
}

export function summarizeResult(result: WolResult, status: RunStatus): Summary {
  const label = getTargetLabel(result);
  const sentSummary: Summary = { text: `Wake signal sent to ${label}`, tone: 'good' };
  if (result.watch === null) return sentSummary;
  switch (result.watch.state) {
    case 'waiting':
      return status === 'running'
        ? { text: `Waiting for ${label} to wake`, tone: 'neutral' }
        : sentSummary;
    case 'already-awake':
      return { text: `${label} is already awake`, tone: 'good' };
    case 'woke': {
      const seconds = Math.round(result.watch.elapsedMs / 1000);
      return { text: `${label} woke after ${formatCount(seconds, 'second')}`, tone: 'good' };
    }
    case 'no-answer':
      return { text: `Sent, but ${label} has not answered`, tone: 'warning' };
    case 'unavailable':
      return { text: `Sent, but could not check whether ${label} woke`, tone: 'neutral' };
  }
}

export function formatText({ mac, name, broadcastIp, port, deviceIp }: WolResult): string {
  return formatFields([
    ['Name', name],
    ['MAC address', mac],
    ['Sent to', formatHostPort(broadcastIp, port)],
    ['Device address', deviceIp],
  ]);
}
