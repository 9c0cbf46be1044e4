import { setTimeout } from 'node:timers/promises';
import type { Logger } from 'pino';

const ERROR_DELAY_MS = 2000;

export interface RepeatedTask {
  /** Resolves when the step in progress has finished. */
  stop: () => Promise<void>;
}

/** Runs `step` until stopped. `step` returns the delay before its next run, in milliseconds. */
export function startRepeatedTask(
  name: string,
  logger: Logger,
  step: () => Promise<number>,
): RepeatedTask {
  const controller = new AbortController();
  const { signal } = controller;

  async function repeat(): Promise<void> {
    while (!signal.aborted) {
      const delayMs = await step().catch((error: unknown) => {
        logger.error({ error }, `${name} failed`);
        return ERROR_DELAY_MS;
      });
      await setTimeout(delayMs, undefined, { signal }).catch((error: unknown) => {
        if (!signal.aborted) throw error;
      });
    }
  }

  const completion = repeat();
  return {
    stop: () => {
      controller.abort();
      return completion;
    },
  };
}
