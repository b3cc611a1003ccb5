import { countPorts, formatRanges } from '../../net/ports/port-ranges';
import type { RunStatus } from '../../runs/run-status';
import type { Summary, Table } from '../../runs/tool';
import { formatCount, formatInteger } from '../../text/numbers';
import { formatFields } from '../../text/strings';
import { countCheckedPorts, type OpenPort, type PortResult } from './result';
import { listPortRows } from './rows';

/** Formats as "22 (ssh)". */
export function formatOpenPort({ port, service }: OpenPort): string {
  return service === null ? String(port) : `${port} (${service})`;
}

export function summarizePortResult(result: PortResult, status: RunStatus): Summary {
  const openCount = result.open.length;
  const openText = openCount === 0 ? 'No open ports' : formatCount(openCount, 'open port');
  const totalText = formatInteger(result.portCount);
  if (status !== 'success') {
    const checkedText = formatInteger(countCheckedPorts(result));
    return { text: `${openText}, ${checkedText} of ${totalText} checked`, tone: 'neutral' };
  }
  if (countPorts(result.filtered) === result.portCount) {
    return { text: 'No port answered: the host is off or behind a firewall', tone: 'warning' };
  }
  return {
    text: `${openText} out of ${totalText} checked`,
    tone: openCount > 0 ? 'good' : 'neutral',
  };
}

export function formatPortText(result: PortResult): string {
  return formatFields([
    ['Address', result.ip],
    ...result.open.map((openPort): [string, string] => [
      'Open',
      `${formatOpenPort(openPort)} ${openPort.greeting ?? ''}`.trim(),
    ]),
    ['Closed', formatRanges(result.closed)],
    ['Filtered', formatRanges(result.filtered)],
  ]);
}

/** A range takes two columns, because a spreadsheet reads "1-21" as a date. */
export function createPortTable(result: PortResult): Table {
  return {
    columns: ['First port', 'Last port', 'State', 'Service', 'Response time (ms)', 'Greeting'],
    rows: listPortRows(result).map((row) =>
      row.state === 'open'
        ? [row.port, row.port, row.state, row.service, row.rttMs, row.greeting]
        : [...row.range, row.state, null, null, null],
    ),
  };
}
