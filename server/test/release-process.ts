import { spawn, type ChildProcessWithoutNullStreams } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';
import { parseEnv } from 'node:util';

const SERVER_DIRECTORY = fileURLToPath(new URL('..', import.meta.url));
const STARTED_MESSAGE = /"msg":"\w+ started"/;

export const TEST_SECRET_KEY = 'test-key-of-at-least-32-characters';

// Starting from the example also proves that it lists every required variable.
const EXAMPLE_ENVIRONMENT = {
  ...parseEnv(readFileSync(new URL('../.env.example', import.meta.url), 'utf8')),
  SECRET_KEY: TEST_SECRET_KEY,
  SMTP_URL: 'smtp://mail.invalid',
  PORT: '0',
};

export type Environment = Record<string, string | undefined>;

/** A release entry point in a process of its own, with no stand-in. */
export class ReleaseProcess {
  /** Resolves when the process has ended. `code` is null after a fatal signal. */
  readonly exit: Promise<{ code: number | null; errorOutput: string }>;
  private readonly child: ChildProcessWithoutNullStreams;
  private readonly startedLine: Promise<string>;

  constructor(
    entryPoint: 'main' | 'worker' | 'cli',
    environment: Environment,
    args: string[] = [],
  ) {
    this.child = spawn(process.execPath, ['--import', 'tsx', `src/${entryPoint}.ts`, ...args], {
      cwd: SERVER_DIRECTORY,
      env: { PATH: process.env.PATH, ...EXAMPLE_ENVIRONMENT, ...environment },
    });
    this.exit = Promise.all([text(this.child.stderr), once(this.child, 'close')]).then(
      ([errorOutput]) => ({
        code: this.child.exitCode,
        errorOutput,
      }),
    );
    this.startedLine = new Promise((resolve) => {
      createInterface(this.child.stdout).on('line', (line) => {
        if (STARTED_MESSAGE.test(line)) resolve(line);
      });
    });
  }

  /** Returns the log line that announces the start. Rejects when the process exits instead. */
  async waitUntilStarted(): Promise<string> {
    const outcome = await Promise.race([this.startedLine, this.exit]);
    if (typeof outcome === 'string') return outcome;
    throw new Error(
      `process exited with ${outcome.code} before it started: ${outcome.errorOutput}`,
    );
  }

  sendSignal(signal: NodeJS.Signals): void {
    this.child.kill(signal);
  }

  async kill(): Promise<void> {
    this.sendSignal('SIGKILL');
    await this.exit;
  }
}
