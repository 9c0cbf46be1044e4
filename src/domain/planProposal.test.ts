import { listAllowedOptions, listRemainingDates } from './planProposal';
import { createSteadyWeather, type DayProposal } from './suggestions';

describe('listRemainingDates', () => {
  it('omits the dates before today', () => {
    expect(listRemainingDates('2027-02-20', '2027-03-01', '2027-02-28')).toEqual([
      '2027-02-28',
      '2027-03-01',
    ]);
  });

  it('returns nothing for a period that is over', () => {
    expect(listRemainingDates('2027-02-20', '2027-02-21', '2027-02-28')).toEqual([]);
  });

  it('returns at most the 31 dates that one job accepts', () => {
    expect(listRemainingDates('2027-03-01', '2027-12-31', '2027-02-28')).toHaveLength(31);
  });
});

describe('listAllowedOptions', () => {
  const items = [
    ...['a', 'b', 'c'].map((id) => ({ id, category: 'top' as const })),
    { id: 'jeans', category: 'bottom' as const },
  ];

  function buildProposal(date: string, topIds: string[]): DayProposal {
    const options = topIds.map((topId) => ({ itemIds: [topId, 'jeans'], reason: topId }));
    return { date, occasion: 'casual', ...createSteadyWeather(20), options };
  }

  it('omits the top that the user has chosen for the previous day', () => {
    const proposals = [
      buildProposal('2027-03-01', ['a', 'c']),
      buildProposal('2027-03-02', ['b', 'c']),
    ];
    const options = listAllowedOptions(proposals[1], proposals, { '2027-03-01': 1 }, items);
    expect(options.map(({ reason }) => reason)).toEqual(['b']);
  });

  it('allows the top of a day that is not adjacent', () => {
    const proposals = [buildProposal('2027-03-01', ['a']), buildProposal('2027-03-03', ['a'])];
    expect(listAllowedOptions(proposals[1], proposals, {}, items)).toHaveLength(1);
  });
});
