import { join } from 'node:path';

export const PROJECT_ROOT = join(import.meta.dirname, '../..');

/**
 * The command that runs a TypeScript file of this project in one process. Through npm and the
 * tsx launcher, a signal to the process group would reach the program several times.
 */
export function createTypeScriptCommand(path: string, args: string[] = []): string[] {
  return [process.execPath, '--import', 'tsx', join(PROJECT_ROOT, path), ...args];
}
