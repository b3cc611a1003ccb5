import { mkdir, mkdtemp, readFile, rm } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { build, type Plugin } from 'esbuild';
import { PROJECT_ROOT } from './project';

/** The migrations and the C++ sources are found relative to the modules that use them. */
const keepModuleLocations: Plugin = {
  name: 'keep-module-locations',
  setup(bundler) {
    bundler.onLoad({ filter: /\.ts$/ }, async ({ path }) => ({
      loader: 'ts',
      contents: (await readFile(path, 'utf8'))
        .replaceAll('import.meta.url', JSON.stringify(pathToFileURL(path).href))
        .replaceAll('import.meta.dirname', JSON.stringify(dirname(path))),
    }));
  },
};

/** The lab's tests start `probe` hundreds of times, and one file loads much faster than its sources. */
export default async function bundleProbe(): Promise<() => Promise<void>> {
  await mkdir(join(PROJECT_ROOT, 'build'), { recursive: true });
  const outputDirectory = await mkdtemp(join(PROJECT_ROOT, 'build/probe-'));
  process.env.PROBE_BUNDLE_PATH = join(outputDirectory, 'probe.mjs');
  await build({
    entryPoints: [join(PROJECT_ROOT, 'dev/commands/probe.ts')],
    outfile: process.env.PROBE_BUNDLE_PATH,
    bundle: true,
    platform: 'node',
    format: 'esm',
    // `probe` never loads a tool's components.
    external: ['./ui'],
    // CommonJS dependencies require Node's own modules.
    banner: {
      js: "const require = process.getBuiltinModule('module').createRequire(import.meta.url);",
    },
    plugins: [keepModuleLocations],
  });
  return () => rm(outputDirectory, { recursive: true });
}
