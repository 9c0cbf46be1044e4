import { setTimeout } from 'node:timers/promises';

const POLL_INTERVAL_MS = 50;

export async function waitUntil(
  isConditionMet: () => Promise<boolean>,
  timeoutMs = 120_000,
): Promise<void> {
  const deadline = Date.now() + timeoutMs;
  while (!(await isConditionMet())) {
    if (Date.now() > deadline) throw new Error(`condition not met within ${timeoutMs} ms`);
    await setTimeout(POLL_INTERVAL_MS);
  }
}
