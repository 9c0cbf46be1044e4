import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { pressButton } from '../../../test/controls';
import { buildCollection, buildOutfit } from '../../../test/factories';
import { renderScreen } from '../../../test/renderScreen';
import { listOutboxMutations } from '../../../test/testAccount';
import { waitForMutations } from '../../../test/waitForState';

const trip = buildCollection({ startDate: '2027-03-12', endDate: '2027-03-19' });

function renderEditForm() {
  return renderScreen('CollectionForm', {
    params: { collectionId: trip.id },
    data: { collections: [trip] },
  });
}

async function saveWithName(name: string) {
  fireEvent.changeText(await screen.findByLabelText('Name'), name);
  await pressButton('Save');
}

it('requires a name', async () => {
  await renderScreen('CollectionForm');

  await saveWithName('  ');

  expect(await screen.findByText('Give the collection a name.')).toBeOnTheScreen();
});

it('opens a new collection after saving it', async () => {
  await renderScreen('CollectionForm');

  await saveWithName('Rome');

  expect(await screen.findByRole('heading', { name: 'Rome' })).toBeOnTheScreen();
});

it('adds the outfit that the form was opened from', async () => {
  const outfit = buildOutfit();
  const { account } = await renderScreen('CollectionForm', {
    params: { outfitId: outfit.id },
    data: { outfits: [outfit] },
  });

  await saveWithName('Rome');

  await waitForMutations(account, [
    { type: 'collection.create' },
    { type: 'collection.addOutfit', args: { outfitId: outfit.id } },
  ]);
});

it('rejects an end date before the start date', async () => {
  const { account } = await renderEditForm();
  await pressButton(/^End date,/);
  fireEvent.changeText(screen.getByLabelText('Date'), '2027-03-11');

  await pressButton('Save');

  expect(await screen.findByText(/can't be before the start date/)).toBeOnTheScreen();
  expect(await listOutboxMutations(account)).toEqual([]);
});

it('sends only the changed field', async () => {
  const { account } = await renderEditForm();

  await saveWithName('Porto');

  await waitFor(async () => {
    const mutations = await listOutboxMutations(account);
    expect(mutations.map(({ args }) => args)).toEqual([{ name: 'Porto' }]);
  });
});

it('reports that the collection to edit was deleted', async () => {
  await renderScreen('CollectionForm', { params: { collectionId: trip.id } });

  expect(await screen.findByText('This collection was deleted')).toBeOnTheScreen();
});
