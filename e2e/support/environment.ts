import { existsSync } from 'node:fs';
import path from 'node:path';

const DEFAULT_DATABASE_URL = 'postgres://pleat:pleat@127.0.0.1:5432/pleat_dev';
const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');

// The ports, the database and the data directory all derive from E2E_PORT, so runs can overlap.
export const API_PORT = Number(process.env.E2E_PORT ?? 4100);
export const WEB_PORT = API_PORT + 1;
export const API_URL = `http://localhost:${API_PORT}`;
export const WEB_URL = `http://localhost:${WEB_PORT}`;
export const DATA_DIRECTORY = path.join(ROOT_DIRECTORY, `server/.data/e2e-${API_PORT}`);

/** A database of its own on the server that `DATABASE_URL` names. */
export function getDatabaseUrl(): string {
  const url = new URL(process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL);
  url.pathname = `pleat_e2e_${API_PORT}`;
  return url.href;
}

export function findChromium(): string {
  const directories = process.env.PATH?.split(path.delimiter) ?? [];
  const candidates = CHROMIUM_NAMES.flatMap((name) =>
    directories.map((directory) => path.join(directory, name)),
  );
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!executablePath) throw new Error('Chromium is not on PATH, and CHROMIUM_PATH is not set');
  return executablePath;
}
