import { getWeatherFit, sortByWeatherFit } from './weatherFit';

/** Its daytime temperature is 18 °C. */
const DAY = { minC: 10, maxC: 22 };

it.each([
  [null, null, 'unknown'],
  [15, 25, 'suitable'],
  [18, 30, 'suitable'],
  [20, 30, 'borderline'],
  [21, 30, 'tooLight'],
  [21, null, 'tooLight'],
  [8, 16, 'borderline'],
  [5, 15, 'tooWarm'],
  [null, 10, 'tooWarm'],
])('rates the range %s to %s as %s on a day from 10 to 22 °C', (tempMinC, tempMaxC, fit) => {
  expect(getWeatherFit({ tempMinC, tempMaxC }, DAY)).toBe(fit);
});

it('sorts by fit, and then by distance from the daytime temperature', () => {
  const expectedOrder = [
    { tempMinC: 15, tempMaxC: 25 },
    { tempMinC: 8, tempMaxC: 16 },
    { tempMinC: null, tempMaxC: null },
    { tempMinC: 24, tempMaxC: 35 },
    { tempMinC: -5, tempMaxC: 3 },
  ];

  expect(sortByWeatherFit([...expectedOrder].reverse(), DAY)).toEqual(expectedOrder);
});
