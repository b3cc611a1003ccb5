import { addPorts, formatRanges, listPorts, type PortRange } from '../../net/ports/port-ranges';
import type { PortState } from '../../ports/probe-primitives';
import type { Change, EndedRun } from '../../runs/tool';
import { formatCount } from '../../text/numbers';
import { formatOpenPort } from './report';
import type { PortResult } from './result';

/** More ranges than this are counted instead of listed. */
const MAX_LISTED_RANGE_COUNT = 5;

function mapPortStates({ open, closed, filtered }: PortResult): Map<number, PortState> {
  const states = new Map<number, PortState>();
  for (const { port } of open) states.set(port, 'open');
  for (const port of listPorts(closed)) states.set(port, 'closed');
  for (const port of listPorts(filtered)) states.set(port, 'filtered');
  return states;
}

function intersectRanges(left: PortRange[], right: PortRange[]): number[] {
  const rightPorts = new Set(listPorts(right));
  return listPorts(left).filter((port) => rightPorts.has(port));
}

function describeTransition(ports: number[], transition: string): Change[] {
  if (ports.length === 0) return [];
  const ranges = addPorts([], ports);
  const suffix = ranges.length > MAX_LISTED_RANGE_COUNT ? '' : `: ${formatRanges(ranges)}`;
  return [
    { kind: 'changed', text: `${formatCount(ports.length, 'port')} went ${transition}${suffix}` },
  ];
}

/** Compares only SSH greetings. Most others hold a timestamp or a session ID. */
function listGreetingChanges(previous: PortResult, current: PortResult): Change[] {
  const previousGreetings = new Map(previous.open.map(({ port, greeting }) => [port, greeting]));
  return current.open.flatMap(({ port, greeting }): Change[] => {
    const previousGreeting = previousGreetings.get(port);
    const isSsh = greeting?.startsWith('SSH-') && previousGreeting?.startsWith('SSH-');
    if (!isSsh || greeting === previousGreeting) return [];
    return [
      { kind: 'changed', text: `Port ${port} now runs ${greeting}, was ${previousGreeting}` },
    ];
  });
}

/** Compares the ports that have a state in both runs. Null if there are none. */
export function comparePortRuns(
  { result: previous }: EndedRun<PortResult>,
  { result: current, status }: EndedRun<PortResult>,
): Change[] | null {
  const previousStates = mapPortStates(previous);
  const currentStates = mapPortStates(current);
  if (![...currentStates.keys()].some((port) => previousStates.has(port))) return null;

  const openedPorts = current.open.flatMap((openPort): Change[] => {
    const previousState = previousStates.get(openPort.port);
    if (previousState === undefined || previousState === 'open') return [];
    return [
      { kind: 'added', text: `Port ${formatOpenPort(openPort)} is now open, was ${previousState}` },
    ];
  });
  const greetingChanges = listGreetingChanges(previous, current);
  if (status !== 'success') {
    // An incomplete scan claims neither that a port is gone nor that nothing changed.
    const changes = [...openedPorts, ...greetingChanges];
    return changes.length > 0 ? changes : null;
  }

  const removedPorts = previous.open.flatMap((openPort): Change[] => {
    const currentState = currentStates.get(openPort.port);
    if (currentState === undefined || currentState === 'open') return [];
    return [
      {
        kind: 'removed',
        text: `Port ${formatOpenPort(openPort)} is now ${currentState}, was open`,
      },
    ];
  });
  return [
    ...openedPorts,
    ...removedPorts,
    ...greetingChanges,
    ...describeTransition(
      intersectRanges(previous.closed, current.filtered),
      'from closed to filtered',
    ),
    ...describeTransition(
      intersectRanges(previous.filtered, current.closed),
      'from filtered to closed',
    ),
  ];
}
