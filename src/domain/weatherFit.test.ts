import { getWeatherFit, sortByWeatherFit } from './weatherFit';

const DAY = { minC: 0.4, maxC: 9.6 };

it.each([
  [null, null, 'unknown'],
  [5, 15, 'suitable'],
  [10, 20, 'suitable'],
  [11, 20, 'tooLight'],
  [11, null, 'tooLight'],
  [-10, 0, 'suitable'],
  [null, -1, 'tooWarm'],
])('rates the range %s to %s as %s on a day shown as 10/0', (tempMinC, tempMaxC, fit) => {
  expect(getWeatherFit({ tempMinC, tempMaxC }, DAY)).toBe(fit);
});

it('sorts by fit, and then by distance from the high', () => {
  const expectedOrder = [
    { tempMinC: 5, tempMaxC: 15 },
    { tempMinC: -5, tempMaxC: 3 },
    { tempMinC: null, tempMaxC: null },
    { tempMinC: 14, tempMaxC: 20 },
    { tempMinC: 25, tempMaxC: 35 },
  ];

  expect(sortByWeatherFit([...expectedOrder].reverse(), DAY)).toEqual(expectedOrder);
});
