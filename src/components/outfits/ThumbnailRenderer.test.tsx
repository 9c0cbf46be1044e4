import { act, screen, waitFor } from '@testing-library/react-native';

import { createTestServices } from '../../../test/createTestServices';
import { buildItem, buildOutfit, buildPieces, createMediaKey } from '../../../test/factories';
import {
  createMediaFetch,
  findCapturedPhotos,
  waitForNextFrames,
} from '../../../test/outfitPhotos';
import { renderComponent } from '../../../test/renderComponent';
import { clearLastSyncTime, listOutboxMutations, seedAccount } from '../../../test/testAccount';
import { waitForMutations } from '../../../test/waitForState';
import { computeThumbnailSignature } from '../../domain/canvas/thumbnailSignature';
import type { Item, Outfit } from '../../domain/entities';
import { ThumbnailRenderer } from './ThumbnailRenderer';

const items = [buildItem(), buildItem(), buildItem()];
const cutoutKey = createMediaKey();
const outfit = buildOutfit({ pieces: buildPieces(items.map((item) => item.id)) });
const signature = computeThumbnailSignature(
  outfit.canvasRevision,
  items.map((item) => ({ photoKey: item.originalPhotoKey })),
);
const renderedOutfit = { ...outfit, thumbnailKey: createMediaKey(), thumbnailSignature: signature };

async function renderThumbnails(outfits: Outfit[]) {
  const services = createTestServices({
    fetch: createMediaFetch([cutoutKey, ...items.map((item) => item.originalPhotoKey)]),
  });
  const { account } = await renderComponent(<ThumbnailRenderer />, {
    services,
    data: { items, outfits },
  });
  const receiveChanges = (data: { items?: Item[]; outfits?: Outfit[] }) =>
    act(() => seedAccount(account, data));
  return { account, services, receiveChanges };
}

async function displayPhotos(count: number) {
  for (const display of await findCapturedPhotos(count)) await display();
}

async function expectNoCapture() {
  await waitForNextFrames();
  await waitFor(() =>
    expect(
      screen.queryByTestId('outfit-capture', { includeHiddenElements: true }),
    ).not.toBeOnTheScreen(),
  );
}

it('stores the thumbnail with the signature of the canvas', async () => {
  const { account } = await renderThumbnails([outfit]);

  await displayPhotos(3);

  await waitForMutations(account, [
    { type: 'outfit.setThumbnail', args: { thumbnailSignature: signature } },
  ]);
});

it('captures only after the last photo is displayed', async () => {
  const { services } = await renderThumbnails([outfit]);
  const [displayFirst, displaySecond, displayLate] = await findCapturedPhotos(3);

  await displayFirst();
  await displaySecond();
  expect(services.viewCapture.capture).not.toHaveBeenCalled();

  await displayLate();
  await waitFor(() => expect(services.viewCapture.capture).toHaveBeenCalledTimes(1));
});

it('skips an outfit whose thumbnail is current', async () => {
  const olderOutfit = buildOutfit({
    pieces: buildPieces([items[0].id]),
    createdAt: '2020-01-01T00:00:00.000Z',
  });
  const { account } = await renderThumbnails([renderedOutfit, olderOutfit]);

  await displayPhotos(1);

  await waitForMutations(account, [{ type: 'outfit.setThumbnail', rowId: olderOutfit.id }]);
});

it('renders again after the photo of a piece changes', async () => {
  const { receiveChanges } = await renderThumbnails([renderedOutfit]);

  await receiveChanges({ items: [{ ...items[0], processedPhotoKey: cutoutKey }] });

  expect(await findCapturedPhotos(3)).toHaveLength(3);
});

it('renders again without the piece of a deleted item', async () => {
  const { account } = await renderThumbnails([renderedOutfit]);

  await act(() => account.mutate({ type: 'item.delete', rowId: items[0].id, args: {} }));

  expect(await findCapturedPhotos(2)).toHaveLength(2);
});

it('does not overwrite the thumbnail of another device a second time', async () => {
  const { account, receiveChanges } = await renderThumbnails([outfit]);
  await displayPhotos(3);
  await waitFor(async () => expect(await listOutboxMutations(account)).toHaveLength(1));

  await receiveChanges({ outfits: [{ ...renderedOutfit, thumbnailSignature: 'other-device' }] });

  await expectNoCapture();
});

it('does not render before the first sync has ended', async () => {
  const { account } = await renderThumbnails([outfit]);
  await findCapturedPhotos(3);

  await act(() => clearLastSyncTime(account));

  await expectNoCapture();
});
