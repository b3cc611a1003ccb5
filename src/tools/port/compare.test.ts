import { describe, expect, it } from 'vitest';
import type { RunStatus } from '../../runs/run-status';
import { comparePortRuns } from './compare';
import { createPortResult, type PortResult } from './result';

const SSH = { port: 22, service: 'ssh', rttMs: 1, greeting: 'SSH-2.0-Example_1' };
const SMTP = { port: 25, service: 'smtp', rttMs: 1, greeting: '220 ready at 10:00' };

function createRun(fields: Partial<PortResult>, status: RunStatus = 'success') {
  const result = { ...createPortResult({ host: 'example.com', ranges: [[1, 100]] }), ...fields };
  return { result, status, startedAt: new Date(0) };
}

describe('comparePortRuns', () => {
  it('reports a port that opened', () => {
    expect(comparePortRuns(createRun({ closed: [[1, 100]] }), createRun({ open: [SSH] }))).toEqual([
      { kind: 'added', text: 'Port 22 (ssh) is now open, was closed' },
    ]);
  });

  it('reports a port that is no longer open', () => {
    expect(
      comparePortRuns(createRun({ open: [SSH] }), createRun({ filtered: [[1, 100]] })),
    ).toEqual([{ kind: 'removed', text: 'Port 22 (ssh) is now filtered, was open' }]);
  });

  it('does not report a removed port after a stopped scan', () => {
    const stoppedRun = createRun({ filtered: [[22, 22]] }, 'cancelled');
    expect(comparePortRuns(createRun({ open: [SSH] }), stoppedRun)).toBeNull();
  });

  it('ignores ports that only one run scanned', () => {
    const previous = createRun({ open: [SSH], closed: [[80, 80]] });
    const current = createRun({ open: [SMTP], closed: [[80, 80]] });
    expect(comparePortRuns(previous, current)).toEqual([]);
  });

  it('returns null for runs without a common port', () => {
    expect(comparePortRuns(createRun({ open: [SSH] }), createRun({ open: [SMTP] }))).toBeNull();
  });

  it('ignores the RTT and a timestamp in a greeting', () => {
    const current = createRun({ open: [{ ...SMTP, rttMs: 9, greeting: '220 ready at 11:00' }] });
    expect(comparePortRuns(createRun({ open: [SMTP] }), current)).toEqual([]);
  });

  it('reports a new SSH version', () => {
    const current = createRun({ open: [{ ...SSH, greeting: 'SSH-2.0-Example_2' }] });
    expect(comparePortRuns(createRun({ open: [SSH] }), current)).toEqual([
      { kind: 'changed', text: 'Port 22 now runs SSH-2.0-Example_2, was SSH-2.0-Example_1' },
    ]);
  });

  it('folds newly filtered ports into one change', () => {
    const current = createRun({ closed: [[1, 9]], filtered: [[10, 100]] });
    expect(comparePortRuns(createRun({ closed: [[1, 100]] }), current)).toEqual([
      { kind: 'changed', text: '91 ports went from closed to filtered: 10-100' },
    ]);
  });
});
