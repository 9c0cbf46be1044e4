import type { Clock } from '../src/clock.js';

export const MINUTE_MS = 60_000;
export const DAY_MS = 86_400_000;

/** Stands still until a test moves it. */
export class FakeClock implements Clock {
  private time = new Date();

  now(): Date {
    return this.time;
  }

  set(isoTime: string): void {
    this.time = new Date(isoTime);
  }

  advance(durationMs: number): void {
    this.time = new Date(this.time.getTime() + durationMs);
  }
}
