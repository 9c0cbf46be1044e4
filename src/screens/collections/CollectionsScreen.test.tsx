import { screen } from '@testing-library/react-native';

import { pressButton } from '../../../test/controls';
import { buildCollection, buildItem, buildOutfit, buildPieces } from '../../../test/factories';
import { renderScreen } from '../../../test/renderScreen';
import type { Collection } from '../../domain/entities';

const items = [buildItem(), buildItem()];
const outfit = buildOutfit({ pieces: buildPieces(items.map(({ id }) => id)) });

function renderCard(overrides: Partial<Collection>) {
  const collection = buildCollection({ outfitIds: [outfit.id, 'deleted'], ...overrides });
  return renderScreen('Collections', {
    data: { items, outfits: [outfit], collections: [collection] },
  });
}

it('opens the form from the empty state', async () => {
  const { navigation } = await renderScreen('Collections');
  await screen.findByText('No collections yet');

  await pressButton('New collection');

  expect(navigation.getCurrentRoute()?.name).toBe('CollectionForm');
});

it('summarizes a trip with its dates, existing outfits and packing progress', async () => {
  await renderCard({
    startDate: '2027-03-12',
    endDate: '2027-03-19',
    packedItemIds: [items[0].id],
  });

  expect(await screen.findByText('12–19 Mar · 1 outfit · 1 of 2 packed')).toBeOnTheScreen();
});

it('summarizes a capsule with its item count', async () => {
  await renderCard({ type: 'capsule' });

  expect(await screen.findByText('1 outfit from 2 items')).toBeOnTheScreen();
});
