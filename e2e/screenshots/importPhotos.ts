import { execFileSync } from 'node:child_process';

import { DEMO_EMAIL } from '../support/devApi';
import { DATA_DIRECTORY, getDatabaseUrl, ROOT_DIRECTORY } from '../support/environment';

const PHOTO_COUNT = 24;

/** Adds the photos in `<photo_directory>` to the demo closet, through the real image pipeline. */
export default function importPhotos(): void {
  const photoDirectory = process.env.SCREENSHOT_PHOTO_DIRECTORY;
  if (!photoDirectory) return;

  const importArguments = [photoDirectory, '--email', DEMO_EMAIL, '--limit', String(PHOTO_COUNT)];
  execFileSync('npm', ['run', 'seed:photos', '--', ...importArguments], {
    cwd: `${ROOT_DIRECTORY}/server`,
    stdio: 'inherit',
    env: { ...process.env, DATABASE_URL: getDatabaseUrl(), DATA_DIRECTORY },
  });
}
