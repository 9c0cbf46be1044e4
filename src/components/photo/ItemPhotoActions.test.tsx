import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { pressButton } from '../../../test/controls';
import {
  buildEntitlement,
  buildItem,
  buildSubscription,
  createMediaKey,
} from '../../../test/factories';
import { renderScreen } from '../../../test/renderScreen';
import { listOutboxMutations } from '../../../test/testAccount';
import { waitForMutations, waitForRoute } from '../../../test/waitForState';
import { insertAiJob, listAiJobsOfItem } from '../../db/aiJobRepository';
import type { Entitlement, Item } from '../../domain/entities';

const CUTOUT = {
  maskKey: createMediaKey(),
  processedPhotoKey: createMediaKey(),
  processedAspectRatio: 1,
  isBackgroundRemoved: true,
};

async function openItem(
  overrides: Partial<Item> = {},
  entitlement: Entitlement = buildSubscription(),
) {
  const item = buildItem(overrides);
  const rendered = await renderScreen('Item', {
    params: { itemId: item.id },
    data: { items: [item], entitlement },
  });
  const listJobKinds = async () =>
    (await listAiJobsOfItem(rendered.account.database.reader, item.id)).map(
      (job) => job.request.kind,
    );
  return { ...rendered, item, listJobKinds };
}

describe('ItemPhotoActions', () => {
  it.each([
    ['Remove background', 'removeBg'],
    ['Enhance', 'enhance'],
  ])('requests a job for "%s"', async (label, kind) => {
    const { listJobKinds } = await openItem();

    await pressButton(label);

    await waitFor(async () => expect(await listJobKinds()).toEqual([kind]));
  });

  it('disables an action while its job is unfinished', async () => {
    await openItem();

    await pressButton('Enhance');

    await waitFor(() => expect(screen.getByRole('button', { name: 'Enhance' })).toBeDisabled());
  });

  it('opens the Paywall from a locked action', async () => {
    const { navigation } = await openItem({}, buildEntitlement());

    await pressButton('Enhance, needs Pleat Plus');

    await waitForRoute(navigation, 'Paywall', { reason: 'enhance' });
  });

  it('turns a stored mask on again without a job', async () => {
    const { account } = await openItem({ maskKey: CUTOUT.maskKey });

    await pressButton('Remove background');

    await waitForMutations(account, [
      { type: 'item.setPhotoOptions', args: { isBackgroundRemoved: true } },
    ]);
  });

  it('reverts to the original from the before and after view', async () => {
    const { account } = await openItem({ ...CUTOUT, isEnhanced: true, hasEnhancement: true });

    await pressButton('Before and after');
    await pressButton('Use original');

    await waitForMutations(account, [
      { type: 'item.setPhotoOptions', args: { isBackgroundRemoved: false, isEnhanced: false } },
    ]);
  });

  it('turns the enhancement off alone', async () => {
    const { account } = await openItem({ ...CUTOUT, isEnhanced: true, hasEnhancement: true });

    await pressButton('Before and after');
    fireEvent(await screen.findByRole('switch', { name: 'Enhance' }), 'valueChange', false);

    await waitFor(async () =>
      expect((await listOutboxMutations(account)).map(({ args }) => args)).toEqual([
        { isEnhanced: false },
      ]),
    );
  });

  it('invites a check of a low-confidence cutout', async () => {
    const { navigation } = await openItem({ ...CUTOUT, needsCutoutCheck: true });

    await pressButton('Check');

    await waitForRoute(navigation, 'CutoutRepair');
  });

  it('explains a job that found no garment', async () => {
    const { account, item } = await openItem();

    await account.database.write((transaction) =>
      insertAiJob(transaction, {
        id: account.createId(),
        itemId: item.id,
        request: { kind: 'removeBg', itemId: item.id },
        state: 'failed',
        error: 'no_garment_found',
        createdAt: item.createdAt,
      }),
    );

    expect(await screen.findByText(/couldn't find a garment/)).toBeOnTheScreen();
  });
});
