import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { pressButton, pressByRole } from '../../../test/controls';
import { createTestServices } from '../../../test/createTestServices';
import {
  buildCollection,
  buildEntitlement,
  buildItem,
  buildOutfit,
  buildPieces,
} from '../../../test/factories';
import { createMediaFetch, findCapturedPhotos } from '../../../test/outfitPhotos';
import { dragOnCanvas, layOutCanvas, saveOutfit } from '../../../test/renderEditor';
import { renderScreen } from '../../../test/renderScreen';
import { listOutboxMutations, type AccountData } from '../../../test/testAccount';
import { waitForMutations, waitForRoute } from '../../../test/waitForState';
import { listOutfitViews } from '../../db/outfitRepository';

const shirt = buildItem({ name: 'Shirt' });
const outfit = buildOutfit({
  occasion: 'work',
  tempMinC: 10,
  tempMaxC: 18,
  pieces: buildPieces([shirt.id]),
});
const outfitWithDeletedItem = { ...outfit, missingPieceCount: 1 };

function renderOutfit(data: AccountData = {}, services = createTestServices()) {
  return renderScreen('Outfit', {
    params: { outfitId: outfit.id },
    services,
    data: { items: [shirt], outfits: [outfit], ...data },
  });
}

async function chooseMenuAction(name: string) {
  await pressButton('More actions');
  await pressButton(name);
}

it('shows the context in the unit of the profile', async () => {
  await renderOutfit({ profile: { tempUnit: 'F' } });

  expect(await screen.findByText('Work · 50–64°F')).toBeOnTheScreen();
});

it('lists the worn dates', async () => {
  await renderOutfit({
    wearDays: [{ date: '2027-01-04', outfitId: outfit.id, itemIds: [shirt.id] }],
  });

  expect(await screen.findByText('4 January 2027')).toBeOnTheScreen();
});

it('opens the item of a pressed piece', async () => {
  const { navigation } = await renderOutfit();

  await pressButton('Shirt');

  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'Item',
    params: { itemId: shirt.id },
  });
});

it('shows a missing piece until the outfit is saved again', async () => {
  await renderOutfit({ outfits: [outfitWithDeletedItem] });
  expect(await screen.findByText('Missing piece')).toBeOnTheScreen();

  await pressButton('Edit outfit');
  await layOutCanvas();
  await saveOutfit();

  await waitFor(() => expect(screen.queryByText('Missing piece')).not.toBeOnTheScreen());
});

it('plans the outfit for the selected date', async () => {
  const { account } = await renderOutfit();

  await pressButton('Plan for a day');
  fireEvent.changeText(screen.getByLabelText('Date'), '2027-03-12');

  await waitForMutations(account, [
    { type: 'planEntry.assign', rowId: '2027-03-12', args: { outfitId: outfit.id } },
  ]);
});

it('adds the outfit to a collection', async () => {
  const collection = buildCollection({ name: 'Lisbon' });
  const { account } = await renderOutfit({ collections: [collection] });

  await pressButton('Add to a collection');
  await pressByRole('checkbox', 'Lisbon');

  await waitForMutations(account, [{ type: 'collection.addOutfit', rowId: collection.id }]);
});

it('shares the flattened canvas', async () => {
  const services = createTestServices({ fetch: createMediaFetch([shirt.originalPhotoKey]) });
  await renderOutfit({}, services);

  await pressButton('Share as an image');
  const [displayPhoto] = await findCapturedPhotos(1);
  await displayPhoto();

  await waitFor(() =>
    expect(services.sharing.shareFile).toHaveBeenCalledWith({
      uri: 'file:///captured/view.jpg',
      mimeType: 'image/jpeg',
      title: outfit.name,
    }),
  );
});

it('leaves the original unchanged when a piece of its duplicate is moved', async () => {
  const { account } = await renderOutfit();
  await chooseMenuAction('Duplicate');
  await screen.findByRole('heading', { name: 'Monday office (copy)' });

  await pressButton('Edit outfit');
  await layOutCanvas();
  await dragOnCanvas([150, 200], [210, 100]);
  await saveOutfit();

  const outfits = await listOutfitViews(account.database.reader);
  expect(Object.fromEntries(outfits.map(({ name, pieces }) => [name, pieces[0].x]))).toEqual({
    'Monday office': 0.5,
    'Monday office (copy)': 0.7,
  });
});

it('deletes the outfit after a confirmation', async () => {
  const { account } = await renderOutfit();

  await chooseMenuAction('Delete');

  await waitForMutations(account, [{ type: 'outfit.delete', rowId: outfit.id }]);
});

it('keeps the outfit when the confirmation is declined', async () => {
  const services = createTestServices();
  services.dialogs.shouldConfirm = false;
  const { account } = await renderOutfit({}, services);

  await chooseMenuAction('Delete');

  await waitFor(() => expect(services.dialogs.confirmations).toHaveLength(1));
  expect(await listOutboxMutations(account)).toEqual([]);
});

it('opens the Paywall instead of the editor for a read-only outfit', async () => {
  const olderOutfit = buildOutfit({ createdAt: '2020-01-01T00:00:00.000Z' });
  const { navigation } = await renderOutfit({
    outfits: [olderOutfit, outfit],
    entitlement: buildEntitlement({ freeOutfitLimit: 1 }),
  });
  await screen.findByText('This outfit is read-only without Pleat Plus.');

  await pressButton('Edit outfit');

  await waitForRoute(navigation, 'Paywall', { reason: 'readOnly' });
});

it('explains that an unknown outfit was deleted', async () => {
  await renderOutfit({ outfits: [] });

  expect(await screen.findByText('This outfit was deleted')).toBeOnTheScreen();
});
