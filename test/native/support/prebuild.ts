import { cpSync, symlinkSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { createTemporaryDirectory, PROJECT_ROOT, readText, runExpo } from './commands';

const INPUTS = ['app.config.ts', 'package.json', 'assets', 'modules', 'plugins', 'src', 'targets'];

const { default: plist } = createRequire(import.meta.url)(
  '@expo/plist',
) as typeof import('@expo/plist');

/** Runs `expo prebuild` in a temporary copy of the project, and returns the copy's root. */
export async function prebuildCopy(
  platform: 'ios' | 'android',
  env: Record<string, string> = {},
): Promise<string> {
  const cwd = createTemporaryDirectory();
  for (const path of INPUTS) cpSync(join(PROJECT_ROOT, path), join(cwd, path), { recursive: true });
  symlinkSync(join(PROJECT_ROOT, 'node_modules'), join(cwd, 'node_modules'));
  await runExpo(['prebuild', '--no-install', '--platform', platform], { cwd, env });
  return cwd;
}

export function readPlist(...segments: string[]): Record<string, unknown> {
  return plist.parse(readText(...segments)) as Record<string, unknown>;
}
