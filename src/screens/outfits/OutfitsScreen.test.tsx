import { act, screen, waitFor } from '@testing-library/react-native';

import { pressButton, pressByRole } from '../../../test/controls';
import {
  buildCollection,
  buildEntitlement,
  buildItem,
  buildOutfit,
  buildPieces,
} from '../../../test/factories';
import { findPiece, layOutCanvas } from '../../../test/renderEditor';
import { renderScreen } from '../../../test/renderScreen';
import type { AccountData } from '../../../test/testAccount';
import { waitForRoute } from '../../../test/waitForState';
import { storeDraft } from '../../db/outfitDraftRepository';
import { listCanvasItems } from '../../db/outfitRepository';
import { createArrangedDraft } from '../../domain/outfitDraft';

const shirt = buildItem({ name: 'Shirt' });
const office = buildOutfit({ name: 'Office', occasion: 'work', pieces: buildPieces([shirt.id]) });
const beach = buildOutfit({ name: 'Beach', pieces: buildPieces([shirt.id]) });
const trip = buildCollection({ name: 'Lisbon', outfitIds: [beach.id] });

const renderOutfits = (data: AccountData = {}) =>
  renderScreen('Outfits', {
    data: { items: [shirt], outfits: [office, beach], collections: [trip], ...data },
  });
const queryCard = (name: string) => screen.queryByRole('button', { name: new RegExp(`^${name},`) });

async function filterByTrip() {
  await pressButton(/^Filter by collection/);
  await pressByRole('radio', 'Lisbon');
}

it('opens the editor from the empty state', async () => {
  const { navigation } = await renderOutfits({ outfits: [] });
  await screen.findByText('No outfits yet');

  await pressButton('New outfit');

  await waitForRoute(navigation, 'OutfitEditor');
});

it('opens Suggestions', async () => {
  const { navigation } = await renderOutfits();

  await pressButton('Suggest outfits');

  expect(navigation.getCurrentRoute()?.name).toBe('Suggestions');
});

it('filters by occasion', async () => {
  await renderOutfits();

  await pressByRole('radio', 'Work, 1');

  await waitFor(() => expect(queryCard('Office')).toBeOnTheScreen());
  expect(queryCard('Beach')).toBeNull();
});

it('filters by collection', async () => {
  await renderOutfits();

  await filterByTrip();

  await waitFor(() => expect(queryCard('Office')).not.toBeOnTheScreen());
  expect(queryCard('Beach')).toBeOnTheScreen();
});

it('clears filters that match no outfit', async () => {
  await renderOutfits();
  await pressByRole('radio', 'Work, 1');
  await filterByTrip();

  await pressButton('Clear filters');

  await waitFor(() => expect(queryCard('Office')).toBeOnTheScreen());
});

it('marks an outfit as soon as one of its items is deleted', async () => {
  const { account } = await renderOutfits({ outfits: [office] });

  await act(() => account.mutate({ type: 'item.delete', rowId: shirt.id, args: {} }));

  expect(
    await screen.findByRole('button', { name: 'Office, Work, Missing piece' }),
  ).toBeOnTheScreen();
});

it('opens the Paywall when the free outfits are used up', async () => {
  const { navigation } = await renderOutfits({
    entitlement: buildEntitlement({ freeOutfitLimit: 2 }),
  });
  await screen.findByText('2 of 2 free outfits');

  await pressButton('New outfit');

  await waitForRoute(navigation, 'Paywall', { reason: 'outfitLimit' });
});

it('continues a stored draft', async () => {
  const { account } = await renderOutfits();
  const items = await listCanvasItems(account.database.reader, [shirt.id]);
  await act(() =>
    account.database.write((transaction) =>
      storeDraft(transaction, createArrangedDraft(account.createId(), items, {})),
    ),
  );

  await pressButton('Continue');
  await layOutCanvas();

  expect(await findPiece('Shirt')).toBeOnTheScreen();
});
