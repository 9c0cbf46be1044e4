import { execFileSync } from 'node:child_process';

// The release entry point needs an address, and no check connects to it.
const PLACEHOLDER_API_URL = 'https://api.pleat.invalid';

export function runExpo(commandArguments: string[], projectDirectory: string): void {
  execFileSync('expo', commandArguments, {
    cwd: projectDirectory,
    stdio: ['ignore', 'ignore', 'inherit'],
    env: { EXPO_PUBLIC_API_URL: PLACEHOLDER_API_URL, ...process.env },
  });
}
