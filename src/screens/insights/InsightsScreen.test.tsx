import { act, screen } from '@testing-library/react-native';

import { pressButton } from '../../../test/controls';
import { buildItem, buildOutfit } from '../../../test/factories';
import { renderScreen } from '../../../test/renderScreen';

const shirt = buildItem({ name: 'Shirt', price: '30', seasons: ['summer'] });
const boots = buildItem({ name: 'Boots', category: 'shoes', colorNames: ['brown'], price: '120' });
const scarf = buildItem({ name: 'Scarf', category: 'accessory', price: '9', currency: 'USD' });
const data = { items: [shirt, boots, scarf], profile: { mainCurrency: 'EUR' } };

describe('InsightsScreen', () => {
  it('renders the empty state without items', async () => {
    await renderScreen('Insights');

    expect(await screen.findByText('Nothing to count yet')).toBeOnTheScreen();
  });

  it('renders the total value without converting other currencies', async () => {
    await renderScreen('Insights', { data });

    expect(await screen.findByText('€150')).toBeOnTheScreen();
    expect(screen.getByText('1 in other currency')).toBeOnTheScreen();
  });

  it.each([
    ['no item has a price', buildItem({ price: null }), /^Add prices to your items/],
    ['every price is in another currency', scarf, /^Your prices are in another currency/],
  ])('renders a hint instead of the total when %s', async (_title, item, hint) => {
    await renderScreen('Insights', { data: { ...data, items: [item] } });

    expect(await screen.findByText(hint)).toBeOnTheScreen();
    expect(screen.queryByText('€0')).toBeNull();
  });

  it('renders a total of zero for a price of zero', async () => {
    await renderScreen('Insights', { data: { ...data, items: [buildItem({ price: '0' })] } });

    expect(await screen.findByText('€0')).toBeOnTheScreen();
  });

  it.each([
    ['Shoes, 1 item', { category: 'shoes' }],
    ['White, 2 items', { colorNames: ['white'] }],
    ['Winter, 2 items', { seasons: ['winter'] }],
    ['€100–249, 1 item', { priceBand: 'from100' }],
    ['Other currency, 1 item', { priceBand: 'otherCurrency' }],
  ])('opens the Closet with the filter of the segment "%s"', async (name, filter) => {
    const { navigation } = await renderScreen('Insights', { data });

    await pressButton(name);

    expect(navigation.getCurrentRoute()).toMatchObject({ name: 'Closet', params: { filter } });
  });

  it('updates the rankings when a day is marked worn', async () => {
    const outfit = buildOutfit();
    const { account } = await renderScreen('Insights', { data: { ...data, outfits: [outfit] } });
    await screen.findByRole('button', { name: 'Boots, 0×' });

    const args = { outfitId: outfit.id, itemIds: [boots.id] };
    await act(() => account.mutate({ type: 'wearDay.mark', rowId: '2027-01-05', args }));

    expect(await screen.findByRole('button', { name: 'Boots, 1×' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Boots, €120' })).toBeOnTheScreen();
  });
});
