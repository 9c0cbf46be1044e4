import { act, screen } from '@testing-library/react-native';

import { pressButton, pressByRole } from '../../../test/controls';
import { createTestServices } from '../../../test/createTestServices';
import { buildCollection, buildItem, buildOutfit, buildPieces } from '../../../test/factories';
import { FakeApi } from '../../../test/fakes/FakeApi';
import { renderScreen } from '../../../test/renderScreen';
import { setWindow } from '../../../test/setWindow';
import { listOutboxMutations } from '../../../test/testAccount';
import { waitForMutations, waitForRoute } from '../../../test/waitForState';
import { buildWeatherDays } from '../../../test/weather';
import type { Collection } from '../../domain/entities';

const shirt = buildItem({ name: 'Shirt' });
const blouse = buildItem({ name: 'Blouse' });
const jeans = buildItem({ name: 'Jeans', category: 'bottom' });
const skirt = buildItem({ name: 'Skirt', category: 'bottom' });
const museum = buildOutfit({ name: 'Museum', pieces: buildPieces([jeans.id, shirt.id]) });
const market = buildOutfit({ name: 'Market', pieces: buildPieces([jeans.id, blouse.id]) });
const dinner = buildOutfit({ name: 'Dinner', pieces: buildPieces([skirt.id, blouse.id]) });
const trip = buildCollection({ outfitIds: [museum.id, market.id] });

function renderCollection(overrides: Partial<Collection> = {}, api = new FakeApi()) {
  return renderScreen('Collection', {
    params: { collectionId: trip.id },
    services: createTestServices({ fetch: api.fetch }),
    data: {
      items: [shirt, blouse, jeans, skirt],
      outfits: [museum, market, dinner],
      collections: [{ ...trip, ...overrides }],
    },
  });
}

it('offers only the outfits that are not members', async () => {
  await renderCollection();

  await pressButton('Add outfits');

  expect(await screen.findByRole('checkbox')).toHaveAccessibleName(/^Dinner/);
});

it('lists an added outfit', async () => {
  await renderCollection();

  await pressButton('Add outfits');
  await pressByRole('checkbox', /^Dinner/);
  await pressButton('Add 1 outfit');

  expect(await screen.findByRole('button', { name: /^Dinner/ })).toBeOnTheScreen();
});

it('removes only the membership of an outfit', async () => {
  const { account } = await renderCollection();

  await pressButton('More actions');
  await pressButton('Remove outfits');
  await pressByRole('checkbox', /^Museum/);
  await pressButton('Remove 1 outfit');

  await waitForMutations(account, [
    { type: 'collection.removeOutfit', rowId: trip.id, args: { outfitId: museum.id } },
  ]);
});

it('lists each item to pack once, by category', async () => {
  await renderCollection();

  await pressByRole('radio', 'Packing list');

  const rows = await screen.findAllByText(/^(Tops|Bottoms|Shoes|Shirt|Blouse|Jeans|Skirt)$/);
  expect(rows.map((row) => row.children[0])).toEqual([
    'Tops',
    'Shirt',
    'Blouse',
    'Bottoms',
    'Jeans',
  ]);
});

it('shows the packing list beside the outfits on a tablet', async () => {
  setWindow({ width: 1180, height: 820 });

  await renderCollection();

  expect(await screen.findByRole('checkbox', { name: 'Jeans' })).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: /^Museum/ })).toBeOnTheScreen();
});

it("shows the destination's forecast for the days of the trip above the packing list", async () => {
  const destination = { name: 'Lisbon', country: 'Portugal', lat: 38.7, lon: -9.1 };
  const api = new FakeApi().handle('GET /weather', () => ({
    days: buildWeatherDays('2027-03-10', 14),
  }));
  await renderCollection({ destination, startDate: '2027-03-12', endDate: '2027-03-14' }, api);

  await pressByRole('radio', 'Packing list');

  expect(await screen.findAllByText('12°/8°, rain')).toHaveLength(3);
});

it('packs the last item', async () => {
  await renderCollection({ packedItemIds: [shirt.id, blouse.id] });
  await pressByRole('radio', 'Packing list');

  await pressByRole('checkbox', 'Jeans');

  expect(await screen.findByText('All packed')).toBeOnTheScreen();
});

it("shows how many outfits a capsule's items make", async () => {
  await renderCollection({ type: 'capsule', outfitIds: [museum.id, dinner.id] });

  expect(await screen.findByText('These 4 items can make 4 outfits.')).toBeOnTheScreen();
});

it('opens the plan proposal for the trip', async () => {
  const { navigation } = await renderCollection();

  await pressButton('Plan this trip');

  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'PlanProposal',
    params: { collectionId: trip.id },
  });
});

it('deletes the collection and closes', async () => {
  const { account, navigation } = await renderCollection();

  await pressButton('More actions');
  await pressButton('Delete collection');

  await waitForRoute(navigation, 'Closet');
  expect(await listOutboxMutations(account)).toMatchObject([{ type: 'collection.delete' }]);
});

it('reports a collection that is deleted while it is open', async () => {
  const { account } = await renderCollection();

  await act(() => account.mutate({ type: 'collection.delete', rowId: trip.id, args: {} }));

  expect(await screen.findByText('This collection was deleted')).toBeOnTheScreen();
});
