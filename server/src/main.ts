import { SettingsError } from './environment';
import { startServer } from './server';
import { parseSettings } from './settings';

try {
  const server = await startServer(parseSettings(process.env));
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => void server.close());
  }
} catch (error) {
  console.error(error instanceof SettingsError ? error.message : error);
  process.exitCode = 1;
}
