import { computeInsights, type InsightItem } from './insights';

function getInsights(overridesList: Partial<InsightItem>[]) {
  const items = overridesList.map<InsightItem>((overrides, index) => ({
    id: `item-${index}`,
    category: 'top',
    colorNames: [],
    seasons: [],
    price: null,
    currency: 'EUR',
    wearCount: 0,
    lastWornDate: null,
    ...overrides,
  }));
  return computeInsights(items, 'EUR', '2027-04-01');
}

describe('computeInsights', () => {
  it('sorts categories by count and omits empty ones', () => {
    const { categories } = getInsights([{}, { category: 'shoes' }, { category: 'shoes' }]);
    expect(categories).toEqual([
      { key: 'shoes', count: 2 },
      { key: 'top', count: 1 },
    ]);
  });

  it('counts an item once for each of its distinct colors', () => {
    expect(getInsights([{ colorNames: ['blue', 'blue', 'white'] }]).colors).toEqual([
      { key: 'white', count: 1 },
      { key: 'blue', count: 1 },
    ]);
  });

  it('counts an item without seasons in every season', () => {
    const { seasons } = getInsights([{ seasons: [] }, { seasons: ['winter'] }]);
    expect(seasons.map(({ count }) => count)).toEqual([1, 1, 1, 2]);
  });

  it.each([
    ['0', 'under25'],
    ['24.99', 'under25'],
    ['25', 'from25'],
    ['99.99', 'from25'],
    ['100', 'from100'],
    ['249.99', 'from100'],
    ['250', 'from250'],
  ])('assigns the price %s to the band %s', (price, expectedBand) => {
    const { priceBands } = getInsights([{ price }]);
    expect(priceBands.filter(({ count }) => count > 0)).toEqual([{ key: expectedBand, count: 1 }]);
  });

  it('assigns no band to an item without a price', () => {
    expect(getInsights([{ price: null }]).priceBands.every(({ count }) => count === 0)).toBe(true);
  });

  it('sums decimal prices exactly', () => {
    expect(getInsights([{ price: '0.10' }, { price: '0.20' }]).totalValue).toBe(0.3);
  });

  it('keeps other currencies out of the total and the cost per wear', () => {
    expect(getInsights([{ price: '10', currency: 'USD', wearCount: 1 }])).toMatchObject({
      totalValue: 0,
      otherCurrencyCount: 1,
      costPerWearRanking: { highest: [], lowest: [] },
    });
  });

  it('counts the 90 days that end today as recent', () => {
    const insights = getInsights([{ lastWornDate: '2027-01-02' }, { lastWornDate: '2027-01-01' }]);
    expect(insights.recentlyWornCount).toBe(1);
  });

  it('never ranks an unworn item as most worn', () => {
    const { wearCountRanking } = getInsights([{}, { wearCount: 1 }, { wearCount: 5 }]);
    expect(wearCountRanking).toEqual({ highest: ['item-2', 'item-1'], lowest: ['item-0'] });
  });

  it('divides worn items between the best and the worst cost per wear', () => {
    const { costPerWearRanking } = getInsights([
      { price: '20', wearCount: 1 },
      { price: '100', wearCount: 50 },
      { price: '500', wearCount: 0 },
    ]);
    expect(costPerWearRanking).toEqual({ lowest: ['item-1'], highest: ['item-0'] });
  });
});
