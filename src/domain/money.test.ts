import { computeCostPerWear, formatMoney } from './money';

describe('formatMoney', () => {
  it.each([
    [7.8, '€7.80'],
    [2840, '€2,840'],
    [0, '€0'],
  ])('formats %d as %s', (amount, expected) => {
    expect(formatMoney(amount, 'EUR', 'en-GB')).toBe(expected);
  });
});

describe('computeCostPerWear', () => {
  it('divides the price by the wear count', () => {
    expect(computeCostPerWear('50.00', 4)).toBe(12.5);
  });

  it('treats 0 as a price', () => {
    expect(computeCostPerWear('0', 4)).toBe(0);
  });

  it('returns null for an unworn item', () => {
    expect(computeCostPerWear('50.00', 0)).toBeNull();
  });
});
