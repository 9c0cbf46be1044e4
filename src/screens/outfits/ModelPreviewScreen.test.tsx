import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { pressButton, pressByRole } from '../../../test/controls';
import { createTestServices } from '../../../test/createTestServices';
import {
  buildEntitlement,
  buildItem,
  buildOutfit,
  buildPieces,
  buildSubscription,
  createMediaKey,
} from '../../../test/factories';
import { FakeApi } from '../../../test/fakes/FakeApi';
import { renderScreen } from '../../../test/renderScreen';
import { listOutboxMutations } from '../../../test/testAccount';
import { waitForRoute } from '../../../test/waitForState';
import { listAiJobs, updateAiJob, type LocalAiJob } from '../../db/aiJobRepository';
import type { Account } from '../../sync/Account';

const ITEMS = [buildItem(), buildItem({ name: 'Jeans', category: 'bottom' })];
const ITEM_IDS = ITEMS.map(({ id }) => id);
const OUTFIT = buildOutfit({ pieces: buildPieces(ITEM_IDS) });
const MEDIA_KEY = createMediaKey();

async function renderPreview(entitlement = buildSubscription()) {
  const api = new FakeApi().handle(`GET /media/${MEDIA_KEY}`, () => new Response('jpeg'));
  const services = createTestServices({ fetch: api.fetch });
  const rendered = await renderScreen('ModelPreview', {
    params: { itemIds: ITEM_IDS, outfitId: OUTFIT.id },
    data: { entitlement, items: ITEMS, outfits: [OUTFIT] },
    services,
  });
  await screen.findByRole('button', { name: /^Choose a model/ });
  return { ...rendered, services };
}

const listUnsentJobs = (account: Account) => listAiJobs(account.database.reader, ['unsent']);

/** Requests a preview and stores `update` as the sync engine does when the server answers. */
async function runJob(
  account: Account,
  update: Partial<LocalAiJob>,
  buttonName = 'Dress the model',
) {
  await pressButton(buttonName);
  await screen.findByText('Getting your pieces ready');
  const [{ id }] = await listUnsentJobs(account);
  await act(() => account.database.write((transaction) => updateAiJob(transaction, id, update)));
}

async function finishJob(account: Account, besideItemIds: string[] = []) {
  await runJob(account, {
    state: 'done',
    result: { type: 'modelPreview', mediaKey: MEDIA_KEY, besideItemIds },
  });
  await screen.findByLabelText('Your outfit on the model');
}

describe('ModelPreviewScreen', () => {
  it('requests the chosen figure and tone', async () => {
    const { account } = await renderPreview();
    await pressButton(/^Choose a model/);
    await pressByRole('radio', 'Masculine L');
    await screen.findByRole('radio', { name: 'Masculine L', checked: true });
    fireEvent.press(screen.getByRole('radio', { name: 'Ebony' }));
    await screen.findByRole('radio', { name: 'Ebony', checked: true });
    await pressButton('Done');

    await pressButton('Dress the model');

    await screen.findByText('Getting your pieces ready');
    expect(await listUnsentJobs(account)).toMatchObject([
      {
        request: {
          kind: 'modelPreview',
          itemIds: ITEM_IDS,
          figure: 'masculineLarge',
          tone: 'ebony',
        },
      },
    ]);
  });

  it('remembers the figure when the screen opens again', async () => {
    const { navigation } = await renderPreview();
    await pressButton(/^Choose a model/);
    await pressByRole('radio', 'Masculine S');
    await screen.findByRole('radio', { name: 'Masculine S', checked: true });

    act(() => navigation.goBack());
    act(() => navigation.navigate('ModelPreview', { itemIds: ITEM_IDS }));

    expect(await screen.findByRole('button', { name: /Masculine S/ })).toBeVisible();
  });

  it('shows the step that the server reports', async () => {
    const { account } = await renderPreview();

    await runJob(account, { state: 'running', progress: 1 / 3 });

    expect(await screen.findByText('Cutting out piece 2 of 2')).toBeVisible();
  });

  it('saves the media key and the item ids on the outfit', async () => {
    const { account, navigation } = await renderPreview();
    await finishJob(account);

    await pressButton('Save to outfit');

    await waitFor(() => expect(navigation.getCurrentRoute()?.name).not.toBe('ModelPreview'));
    expect(await listOutboxMutations(account)).toMatchObject([
      {
        type: 'outfit.update',
        rowId: OUTFIT.id,
        args: { modelPreviewKey: MEDIA_KEY, modelPreviewItemIds: ITEM_IDS },
      },
    ]);
  });

  it('stays open during a job when the discard prompt is declined', async () => {
    const { account, navigation, services } = await renderPreview();
    services.dialogs.shouldConfirm = false;
    await runJob(account, { state: 'running' });

    await pressButton('Close');

    await waitFor(() => expect(services.dialogs.confirmations).toHaveLength(1));
    expect(navigation.getCurrentRoute()?.name).toBe('ModelPreview');
  });

  it('shares the result as a JPEG', async () => {
    const { account, services } = await renderPreview();
    await finishJob(account);

    await pressButton('Share the preview');

    await waitFor(() =>
      expect(services.sharing.shareFile).toHaveBeenCalledWith(
        expect.objectContaining({ mimeType: 'image/jpeg' }),
      ),
    );
  });

  it('requests a new job on Generate again', async () => {
    const { account } = await renderPreview();
    await finishJob(account);

    await pressButton(/^Choose a model/);
    await pressButton('Generate again');

    await screen.findByText('Getting your pieces ready');
    expect(await listUnsentJobs(account)).toHaveLength(1);
  });

  it('saves the earlier preview after Generate again has failed', async () => {
    const { account } = await renderPreview();
    await finishJob(account);
    await pressButton(/^Choose a model/);
    await runJob(account, { state: 'failed', error: 'processing_failed' }, 'Generate again');
    await screen.findByText(/This is your earlier preview/);

    await pressButton('Save to outfit');

    await screen.findByText('Preview saved');
    expect(await listOutboxMutations(account)).toMatchObject([
      { args: { modelPreviewKey: MEDIA_KEY } },
    ]);
  });

  it('explains pieces that are beside the figure', async () => {
    const { account } = await renderPreview();

    await finishJob(account, [ITEM_IDS[1]]);

    expect(screen.getByText(/^1 piece is shown beside the model/)).toBeVisible();
  });

  it('shows the cause of a failure and offers Retry', async () => {
    const { account } = await renderPreview();

    await runJob(account, { state: 'failed', error: 'no_garment_found' });

    expect(await screen.findByRole('alert')).toHaveTextContent(/couldn't find the garment/);
    expect(screen.getByRole('button', { name: 'Retry' })).toBeEnabled();
  });

  it('opens the Paywall for a free account', async () => {
    const { navigation } = await renderPreview(buildEntitlement());

    await pressButton('Unlock with Pleat Plus');

    await waitForRoute(navigation, 'Paywall', { reason: 'modelPreview' });
  });

  it('disables generation when the monthly quota is exhausted', async () => {
    await renderPreview(buildSubscription({ usedJobCount: 100, usageMonth: '2027-03' }));

    expect(screen.getByText(/Limit resets on the 1st/)).toBeVisible();
    expect(screen.getByRole('button', { name: 'Dress the model' })).toBeDisabled();
  });

  it('disables generation while offline', async () => {
    const { account } = await renderPreview();

    act(() => account.syncEngine.handleConnectivityChange(false));

    expect(screen.getByText(/You're offline/)).toBeVisible();
    expect(screen.getByRole('button', { name: 'Dress the model' })).toBeDisabled();
  });

  it('shows the empty state when none of the items exists', async () => {
    await renderScreen('ModelPreview', { params: { itemIds: ITEM_IDS } });

    expect(await screen.findByText('Nothing to wear yet')).toBeVisible();
  });
});
