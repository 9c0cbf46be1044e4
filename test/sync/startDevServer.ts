import { spawn } from 'node:child_process';
import { setTimeout as waitMs } from 'node:timers/promises';

import {
  API_PORT,
  API_URL,
  DATA_DIRECTORY,
  getDatabaseUrl,
  ROOT_DIRECTORY,
} from '../../e2e/support/environment';

const POLL_INTERVAL_MS = 250;

async function isServerHealthy() {
  const [outcome] = await Promise.allSettled([fetch(`${API_URL}/health`)]);
  return outcome.status === 'fulfilled' && outcome.value.ok;
}

/** Jest's global setup. Starts the API and its worker unless they already run on `API_PORT`. */
export default async function startDevServer() {
  if (await isServerHealthy()) return;

  const server = spawn(process.execPath, ['--import', 'tsx', 'dev/main.ts'], {
    cwd: `${ROOT_DIRECTORY}/server`,
    env: { ...process.env, PORT: String(API_PORT), DATABASE_URL: getDatabaseUrl(), DATA_DIRECTORY },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  process.on('exit', () => server.kill());

  while (!(await isServerHealthy())) {
    if (server.exitCode !== null)
      throw new Error(`The dev server exited with status ${server.exitCode}`);
    await waitMs(POLL_INTERVAL_MS);
  }
  server.unref();
}
