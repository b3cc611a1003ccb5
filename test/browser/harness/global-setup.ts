import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { ensureWebExport } from './web-export';

/** Exports the app once for all tests. Set WEB_EXPORT_DIRECTORY to keep an export between runs. */
export default async function prepareWebExport(): Promise<() => Promise<void>> {
  const temporaryDirectory = await mkdtemp(join(tmpdir(), 'web-export-'));
  process.env.WEB_EXPORT_DIRECTORY ??= temporaryDirectory;
  await ensureWebExport(process.env.WEB_EXPORT_DIRECTORY);
  return () => rm(temporaryDirectory, { recursive: true, force: true });
}
