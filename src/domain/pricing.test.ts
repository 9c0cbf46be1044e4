import { computeYearlySavingPercent } from './pricing';

describe('computeYearlySavingPercent', () => {
  it.each([
    [5.99, 39.99, 44],
    [4.1, 24.6, 50],
    [600, 4800, 33],
    [5, 60, 0],
    [5, 70, 0],
    [0, 40, 0],
  ])('maps a monthly price of %d and a yearly price of %d to %i', (monthly, yearly, expected) => {
    expect(computeYearlySavingPercent(monthly, yearly)).toBe(expected);
  });
});
