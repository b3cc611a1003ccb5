import { createRequire } from 'node:module';
import path from 'node:path';
import { isLastBatch } from '../../modules/net-probe/src/core-call';
import { compileCore, ROOT_DIRECTORY } from './compile-core';

interface NativeCore {
  start(callId: number, request: Uint8Array): void;
  cancel(callId: number): void;
  setKeepAlive(isEnabled: boolean): void;
}

interface Addon {
  createCore(onBatch: (callId: number, batch: Uint8Array) => void): NativeCore;
}

const loadModule = createRequire(import.meta.url);
const batchListenersByCallId = new Map<number, (batch: Uint8Array) => void>();
let lastCallId = 0;
let core: NativeCore | undefined;

function findPackageDirectory(packageName: string): string {
  return path.dirname(loadModule.resolve(packageName));
}

/** Compiles the addon if its sources changed, and returns its path. */
export function buildAddon(): string {
  return compileCore({
    fileName: 'net-probe.node',
    files: [path.join(ROOT_DIRECTORY, 'dev/probe-host/addon.cpp')],
    flags: [
      '-O1',
      '-shared',
      '-fPIC',
      '-fvisibility=hidden',
      '-DNAPI_CPP_EXCEPTIONS',
      '-DNODE_API_SWALLOW_UNTHROWABLE_EXCEPTIONS',
      `-isystem${findPackageDirectory('node-addon-api')}`,
      `-isystem${path.join(findPackageDirectory('node-api-headers'), 'include')}`,
      ...(process.platform === 'darwin' ? ['-undefined', 'dynamic_lookup'] : []),
    ],
  });
}

function dispatchBatch(callId: number, batch: Uint8Array): void {
  const listener = batchListenersByCallId.get(callId);
  if (isLastBatch(batch)) removeCall(callId);
  listener?.(batch);
}

function removeCall(callId: number): void {
  batchListenersByCallId.delete(callId);
  loadCore().setKeepAlive(batchListenersByCallId.size > 0);
}

export function loadCore(): NativeCore {
  core ??= (loadModule(buildAddon()) as Addon).createCore(dispatchBatch);
  return core;
}

/** Keeps the process alive until the call ends. Returns a function that cancels the call. */
export function startCoreCall(
  request: Uint8Array,
  onBatch: (batch: Uint8Array) => void,
): () => void {
  const callId = ++lastCallId;
  loadCore().start(callId, request);
  loadCore().setKeepAlive(true);
  batchListenersByCallId.set(callId, onBatch);
  return () => {
    loadCore().cancel(callId);
    removeCall(callId);
  };
}
