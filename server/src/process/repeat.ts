import { setTimeout } from 'node:timers/promises';
import type { Logger } from 'pino';

export interface RepeatedTask {
  /** Resolves when the step in progress has finished. */
  stop: () => Promise<void>;
}

interface TaskDefinition {
  name: string;
  initialDelayMs: number;
  errorDelayMs: number;
  /** Returns the delay before the next step, in milliseconds. `signal` aborts on `stop`. */
  step: (signal: AbortSignal) => Promise<number>;
}

/** Returns false when `signal` ends the delay early. */
async function waitUnlessAborted(delayMs: number, signal: AbortSignal): Promise<boolean> {
  try {
    return await setTimeout(delayMs, true, { signal });
  } catch (error) {
    if (signal.aborted) return false;
    throw error;
  }
}

export function startRepeatedTask(
  logger: Logger,
  { name, initialDelayMs, errorDelayMs, step }: TaskDefinition,
): RepeatedTask {
  const controller = new AbortController();

  async function repeat(): Promise<void> {
    let delayMs = initialDelayMs;
    while (await waitUnlessAborted(delayMs, controller.signal)) {
      delayMs = await step(controller.signal).catch((error: unknown) => {
        logger.error({ error }, `${name} failed`);
        return errorDelayMs;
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
