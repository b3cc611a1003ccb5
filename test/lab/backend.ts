import { createTypeScriptCommand, PROJECT_ROOT } from './project';
import type { Lab } from './runtime/lab';
import type { LabProcess } from './runtime/lab-process';

const BACKEND_PORT = 8080;

export interface RunningBackend {
  /** The value for `API_URL`. The name resolves only if the lab has the `dns` part. */
  url: string;
  process: LabProcess;
}

/** Starts the app's backend on the `backend` host, and resolves when it listens. */
export async function startBackend(
  lab: Lab,
  env: Record<string, string> = {},
): Promise<RunningBackend> {
  const server = lab.spawn('backend', createTypeScriptCommand('server/src/main.ts'), {
    cwd: PROJECT_ROOT,
    env: { ...env, HOST: '::', PORT: String(BACKEND_PORT) },
  });
  await server.waitFor(
    async () => (await lab.execChecked('backend', `ss -Hltn sport = :${BACKEND_PORT}`)) !== '',
    `a listener on port ${BACKEND_PORT}`,
  );
  return { url: `http://api.example.net:${BACKEND_PORT}`, process: server };
}
