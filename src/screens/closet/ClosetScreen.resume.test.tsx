import { screen, waitFor } from '@testing-library/react-native';

import { pressButton, pressControl } from '../../../test/controls';
import { createTestServices, type TestServices } from '../../../test/createTestServices';
import { buildItem } from '../../../test/factories';
import { renderScreen } from '../../../test/renderScreen';
import { waitForMutations } from '../../../test/waitForState';
import { readLocalValue } from '../../db/localValueRepository';
import { UNREVIEWED_URIS } from '../../hooks/useAddItems';

const ITEM = buildItem();
const data = { items: [ITEM] };

/** Each render signs in with a new user id, so every account opens the same database. */
function createRestartableServices() {
  const services = createTestServices();
  const openDatabase = services.sqliteDriver.open.bind(services.sqliteDriver);
  services.sqliteDriver.open = () => openDatabase('account.db');
  return services;
}

async function restartApp(services: TestServices) {
  await screen.unmountAsync();
  return renderScreen('Closet', { data, services });
}

async function openReview() {
  const services = createRestartableServices();
  services.photoPicker.result = { status: 'picked', uris: ['file:///1.jpg', 'file:///2.jpg'] };
  const { account } = await renderScreen('Closet', { data, services });
  await pressControl('Add item');
  await pressControl('Photo library');
  await screen.findByText('Import 2 items');
  return { account, services };
}

it('resumes an interrupted Replace photo as an edit of the same item', async () => {
  const services = createRestartableServices();
  services.photoPicker.takePhoto = jest.fn(() => new Promise<never>(() => {}));
  await renderScreen('ItemForm', { data, services, params: { itemId: ITEM.id } });
  await pressControl('Replace photo');
  await pressControl('Camera');
  await waitFor(() => expect(services.photoPicker.takePhoto).toHaveBeenCalled());
  services.photoPicker.pendingUris = ['file:///pending.jpg'];

  const { account } = await restartApp(services);
  await pressControl('Save');

  await waitForMutations(account, [{ type: 'item.replacePhoto', rowId: ITEM.id }]);
});

it('reopens an import review after a restart', async () => {
  const { services } = await openReview();

  await restartApp(services);

  expect(await screen.findByText('Import 2 items')).toBeOnTheScreen();
});

it('clears the stored photos when the review closes', async () => {
  const { account } = await openReview();

  await pressControl('Close');

  await waitFor(async () =>
    expect(await readLocalValue(account.database.reader, UNREVIEWED_URIS)).toEqual([]),
  );
});

it('keeps the photos of a series on Retry after the camera has failed', async () => {
  const services = createTestServices();
  services.photoPicker.takePhoto = jest
    .fn()
    .mockResolvedValueOnce({ status: 'picked', uris: ['file:///1.jpg'] })
    .mockRejectedValueOnce(new Error('The camera is unavailable'))
    .mockResolvedValueOnce({ status: 'picked', uris: ['file:///2.jpg'] })
    .mockResolvedValue({ status: 'cancelled' });
  await renderScreen('Closet', { data, services });
  await pressControl('Add item');
  await pressControl('Shoot several');

  await pressButton('Retry');

  expect(await screen.findByText('Import 2 items')).toBeOnTheScreen();
});
