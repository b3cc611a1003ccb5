import { spawn } from 'node:child_process';
import { EventEmitter, once } from 'node:events';
import { delimiter, join } from 'node:path';
import { createInterface } from 'node:readline';
import type { RawNetProbeModule } from '../../../modules/net-probe/src/raw-module';
import { listFiles, runCommand, runJvmTool } from '../support/commands';

export interface JvmShell {
  raw: RawNetProbeModule;
  /** Emits the module's events, and `onSocket` for each socket that the core offers for binding. */
  events: EventEmitter;
  /** Closes the core and the streams, and resolves with the JVM's exit code and diagnostics. */
  close(): Promise<{ exitCode: number | null; diagnostics: string }>;
}

interface Message {
  event?: string;
  requestId?: number;
  value?: unknown;
  code?: string;
  message?: string;
}

/** Builds the JNI library with the Android module's own CMakeLists.txt. */
async function buildJniLibrary(outputDirectory: string): Promise<void> {
  const { stderr } = await runCommand('java', ['-XshowSettings:properties', '-version']);
  const includeDirectory = join(/java\.home = (.+)/.exec(stderr)![1]!, 'include');
  const env = {
    CPATH: [includeDirectory, join(includeDirectory, process.platform)].join(delimiter),
  };
  await runCommand('cmake', ['-S', 'modules/net-probe/android', '-B', outputDirectory], { env });
  await runCommand('cmake', ['--build', outputDirectory, '--parallel', '2'], { env });
}

export async function buildJvmShell(outputDirectory: string): Promise<void> {
  const sources = listFiles('{modules/net-probe/android/src/**/jdk,test/native/jvm}/*.kt');
  const jarPath = join(outputDirectory, 'shell.jar');
  await runJvmTool('kotlinc', [...sources, '-Werror', '-include-runtime', '-d', jarPath]);
  await buildJniLibrary(outputDirectory);
}

function encodeBytes(bytes: Uint8Array): string {
  return Buffer.from(bytes).toString('base64');
}

function parseMessage(line: string): Message {
  return JSON.parse(line, (_, value: { base64?: string } | null) =>
    value?.base64 === undefined ? value : new Uint8Array(Buffer.from(value.base64, 'base64')),
  ) as Message;
}

function rejectAndroidOnly(): Promise<never> {
  return Promise.reject(
    Object.assign(new Error('This call needs Android'), { code: 'unsupported' }),
  );
}

export function startJvmShell(buildDirectory: string, rootDer: Uint8Array): JvmShell {
  const child = spawn('java', [
    '-Xcheck:jni',
    '--enable-native-access=ALL-UNNAMED',
    `-Djava.library.path=${buildDirectory}`,
    '-jar',
    join(buildDirectory, 'shell.jar'),
    encodeBytes(rootDer),
  ]);
  const exit = once(child, 'close') as Promise<[number | null]>;
  const events = new EventEmitter().setMaxListeners(0);
  let diagnostics = '';
  let lastRequestId = 0;

  child.stderr.on('data', (chunk: Buffer) => (diagnostics += chunk.toString()));
  createInterface(child.stdout).on('line', (line) => {
    // -Xcheck:jni prints its warnings to stdout.
    if (!line.startsWith('{')) {
      diagnostics += `${line}\n`;
      return;
    }
    const message = parseMessage(line);
    events.emit(message.event ?? `reply ${message.requestId}`, message);
  });

  async function call<Value>(name: string, ...args: (string | number)[]): Promise<Value> {
    const requestId = ++lastRequestId;
    child.stdin.write(`${[requestId, name, ...args].join('\t')}\n`);
    const [{ value, code, message }] = (await once(events, `reply ${requestId}`)) as [Message];
    if (code) throw Object.assign(new Error(message), { code });
    return value as Value;
  }

  const raw: RawNetProbeModule = {
    getCapabilities: () => ({
      canProbeNeighbors: process.platform === 'linux',
      canMulticast: true,
      hasSystemServiceBrowser: false,
    }),
    startCoreCall: (callId, request) => call('startCoreCall', callId, encodeBytes(request)),
    cancelCall: (callId) => call('cancelCall', callId),
    setMulticastLock: () => Promise.resolve(),
    openStream: (callId, ip, port, serverName, alpnProtocols) =>
      call('openStream', callId, ip, port, serverName ?? '', ...alpnProtocols),
    readStream: (callId) => call('readStream', callId),
    writeStream: (callId, bytes) => call('writeStream', callId, encodeBytes(bytes)),
    discardStreamBytes: (callId, byteCount) => call('discardStreamBytes', callId, byteCount),
    writeRandomStreamBytes: (callId, byteCount) =>
      call('writeRandomStreamBytes', callId, byteCount),
    querySystemDns: rejectAndroidOnly,
    browseServices: rejectAndroidOnly,
    getNetworkState: rejectAndroidOnly,
    addListener: (eventName, listener) => {
      events.on(eventName, listener);
      return { remove: () => events.off(eventName, listener) };
    },
  };

  return {
    raw,
    events,
    close: async () => {
      child.stdin.end();
      const [exitCode] = await exit;
      return { exitCode, diagnostics };
    },
  };
}
