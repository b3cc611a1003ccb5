import { hasProbeErrorCode } from '../../ports/probe-error';
import { collectResult } from '../../runs/collect-result';
import { describeFailure, RunFailure, type FailureText } from '../../runs/run-failure';
import type { RunContext, Tool } from '../../runs/tool';
import { httpTool } from '../http/tool';
import { tlsTool } from '../tls/tool';
import { whoisTool } from '../whois/tool';
import { createUncheckedFinding } from './findings';
import type { Finding, HealthEvent } from './result';

const PREMIUM_STEP_TOOLS = { tls: tlsTool, http: httpTool, whois: whoisTool };

export type HealthContext = RunContext<HealthEvent>;

export function emitFinding(context: HealthContext, finding: Finding): void {
  context.emit({ type: 'finding', finding });
}

/** A fault of the phone or its connection. A backend that has no route is a `BackendError`. */
function isLocalFault(error: unknown): boolean {
  const cause = error instanceof RunFailure ? error.cause : error;
  return hasProbeErrorCode(cause, 'permission-denied', 'no-descriptors', 'no-route');
}

/** Runs another tool. Its failure is evidence about the server, not the end of the check. */
export async function runStep<Params, Event, Result extends object>(
  tool: Tool<Params, Event, Result>,
  params: NoInfer<Params>,
  context: HealthContext,
): Promise<{ result: Result; failure: FailureText | null }> {
  let failure: FailureText | null = null;
  const run: typeof tool.run = (...args) =>
    tool.run(...args).catch((error: unknown) => {
      if (context.signal.aborted || isLocalFault(error)) throw error;
      failure = describeFailure(error);
    });
  const result = await collectResult({ ...tool, run }, params, context);
  return { result, failure };
}

export async function claimStep(
  topic: keyof typeof PREMIUM_STEP_TOOLS,
  context: HealthContext,
): Promise<boolean> {
  const { id, title } = PREMIUM_STEP_TOOLS[topic];
  const isClaimed = await context.claimPremiumStep(id);
  if (!isClaimed) {
    const reason = `Today’s free ${title} run is used up. Try again tomorrow, or get Premium.`;
    emitFinding(context, createUncheckedFinding(topic, reason));
  }
  return isClaimed;
}
