import { spawnSync } from 'node:child_process';
import path from 'node:path';

const USAGE =
  'Usage: npm run screenshots -- <output_directory> [<photo_directory>] [--grep <scene>] [--project <variant>]';

const commandArguments = process.argv.slice(2);
const firstOptionIndex = commandArguments.findIndex((argument) => argument.startsWith('-'));
const playwrightOptions = firstOptionIndex < 0 ? [] : commandArguments.splice(firstOptionIndex);
const [outputDirectory, photoDirectory] = commandArguments.map((directory) =>
  path.resolve(directory),
);

if (!outputDirectory) {
  console.error(USAGE);
  process.exit(2);
}

const { status } = spawnSync(
  'playwright',
  ['test', '--config', 'e2e/screenshots', ...playwrightOptions],
  {
    stdio: 'inherit',
    env: {
      ...process.env,
      SCREENSHOT_DIRECTORY: outputDirectory,
      SEED_PHOTO_DIRECTORY: photoDirectory,
    },
  },
);
process.exit(status ?? 1);
