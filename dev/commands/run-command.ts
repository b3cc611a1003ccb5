/** Bad arguments or refused input. */
export class UsageError extends Error {}

/** Runs a command's body, and reports a failure by its message alone: exit 2 for usage, else 1. */
export async function runCommand(body: () => Promise<void>): Promise<void> {
  try {
    await body();
  } catch (error) {
    console.error(error instanceof Error ? error.message : error);
    process.exit(error instanceof UsageError ? 2 : 1);
  }
}
