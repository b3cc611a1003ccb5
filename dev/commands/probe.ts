import { createProbes } from '../../src/net/create-probes';
import { convertEntryToJson } from '../../src/runs/export';
import { BLOCKER_TEXTS } from '../../src/runs/run-blocker';
import type { RunEnvironment } from '../../src/runs/run-environment';
import { listFieldNames, startRun, type StartOutcome } from '../../src/runs/start-run';
import { DEFAULT_PING_INTERVAL_MS, type FormValues } from '../../src/runs/tool';
import { findTool, TOOLS } from '../../src/tools/registry';
import { openMemoryDatabase } from '../node-sqlite';
import { createDesktopNetworkMonitor, createDesktopPrimitives } from '../probe-host/desktop-module';
import { runCommand, UsageError } from './run-command';

const USAGE = `Usage: npm run -s probe -- TOOL [TARGET] [NAME=VALUE]...\nTools: ${TOOLS.map((tool) => tool.id).join(', ')}`;

function parseArguments(args: string[], fieldNames: string[]): FormValues {
  const values: Record<string, string> = {};
  const targetParts: string[] = [];
  for (const argument of args) {
    const [, name, value = ''] = /^([a-zA-Z]+)=(.*)$/s.exec(argument) ?? [];
    if (name === undefined) targetParts.push(argument);
    else if (fieldNames.includes(name)) values[name] = value;
    else throw new UsageError(`Unknown name "${name}". This tool takes: ${fieldNames.join(', ')}`);
  }
  return targetParts.length > 0 ? { ...values, target: targetParts.join(' ') } : values;
}

async function createEnvironment(): Promise<RunEnvironment> {
  const monitor = createDesktopNetworkMonitor();
  const network = await monitor.getState();
  return {
    probes: createProbes(createDesktopPrimitives()),
    apiUrl: process.env.API_URL?.replace(/\/+$/, '') ?? null,
    database: await openMemoryDatabase(),
    now: () => Date.now(),
    isPremium: () => true,
    getFormEnvironment: () => ({ network, pingIntervalMs: DEFAULT_PING_INTERVAL_MS }),
    requestLocalNetwork: async () => 'granted',
    subscribeToNetwork: (listener) => monitor.subscribe(listener),
    subscribeToForeground: () => () => undefined,
  };
}

function describeRefusal(outcome: StartOutcome): string {
  if (outcome.kind === 'invalid-input')
    return Object.values(outcome.errors).filter(Boolean).join('\n');
  if (outcome.kind === 'blocked') return BLOCKER_TEXTS[outcome.blocker].message;
  return `The run was refused: ${outcome.kind}`;
}

await runCommand(async () => {
  const [toolId = '', ...args] = process.argv.slice(2);
  const tool = findTool(toolId);
  if (!tool) throw new UsageError(USAGE);
  const environment = await createEnvironment();
  const values = parseArguments(args, listFieldNames(tool, environment.getFormEnvironment()));

  // Registered before the first line is printed, so that a signal sent in answer to it is a Stop.
  const stopRequested = new Promise((resolve) => {
    process.on('SIGINT', resolve).on('SIGTERM', resolve);
    process.stdout.on('error', resolve);
  });
  const outcome = await startRun(
    {
      tool,
      values,
      isConfirmed: true,
      onUpdate: (entry) =>
        process.stdout.write(`${JSON.stringify(convertEntryToJson(tool, entry))}\n`),
    },
    environment,
  );
  if (outcome.kind !== 'started') throw new UsageError(describeRefusal(outcome));

  void stopRequested.then(() => outcome.run.stop());
  const { entry, saveError } = await outcome.run.ended;
  if (saveError) throw saveError;
  if (entry.status === 'failed') process.exitCode = 1;
});
