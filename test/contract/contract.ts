import { ProbeError } from '../../src/ports/probe-error';
import type { BatchListener, ProbePrimitives } from '../../src/ports/probe-primitives';

export const LOOPBACK_IP = '127.0.0.1';
export const GREETING = 'SSH-2.0-Example\r\n';
/** Only a failing check waits this long. */
export const CHECK_TIMEOUT_MS = 10_000;

export interface WebServer {
  host: string;
  port: number;
}

/** What the environment offers. Every port is on LOOPBACK_IP. */
export interface ContractFixtures {
  /** Addresses that answer ICMP echo. */
  echoIps: string[];
  /** Closed for TCP and UDP. */
  closedPort: number;
  /** Sends GREETING, then closes. */
  greetingPort: number;
  tcpEchoPort: number;
  udpEchoPort: number;
  /** Resets the connection when it receives data. */
  resettingPort: number;
  /** Accepts, reads and never writes. */
  silentPort: number;
  /** Sends one trusted chain, whichever name the client asks for. */
  tlsPort: number;
  httpServer: WebServer;
  /** Has a trusted certificate for its host. */
  httpsServer: WebServer;
  /** The system resolver has an A record for it. */
  dnsName: string;
}

export interface ContractCheck {
  name: string;
  requiredFixtures: (keyof ContractFixtures)[];
  run(primitives: ProbePrimitives, fixtures: Partial<ContractFixtures>): Promise<void>;
}

export function defineCheck<Key extends keyof ContractFixtures>(
  name: string,
  requiredFixtures: Key[],
  run: (primitives: ProbePrimitives, fixtures: Pick<ContractFixtures, Key>) => Promise<void>,
): ContractCheck {
  return { name, requiredFixtures, run: run as ContractCheck['run'] };
}

export function canRunCheck(check: ContractCheck, fixtures: Partial<ContractFixtures>): boolean {
  return check.requiredFixtures.every((key) => fixtures[key] !== undefined);
}

export function assertTrue(condition: unknown, description: string): asserts condition {
  if (!condition) throw new Error(`Expected ${description}`);
}

export function assertEqual<Value>(actual: Value, expected: Value): void {
  const [actualJson, expectedJson] = [JSON.stringify(actual), JSON.stringify(expected)];
  assertTrue(actualJson === expectedJson, `${expectedJson}, got ${actualJson}`);
}

export function assertDuration(durationMs: number | null): void {
  const isPlausible = durationMs !== null && durationMs >= 0 && durationMs < CHECK_TIMEOUT_MS;
  assertTrue(isPlausible, `a duration, got ${durationMs}`);
}

export function catchRejection(promise: Promise<unknown>): Promise<unknown> {
  return promise.then(
    () => Promise.reject(new Error('Expected a rejection')),
    (error: unknown) => error,
  );
}

export async function assertErrorCode(
  promise: Promise<unknown>,
  code: ProbeError['code'],
): Promise<void> {
  const error = await catchRejection(promise);
  assertEqual(error instanceof ProbeError ? error.code : String(error), code);
}

/** Aborts the call after it has had time to start. */
export async function assertAbortable(
  startCall: (signal: AbortSignal) => Promise<unknown>,
): Promise<void> {
  const controller = new AbortController();
  const reason = new Error('Aborted by the check');
  setTimeout(() => controller.abort(reason), 30);
  const error = await catchRejection(startCall(controller.signal));
  assertTrue(error === reason, `signal.reason, got ${String(error)}`);
}

export async function collectResults<Request, Result>(
  method: (request: Request, onResults: BatchListener<Result>) => Promise<void>,
  request: NoInfer<Request>,
): Promise<Result[]> {
  const results: Result[] = [];
  await method(request, (batch) => results.push(...batch));
  return results;
}

export function encodeText(text: string): Uint8Array {
  return new TextEncoder().encode(text);
}

export function decodeText(bytes: Uint8Array | null): string | null {
  return bytes && new TextDecoder().decode(bytes);
}
