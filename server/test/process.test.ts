import { execFileSync, spawn, type ChildProcessWithoutNullStreams } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';
import { beforeAll, describe, expect, it, onTestFinished } from 'vitest';
import { createTestDatabase } from '../../dev/database/test-database';
import { DOWNLOAD_PATH } from '../../src/wire/speed';
import type { Environment } from '../src/environment';

const SERVER_DIRECTORY = join(import.meta.dirname, '..');

function spawnServer(environment: Environment): ChildProcessWithoutNullStreams {
  const child = spawn(process.execPath, [join(SERVER_DIRECTORY, 'dist/main.js')], {
    env: { NODE_ENV: 'production', PORT: '0', ...environment },
  });
  onTestFinished(() => void child.kill('SIGKILL'));
  return child;
}

async function readServerUrl(child: ChildProcessWithoutNullStreams): Promise<string> {
  for await (const line of createInterface({ input: child.stdout })) {
    const url = /listening at (http:[^"]+)/.exec(line)?.[1];
    if (url) return url;
  }
  throw new Error(`Server exited before it listened: ${await text(child.stderr)}`);
}

describe('the production build', () => {
  beforeAll(() => {
    execFileSync('npm', ['run', 'build'], { cwd: SERVER_DIRECTORY, stdio: 'pipe' });
  });

  it('migrates an empty database', async () => {
    const database = await createTestDatabase();
    onTestFinished(() => database.drop());

    await readServerUrl(spawnServer({ DATABASE_URL: database.url }));

    expect(await database.query('TABLE budget_usage')).toEqual([]);
  });

  it('exits with one line that names an invalid setting', async () => {
    const child = spawnServer({ PORT: 'eighty' });

    const [stderr, [exitCode]] = await Promise.all([text(child.stderr), once(child, 'exit')]);

    expect(stderr).toBe('Invalid settings: PORT must be an integer from 0 to 65535\n');
    expect(exitCode).toBe(1);
  });

  it('finishes a download in progress on SIGTERM, then exits with code 0', async () => {
    const child = spawnServer({});
    const exit = once(child, 'exit');
    const response = await fetch(`${await readServerUrl(child)}${DOWNLOAD_PATH}?bytes=50000000`);

    child.kill('SIGTERM');

    expect((await response.arrayBuffer()).byteLength).toBe(50_000_000);
    expect(await exit).toEqual([0, null]);
  });
});
