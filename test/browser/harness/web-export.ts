import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { spawnExpo } from '../../../dev/expo-cli';

/** Exports the dev entry for the web into `directory`, unless an export is already there. */
export async function ensureWebExport(directory: string): Promise<void> {
  if (existsSync(join(directory, 'index.html'))) return;
  const expo = spawnExpo(['export', '--platform', 'web', '--output-dir', directory], {}, [
    'ignore',
    'ignore',
    'inherit',
  ]);
  const [exitCode] = await once(expo, 'exit');
  if (exitCode !== 0) throw new Error(`expo export exited with code ${exitCode}`);
}
