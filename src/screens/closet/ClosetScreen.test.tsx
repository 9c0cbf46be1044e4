import { act, screen, waitFor } from '@testing-library/react-native';

import { enterText, pressControl } from '../../../test/controls';
import { createTestServices } from '../../../test/createTestServices';
import { buildEntitlement, buildItem, buildItemCreate } from '../../../test/factories';
import { createProblemResponse, FakeApi } from '../../../test/fakes/FakeApi';
import { renderScreen } from '../../../test/renderScreen';
import { clearLastSyncTime, seedAccount } from '../../../test/testAccount';
import { waitForRoute } from '../../../test/waitForState';

const SHIRT = buildItem({
  name: 'Linen shirt',
  price: '20',
  createdAt: '2027-01-02T00:00:00.000Z',
});
const JEANS = buildItem({
  name: 'Blue jeans',
  category: 'bottom',
  colorNames: ['blue'],
  price: '80',
});
const data = { items: [SHIRT, JEANS] };

async function expectTiles(expectedNames: string[]) {
  await waitFor(() => {
    const tiles = screen.queryAllByLabelText(/^(Linen shirt|Blue jeans)$/);
    expect(tiles.map((tile) => tile.props.accessibilityLabel)).toEqual(expectedNames);
  });
}

describe('grid', () => {
  it('shows the empty state for a new account', async () => {
    await renderScreen('Closet');

    expect(await screen.findByRole('button', { name: 'Add your first item' })).toBeOnTheScreen();
  });

  it('opens Item Detail from a tile', async () => {
    const { navigation } = await renderScreen('Closet', { data });

    await pressControl('Blue jeans');

    expect(navigation.getCurrentRoute()).toMatchObject({
      name: 'Item',
      params: { itemId: JEANS.id },
    });
  });

  it('marks an item that has not been uploaded', async () => {
    const { account } = await renderScreen('Closet');

    await act(() => account.mutate(buildItemCreate({ name: 'Wool coat' })));

    expect(await screen.findByLabelText('Wool coat, Pending upload')).toBeOnTheScreen();
  });

  it('updates a tile when its processing ends', async () => {
    const { account } = await renderScreen('Closet', {
      data: { items: [{ ...SHIRT, processingState: 'processing' }] },
    });
    await screen.findByLabelText('Linen shirt, Processing');

    await act(() => seedAccount(account, { items: [SHIRT] }));

    await expectTiles(['Linen shirt']);
  });

  it('ends the loading state when the first sync fails with a server error', async () => {
    const api = new FakeApi().handle('POST /sync', () =>
      createProblemResponse(503, 'service_unavailable'),
    );
    const { account } = await renderScreen('Closet', {
      services: createTestServices({ fetch: api.fetch }),
    });
    await screen.findByText('Your closet is empty');
    await act(() => clearLastSyncTime(account));
    await screen.findByLabelText('Loading your closet');

    act(() => account.syncEngine.start());

    expect(await screen.findByText('Your closet is empty')).toBeOnTheScreen();
  });

  it('shows the offline banner after a failed sync', async () => {
    const { account } = await renderScreen('Closet', { data });

    act(() => account.syncEngine.start());

    expect(await screen.findByText(/^Offline\./)).toBeOnTheScreen();
  });
});

describe('filters', () => {
  it('updates the category counts while searching', async () => {
    await renderScreen('Closet', { data });

    await enterText('Search your closet', 'jeans');

    expect(await screen.findByLabelText('Tops, 0')).toBeOnTheScreen();
    expect(screen.getByLabelText('Bottoms, 1')).toBeOnTheScreen();
  });

  it('filters by a color', async () => {
    await renderScreen('Closet', { data });

    await pressControl('Color filter');
    await pressControl('Blue');

    await expectTiles(['Blue jeans']);
  });

  it('clears the filters from the no-results state', async () => {
    await renderScreen('Closet', { data, params: { filter: { searchText: 'kimono' } } });

    await pressControl('Clear filters');

    await expectTiles(['Linen shirt', 'Blue jeans']);
  });

  it('applies a route filter that arrives while the screen is mounted', async () => {
    const { navigation } = await renderScreen('Closet', { data });
    await expectTiles(['Linen shirt', 'Blue jeans']);

    act(() =>
      navigation.navigate('Tabs', {
        screen: 'ClosetTab',
        params: { screen: 'Closet', params: { filter: { priceBand: 'from25' } } },
      }),
    );

    await expectTiles(['Blue jeans']);
  });

  it('keeps the filter when an item is renamed', async () => {
    const { account } = await renderScreen('Closet', { data });
    await pressControl('Bottoms, 1');

    await act(() =>
      account.mutate({ type: 'item.update', rowId: JEANS.id, args: { name: 'Old jeans' } }),
    );

    await screen.findByLabelText('Old jeans');
    await expectTiles([]);
  });
});

describe('adding', () => {
  it('shows the free allowance before it is reached', async () => {
    await renderScreen('Closet', { data });

    expect(await screen.findByText('2 of 50 free items')).toBeOnTheScreen();
  });

  it('opens the Paywall from the add button of a full closet', async () => {
    const entitlement = buildEntitlement({ freeItemLimit: 2 });
    const { navigation } = await renderScreen('Closet', { data: { ...data, entitlement } });

    await pressControl('Add item');

    await waitForRoute(navigation, 'Paywall', { reason: 'itemLimit' });
  });

  it('keeps the add menu open when a sync fills the closet', async () => {
    const { account } = await renderScreen('Closet', { data });
    await pressControl('Add item');

    await act(() => seedAccount(account, { entitlement: buildEntitlement({ freeItemLimit: 2 }) }));

    await screen.findByText('2 of 2 free items', { includeHiddenElements: true });
    expect(screen.getByLabelText('Camera')).toBeOnTheScreen();
  });

  it('offers the system settings when the camera is denied', async () => {
    const services = createTestServices();
    services.photoPicker.result = { status: 'permissionDenied' };
    await renderScreen('Closet', { services });

    await pressControl('Add item');
    await pressControl('Camera');
    await pressControl('Open settings');

    expect(services.systemSettings.open).toHaveBeenCalled();
  });

  it('resumes with the photo that was taken while Android had destroyed the app', async () => {
    const services = createTestServices();
    services.photoPicker.pendingUris = ['file:///pending.jpg'];

    const { navigation } = await renderScreen('Closet', { services });

    await waitForRoute(navigation, 'ItemForm', { photoUri: 'file:///pending.jpg' });
  });

  it('opens the camera again until a series is cancelled', async () => {
    const services = createTestServices();
    const remainingUris = ['file:///1.jpg', 'file:///2.jpg', 'file:///3.jpg'];
    services.photoPicker.takePhoto = async () =>
      remainingUris.length > 0
        ? { status: 'picked', uris: remainingUris.splice(0, 1) }
        : { status: 'cancelled' };
    await renderScreen('Closet', { services });

    await pressControl('Add item');
    await pressControl('Shoot several');

    expect(await screen.findByText('Import 3 items')).toBeOnTheScreen();
  });
});
