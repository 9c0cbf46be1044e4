import { screen } from '@testing-library/react-native';

import { findButton, pressButton, pressByRole } from '../../../test/controls';
import { createTestServices } from '../../../test/createTestServices';
import { buildCollection, buildEntitlement, buildItem, buildOutfit } from '../../../test/factories';
import { layOutCanvas, renderEditor, saveOutfit } from '../../../test/renderEditor';
import { renderScreen } from '../../../test/renderScreen';
import { waitForMutations, waitForRoute } from '../../../test/waitForState';

const DATE = '2027-03-11';
const shirt = buildItem({ name: 'Shirt' });

async function createOutfitFromPicker() {
  await pressButton('New outfit');
  await layOutCanvas();
  await pressByRole('checkbox', 'Shirt');
  await saveOutfit();
}

it("plans an outfit that was created from a day's empty picker", async () => {
  await renderScreen('Calendar', { data: { items: [shirt] } });
  await pressButton(/^Thursday,? 11 March/);
  await pressButton('Choose an outfit');

  await createOutfitFromPicker();

  expect(await findButton(/^Thursday,? 11 March.*Shirt/)).toBeOnTheScreen();
});

it("adds an outfit that was created from a collection's empty picker", async () => {
  const collection = buildCollection();
  await renderScreen('Collection', {
    params: { collectionId: collection.id },
    data: { items: [shirt], collections: [collection] },
  });
  await pressButton('Add outfits');

  await createOutfitFromPicker();

  expect(await findButton(/^Shirt/)).toBeOnTheScreen();
});

it('opens the Paywall instead of the editor when the free outfit limit is reached', async () => {
  const outfit = buildOutfit();
  const collection = buildCollection({ outfitIds: [outfit.id] });
  const { navigation } = await renderScreen('Collection', {
    params: { collectionId: collection.id },
    data: {
      entitlement: buildEntitlement({ freeOutfitLimit: 1 }),
      outfits: [outfit],
      collections: [collection],
    },
  });
  await pressButton('Add outfits');

  await pressButton('New outfit');

  await waitForRoute(navigation, 'Paywall', { reason: 'outfitLimit' });
});

it("saves without planning when the user keeps the day's wear record", async () => {
  const services = createTestServices();
  services.dialogs.shouldConfirm = false;
  const wearDays = [{ date: DATE, outfitId: buildOutfit().id, itemIds: [shirt.id] }];
  const { account } = await renderEditor(
    { itemIds: [shirt.id], destination: { date: DATE } },
    { services, data: { items: [shirt], wearDays } },
  );

  await saveOutfit();

  expect(await screen.findByText('Outfit saved')).toBeOnTheScreen();
  await waitForMutations(account, [{ type: 'outfit.create' }]);
});
