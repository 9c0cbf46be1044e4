import { describe, expect, it } from 'vitest';
import { getCalendarSeason } from './season.js';

describe('getCalendarSeason', () => {
  it.each([
    ['2027-01-10', 52, 'winter'],
    ['2027-03-01', 52, 'spring'],
    ['2027-12-01', 52, 'winter'],
    ['2027-01-10', -34, 'summer'],
    ['2027-04-10', -34, 'autumn'],
    ['2027-01-10', 0, null],
    ['2027-01-10', null, null],
  ])('maps %s at latitude %s to %s', (date, latitude, expectedSeason) => {
    expect(getCalendarSeason(date, latitude)).toBe(expectedSeason);
  });
});
