import { buildWeatherDays } from '../../test/weather';
import { getWeatherCondition, indexForecastDays, isRainy } from './weather';

it.each([
  [0, 'clear'],
  [3, 'overcast'],
  [81, 'rain'],
  [1234, 'overcast'],
])('reads code %i as %s', (code, condition) => {
  expect(getWeatherCondition(code)).toBe(condition);
});

it.each([
  [51, true],
  [95, true],
  [71, false],
])('returns isRainy(%i) = %s', (code, expected) => {
  expect(isRainy(code)).toBe(expected);
});

it('keeps only today through +13 days', () => {
  const dates = [...indexForecastDays(buildWeatherDays('2027-03-09', 16), '2027-03-10').keys()];

  expect([dates[0], dates.at(-1)]).toEqual(['2027-03-10', '2027-03-23']);
});
