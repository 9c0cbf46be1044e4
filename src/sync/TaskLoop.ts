/** `continue`: more work is ready. `poll`: the server is working. `idle`: nothing is expected. */
export type StepOutcome = 'continue' | 'poll' | 'idle';

const DELAY_MS_BY_OUTCOME: Record<StepOutcome, number> = { continue: 0, poll: 2000, idle: 60_000 };
const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 60_000;

function computeRetryDelayMs(failureCount: number): number {
  const delayMs = Math.min(MAX_RETRY_DELAY_MS, FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1));
  // Jitter keeps devices from returning together after an outage.
  return delayMs * (0.5 + Math.random() / 2);
}

/** Runs one step at a time. The next follows after a delay set by the outcome, or after a backoff. */
export class TaskLoop {
  private isStarted = false;
  private isRunRequested = false;
  private failureCount = 0;
  private activeRun: Promise<void> | null = null;
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly runStep: () => Promise<StepOutcome>,
    private readonly onError: (error: unknown) => void,
  ) {}

  start(): void {
    this.isStarted = true;
    this.requestRun();
  }

  /** Resolves when the active step has ended. */
  async stop(): Promise<void> {
    this.isStarted = false;
    clearTimeout(this.timer);
    await this.activeRun;
  }

  /** Runs a step now, or right after the active one. */
  requestRun(): void {
    if (!this.isStarted) return;
    if (this.activeRun) {
      this.isRunRequested = true;
      return;
    }
    clearTimeout(this.timer);
    this.isRunRequested = false;
    this.activeRun = this.runOnce().then((delayMs) => this.scheduleNextRun(delayMs));
  }

  /** Returns the delay until the next run. */
  private async runOnce(): Promise<number> {
    try {
      const outcome = await this.runStep();
      this.failureCount = 0;
      return DELAY_MS_BY_OUTCOME[outcome];
    } catch (error) {
      this.failureCount += 1;
      this.onError(error);
      return computeRetryDelayMs(this.failureCount);
    }
  }

  private scheduleNextRun(delayMs: number): void {
    this.activeRun = null;
    if (!this.isStarted) return;
    this.timer = setTimeout(() => this.requestRun(), this.isRunRequested ? 0 : delayMs);
  }
}
