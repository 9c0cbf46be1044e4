import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { enterText, pressControl } from '../../../test/controls';
import { createTestServices } from '../../../test/createTestServices';
import { buildItem, buildSubscription } from '../../../test/factories';
import { renderScreen } from '../../../test/renderScreen';
import { listOutboxMutations, seedAccount, type AccountData } from '../../../test/testAccount';
import { waitForRoute } from '../../../test/waitForState';
import { listAiJobs } from '../../db/aiJobRepository';
import type { Account } from '../../sync/Account';

const PHOTO_URI = 'file:///picked/new.jpg';
const SUBSCRIBER = { entitlement: buildSubscription() };

async function fillRequiredFields() {
  await enterText('Name', ' Linen shirt ');
  await pressControl('Top');
}

async function renderFilledForm(data?: AccountData, services = createTestServices()) {
  const rendered = await renderScreen('ItemForm', {
    params: { photoUri: PHOTO_URI },
    data,
    services,
  });
  await fillRequiredFields();
  return { ...rendered, services };
}

async function saveAndListMutations(account: Account) {
  await pressControl('Save');
  await waitFor(() => expect(screen.queryByText('Save')).not.toBeOnTheScreen());
  return listOutboxMutations(account);
}

async function listJobKinds(account: Account) {
  return (await listAiJobs(account.database.reader, ['unsent'])).map((job) => job.request.kind);
}

describe('new item', () => {
  it('saves offline and opens Item Detail', async () => {
    await renderFilledForm();

    await pressControl('Save');

    expect(await screen.findByRole('heading', { name: 'Linen shirt' })).toBeOnTheScreen();
  });

  it('requires a name and a category', async () => {
    await renderScreen('ItemForm', { params: { photoUri: PHOTO_URI } });

    await pressControl('Save');

    expect(await screen.findByText('Give this item a name.')).toBeOnTheScreen();
    expect(screen.getByText('Choose a category.')).toBeOnTheScreen();
  });

  it('lists only the unset fields in defaultFields', async () => {
    const { account } = await renderFilledForm();
    await pressControl('Shirt');

    expect(await saveAndListMutations(account)).toMatchObject([
      { args: { garmentType: 'shirt', defaultFields: ['colors'] } },
    ]);
  });

  it('disables a fourth color', async () => {
    await renderFilledForm();

    for (const color of ['Navy', 'White', 'Red']) await pressControl(color);

    expect(screen.getByLabelText('Green')).toBeDisabled();
  });

  it('saves a price typed as 12,50 in the chosen currency', async () => {
    const { account } = await renderFilledForm();
    await enterText('Price', '12,50');
    await pressControl('Currency, EUR');
    await enterText('Search currencies', 'swedish');
    await pressControl('Swedish Krona');

    expect(await saveAndListMutations(account)).toMatchObject([
      { args: { price: '12.50', currency: 'SEK' } },
    ]);
  });

  it('keeps a trailing decimal separator while typing', async () => {
    await renderFilledForm();

    await enterText('Price', '12.');

    expect(screen.getByLabelText('Price')).toHaveDisplayValue('12.');
  });

  it('saves the purchase date as a calendar date', async () => {
    const { account } = await renderFilledForm();
    await pressControl(/^Purchase date/);
    await enterText('Date', '2026-03-01');

    expect(await saveAndListMutations(account)).toMatchObject([
      { args: { purchaseDate: '2026-03-01' } },
    ]);
  });

  it('saves a suggested label and one that is still being typed', async () => {
    const { account } = await renderFilledForm({ items: [buildItem({ labels: ['Work'] })] });
    await pressControl('Add label Work');
    await enterText('Labels', 'Vintage');

    expect(await saveAndListMutations(account)).toMatchObject([
      { args: { labels: ['Work', 'Vintage'] } },
    ]);
  });

  it('stays open when the discard prompt is declined', async () => {
    const { navigation, services } = await renderFilledForm();
    services.dialogs.shouldConfirm = false;

    await pressControl('Close');

    await waitFor(() => expect(services.dialogs.confirmations).toHaveLength(1));
    expect(navigation.getCurrentRoute()?.name).toBe('ItemForm');
  });
});

describe('photo', () => {
  it('applies the rotation and the crop to the picked file', async () => {
    const { services } = await renderFilledForm();

    await pressControl('Crop');
    await pressControl('Square');
    await pressControl('Apply crop');
    await pressControl('Rotate');

    const edits = { rotationDegrees: 90, crop: { x: 0.125, y: 0, width: 0.75, height: 1 } };
    await waitFor(() =>
      expect(services.photoProcessor.calls).toContainEqual({
        uri: PHOTO_URI,
        maxEdgePx: 1600,
        edits,
      }),
    );
  });

  it('blocks Save while the photo is unreadable', async () => {
    const services = createTestServices();
    services.photoProcessor.unreadableUris.add(PHOTO_URI);

    await renderFilledForm(undefined, services);

    expect(await screen.findByText("The photo couldn't be read.")).toBeOnTheScreen();
    expect(screen.getByLabelText('Save')).toBeDisabled();
  });
});

describe('AI switches', () => {
  it('opens the Paywall from a lock', async () => {
    const { navigation } = await renderFilledForm();

    await pressControl('Enhance, needs Pleat Plus');

    await waitForRoute(navigation, 'Paywall', { reason: 'enhance' });
  });

  it.each([
    ['a subscriber', SUBSCRIBER, ['removeBg']],
    ['a free user', {}, []],
    [
      'an exhausted quota',
      { entitlement: buildSubscription({ usedJobCount: 100, usageMonth: '2027-03' }) },
      [],
    ],
  ])('requests the default jobs for %s', async (_title, data, expectedKinds) => {
    const { account } = await renderFilledForm(data);

    await saveAndListMutations(account);

    expect(await listJobKinds(account)).toEqual(expectedKinds);
  });

  it('remembers the last choice', async () => {
    const { account, navigation } = await renderFilledForm(SUBSCRIBER);
    fireEvent(await screen.findByLabelText('Enhance'), 'valueChange', true);
    await saveAndListMutations(account);

    act(() => navigation.navigate('ItemForm', { photoUri: PHOTO_URI }));
    await fillRequiredFields();
    await saveAndListMutations(account);

    expect(await listJobKinds(account)).toEqual(['removeBg', 'enhance', 'removeBg', 'enhance']);
  });
});

describe('existing item', () => {
  const item = buildItem({ price: '12.50', colors: ['#fdfdfb'], garmentType: 'tShirt' });
  const renderEditForm = () =>
    renderScreen('ItemForm', { params: { itemId: item.id }, data: { items: [item] } });

  it('sends only the changed field, although a sync changed another', async () => {
    const { account } = await renderEditForm();
    await enterText('Name', 'Old T-shirt');
    await act(() => seedAccount(account, { items: [{ ...item, seasons: ['summer'] }] }));

    const mutations = await saveAndListMutations(account);

    expect(mutations.map(({ args }) => args)).toEqual([{ name: 'Old T-shirt' }]);
  });

  it('clears the garment type when the category changes', async () => {
    const { account } = await renderEditForm();
    await pressControl('Dress');

    expect(await saveAndListMutations(account)).toMatchObject([
      { args: { category: 'dress', garmentType: null } },
    ]);
  });

  it('selects the swatch that names a measured color', async () => {
    await renderEditForm();

    expect(await screen.findByLabelText('White')).toBeChecked();
  });

  it('replaces the photo without a field update', async () => {
    const { account } = await renderEditForm();
    await pressControl('Replace photo');
    await pressControl('Photo library');
    await screen.findByLabelText('Remove background, needs Pleat Plus');

    expect(await saveAndListMutations(account)).toMatchObject([{ type: 'item.replacePhoto' }]);
  });
});

describe('item without a price, stored in another currency than the main one', () => {
  const item = buildItem({ price: null, currency: 'USD' });
  const options = { params: { itemId: item.id }, data: { items: [item] } };

  it('saves its first price in the main currency', async () => {
    const { account } = await renderScreen('ItemForm', options);
    await enterText('Price', '20');

    expect(await saveAndListMutations(account)).toMatchObject([{ args: { currency: 'EUR' } }]);
  });

  it('sends no currency while the price stays blank', async () => {
    const { account } = await renderScreen('ItemForm', options);
    await enterText('Name', 'Old T-shirt');

    const mutations = await saveAndListMutations(account);

    expect(mutations.map(({ args }) => args)).toEqual([{ name: 'Old T-shirt' }]);
  });
});
