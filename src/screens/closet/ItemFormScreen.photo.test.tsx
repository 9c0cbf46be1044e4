import { screen, waitFor } from '@testing-library/react-native';

import { pressControl } from '../../../test/controls';
import { createTestServices } from '../../../test/createTestServices';
import { buildItem, buildSubscription, createMediaKey } from '../../../test/factories';
import { FakeApi } from '../../../test/fakes/FakeApi';
import { renderScreen } from '../../../test/renderScreen';
import { listOutboxMutations, type AccountData } from '../../../test/testAccount';
import { listAiJobs } from '../../db/aiJobRepository';

const ITEM = buildItem({
  processedPhotoKey: createMediaKey(),
  maskKey: createMediaKey(),
  isBackgroundRemoved: true,
  isEnhanced: true,
});

async function rotateSavedPhoto(data?: AccountData) {
  const api = new FakeApi().handle(
    `GET /media/${ITEM.originalPhotoKey}`,
    () => new Response('jpeg'),
  );
  const rendered = await renderScreen('ItemForm', {
    params: { itemId: ITEM.id },
    data: { items: [ITEM], ...data },
    services: createTestServices({ fetch: api.fetch }),
  });
  await pressControl('Rotate');
  return rendered;
}

async function saveForm() {
  await pressControl('Save');
  await waitFor(() => expect(screen.queryByText('Edit item')).not.toBeOnTheScreen());
}

describe('changing a processed photo', () => {
  it('warns a free account of the loss before Save', async () => {
    await rotateSavedPhoto();

    expect(await screen.findByText(/removes the item's cutout and enhancement/)).toBeOnTheScreen();
  });

  it('keeps the saved photo after Undo', async () => {
    const { account } = await rotateSavedPhoto();
    await pressControl('Undo');

    await saveForm();

    expect(await listOutboxMutations(account)).toEqual([]);
  });

  it('requests the applied jobs again for a subscriber', async () => {
    const { account } = await rotateSavedPhoto({ entitlement: buildSubscription() });
    await screen.findByText(/makes a new cutout and enhancement/);

    await saveForm();

    expect(await listAiJobs(account.database.reader, ['unsent'])).toMatchObject([
      { request: { kind: 'removeBg' } },
      { request: { kind: 'enhance' } },
    ]);
  });
});
