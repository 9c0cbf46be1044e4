import type { Clock } from '../../src/services/Clock';

export class FakeClock implements Clock {
  /** Defaults to noon on Wednesday 10 March 2027 in the process's time zone. */
  constructor(public currentTime = new Date(2027, 2, 10, 12)) {}

  now(): Date {
    return new Date(this.currentTime);
  }
}
