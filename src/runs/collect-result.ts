import type { RunContext, Tool } from './tool';

/** Runs a tool as one step of a guided check, and returns its complete result. */
export async function collectResult<Params, Event, Result extends object>(
  tool: Pick<Tool<Params, Event, Result>, 'run' | 'createResult' | 'reduceEvents'>,
  params: Params,
  context: Omit<RunContext<Event>, 'emit'>,
): Promise<Result> {
  const events: Event[] = [];
  await tool.run(params, { ...context, emit: (event) => events.push(event) });
  return tool.reduceEvents(tool.createResult(params), events);
}
