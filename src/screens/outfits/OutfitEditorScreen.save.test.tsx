import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { sql } from 'drizzle-orm';

import { pressButton } from '../../../test/controls';
import { createTestServices } from '../../../test/createTestServices';
import {
  buildEntitlement,
  buildItem,
  buildOutfit,
  buildPieces,
  createMediaKey,
} from '../../../test/factories';
import { dragOnCanvas, findPiece, renderEditor, saveOutfit } from '../../../test/renderEditor';
import { listOutboxMutations } from '../../../test/testAccount';
import { waitForRoute } from '../../../test/waitForState';
import { readLocalValue } from '../../db/localValueRepository';
import { OUTFIT_DRAFTS } from '../../db/outfitDraftRepository';
import type { Account } from '../../sync/Account';

const shirt = buildItem({ name: 'Shirt' });
const jeans = buildItem({ name: 'Jeans', category: 'bottom' });
const items = [shirt, jeans];
const outfit = buildOutfit({ pieces: buildPieces([shirt.id]) });

const renderSavedOutfit = () =>
  renderEditor({ outfitId: outfit.id }, { data: { items, outfits: [outfit] } });
const readDrafts = (account: Account) => readLocalValue(account.database.reader, OUTFIT_DRAFTS);

async function enterContext(valuesByLabel: Record<string, string>) {
  await pressButton(/^Outfit details/);
  for (const [label, value] of Object.entries(valuesByLabel)) {
    await act(async () => fireEvent.changeText(screen.getByLabelText(label), value));
  }
  // The first Close button is the editor's, and the second is the sheet's.
  fireEvent.press(screen.getAllByRole('button', { name: 'Close' })[1]);
}

describe('saving', () => {
  it('creates an outfit offline, named after its pieces', async () => {
    const { account } = await renderEditor(
      { itemIds: [jeans.id, shirt.id], source: 'suggested' },
      { data: { items } },
    );

    await saveOutfit();

    expect(await listOutboxMutations(account)).toMatchObject([
      { type: 'outfit.create', args: { name: 'Shirt + Jeans', source: 'suggested' } },
    ]);
  });

  it('refuses an empty canvas', async () => {
    await renderEditor(undefined, { data: { items } });

    await pressButton('Save');

    expect(
      await screen.findByText('Add at least one piece to save this outfit.'),
    ).toBeOnTheScreen();
  });

  it('sends only the canvas after a drag', async () => {
    const { account } = await renderSavedOutfit();
    await dragOnCanvas([150, 200], [210, 100]);

    await saveOutfit();

    expect(await listOutboxMutations(account)).toMatchObject([
      {
        type: 'outfit.saveCanvas',
        args: { baseCanvasRevision: outfit.canvasRevision, pieces: [{ x: 0.7, y: 0.25 }] },
      },
    ]);
  });

  it('saves a gradient background', async () => {
    const { account } = await renderSavedOutfit();
    await pressButton('Background');
    fireEvent.press(screen.getByRole('radio', { name: 'Sunrise' }));
    await pressButton('Done');

    await saveOutfit();

    expect(await listOutboxMutations(account)).toMatchObject([
      { args: { background: { type: 'gradient' } } },
    ]);
  });

  it('saves a photo background', async () => {
    const { account } = await renderSavedOutfit();
    await pressButton('Background');
    await pressButton('Use a photo');
    await waitFor(() => expect(screen.getByRole('button', { name: 'Undo' })).toBeEnabled());

    await saveOutfit();

    expect(await listOutboxMutations(account)).toMatchObject([
      { args: { background: { type: 'image' } } },
    ]);
  });

  it('saves the result of Model Preview', async () => {
    const modelPreview = { modelPreviewKey: createMediaKey(), modelPreviewItemIds: [shirt.id] };
    const { account, navigation } = await renderSavedOutfit();
    await act(async () => navigation.setParams({ modelPreview }));

    await saveOutfit();

    expect(await listOutboxMutations(account)).toMatchObject([
      { type: 'outfit.update', args: modelPreview },
    ]);
  });

  it('saves as a new outfit when the original was deleted during the edit', async () => {
    const { account } = await renderSavedOutfit();
    await act(() => account.mutate({ type: 'outfit.delete', rowId: outfit.id, args: {} }));

    await saveOutfit();

    const [, creation] = await listOutboxMutations(account);
    expect(creation).toMatchObject({
      type: 'outfit.create',
      rowId: expect.not.stringMatching(outfit.id),
    });
  });

  it('omits the piece of an item that was deleted during the edit', async () => {
    const { account } = await renderEditor({ itemIds: [shirt.id, jeans.id] }, { data: { items } });
    await act(() => account.mutate({ type: 'item.delete', rowId: jeans.id, args: {} }));
    await waitFor(() =>
      expect(screen.queryByRole('button', { name: 'Jeans on canvas' })).not.toBeOnTheScreen(),
    );

    await saveOutfit();

    const [, creation] = await listOutboxMutations(account);
    expect(creation.args).toMatchObject({ pieces: [{ itemId: shirt.id }] });
  });

  it('keeps the editor open and reports a failed write', async () => {
    const { account } = await renderEditor({ itemIds: [shirt.id] }, { data: { items } });
    await account.database.write((transaction) =>
      transaction.run(
        sql`create trigger full_disk before insert on outbox begin select raise(abort, 'database or disk is full'); end`,
      ),
    );

    await pressButton('Save');

    expect(await screen.findByText(/out of storage/)).toBeOnTheScreen();
    expect(await findPiece('Shirt')).toBeOnTheScreen();
  });

  it('opens the Paywall when the free outfits are used up', async () => {
    const data = {
      items,
      outfits: [outfit],
      entitlement: buildEntitlement({ freeOutfitLimit: 1 }),
    };
    const { navigation } = await renderEditor({ itemIds: [shirt.id] }, { data });

    await pressButton('Save');

    await waitForRoute(navigation, 'Paywall', { reason: 'outfitLimit' });
  });
});

describe('context', () => {
  it('sends only the changed fields', async () => {
    const { account } = await renderSavedOutfit();
    await enterContext({ Name: 'Friday' });

    await saveOutfit();

    expect((await listOutboxMutations(account)).map((mutation) => mutation.args)).toEqual([
      { name: 'Friday' },
    ]);
  });

  it('stores °F input as whole °C', async () => {
    const { account } = await renderEditor(
      { outfitId: outfit.id },
      { data: { items, outfits: [outfit], profile: { tempUnit: 'F' } } },
    );
    await enterContext({ 'Lowest temperature': '32', 'Highest temperature': '64' });

    await saveOutfit();

    expect(await listOutboxMutations(account)).toMatchObject([
      { args: { tempMinC: 0, tempMaxC: 18 } },
    ]);
  });

  it('blocks saving while the lowest temperature is above the highest', async () => {
    const { account } = await renderSavedOutfit();
    await enterContext({ 'Lowest temperature': '20', 'Highest temperature': '10' });

    await pressButton('Save');

    expect(
      await screen.findByText("The lowest temperature can't be above the highest."),
    ).toBeOnTheScreen();
    expect(await listOutboxMutations(account)).toEqual([]);
  });
});

describe('draft', () => {
  it('is stored after an edit', async () => {
    const { account } = await renderSavedOutfit();

    await dragOnCanvas([150, 200], [210, 100]);

    expect(await readDrafts(account)).toMatchObject([
      { outfitId: outfit.id, canvas: { pieces: [{ x: 0.7 }] } },
    ]);
  });

  it('is deleted after saving', async () => {
    const { account } = await renderEditor({ itemIds: [shirt.id] }, { data: { items } });

    await saveOutfit();

    expect(await readDrafts(account)).toEqual([]);
  });

  it('is deleted when the user discards the changes', async () => {
    const { account } = await renderEditor({ itemIds: [shirt.id] }, { data: { items } });

    await pressButton('Close');

    await waitFor(async () => expect(await readDrafts(account)).toEqual([]));
  });

  it('stays open when the user keeps editing', async () => {
    const services = createTestServices();
    services.dialogs.shouldConfirm = false;
    await renderEditor({ itemIds: [shirt.id] }, { services, data: { items } });

    await pressButton('Close');

    expect(services.dialogs.confirmations).toHaveLength(1);
    expect(await findPiece('Shirt')).toBeOnTheScreen();
  });
});
