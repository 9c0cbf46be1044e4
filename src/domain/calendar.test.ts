import { buildMonthWeeks, formatMonthTitle, getMonthEnd, shiftMonth } from './calendar';

it.each([
  { firstWeekday: 1, weekdayIndex: 4 },
  { firstWeekday: 0, weekdayIndex: 5 },
  { firstWeekday: 6, weekdayIndex: 6 },
])(
  'puts Friday 1 January at index $weekdayIndex when firstWeekday is $firstWeekday',
  ({ firstWeekday, weekdayIndex }) => {
    expect(buildMonthWeeks('2027-01-01', firstWeekday)[0].indexOf('2027-01-01')).toBe(weekdayIndex);
  },
);

it.each([
  ['2027-02-01', 4],
  ['2027-05-01', 6],
])('gives the month of %s %i weeks', (monthStart, weekCount) => {
  expect(buildMonthWeeks(monthStart, 1)).toHaveLength(weekCount);
});

it('ends a leap February on the 29th', () => {
  expect(getMonthEnd('2028-02-01')).toBe('2028-02-29');
});

it('shifts January back into the previous year', () => {
  expect(shiftMonth('2027-01-01', -1)).toBe('2026-12-01');
});

it.each([
  ['2027-08-01', 'August'],
  ['2028-08-01', 'Aug 2028'],
])('titles %s "%s" in 2027', (monthStart, title) => {
  expect(formatMonthTitle(monthStart, '2027-01-10', 'en-GB')).toBe(title);
});
