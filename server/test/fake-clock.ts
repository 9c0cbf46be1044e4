import type { Clock } from '../src/clock.js';

/** Returns a fixed time until a test calls `set` or `advance`. */
export class FakeClock implements Clock {
  private time = new Date('2027-01-10T12:00:00Z');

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
