import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { pressButton, pressByRole } from '../../../test/controls';
import { createTestServices } from '../../../test/createTestServices';
import { buildItem, createMediaKey } from '../../../test/factories';
import { FakeApi } from '../../../test/fakes/FakeApi';
import { renderScreen } from '../../../test/renderScreen';
import { listOutboxMutations } from '../../../test/testAccount';
import { waitForMutations } from '../../../test/waitForState';
import type { Item } from '../../domain/entities';

const STAGE = { width: 280, height: 400 };

async function renderRepair(overrides: Partial<Item> = {}, { isOnline = true } = {}) {
  const item = buildItem({
    maskKey: createMediaKey(),
    isBackgroundRemoved: true,
    originalAspectRatio: STAGE.width / STAGE.height,
    ...overrides,
  });
  const api = new FakeApi();
  for (const key of isOnline ? [item.originalPhotoKey, item.maskKey] : []) {
    api.handle(`GET /media/${key}`, () => new Response('image'));
  }
  const services = createTestServices({ fetch: api.fetch });
  const rendered = await renderScreen('CutoutRepair', {
    params: { itemId: item.id },
    data: { items: [item] },
    services,
  });
  return { ...rendered, item, services };
}

async function openRepair(overrides?: Partial<Item>) {
  const rendered = await renderRepair(overrides);
  fireEvent(await screen.findByTestId('repair-stage'), 'layout', {
    nativeEvent: { layout: STAGE },
  });
  await screen.findByLabelText(/^Cutout\./);

  async function save() {
    fireEvent.press(screen.getByRole('button', { name: /^(Save|Done)$/ }));
    await waitFor(() =>
      expect(rendered.navigation.getCurrentRoute()?.name).not.toBe('CutoutRepair'),
    );
    return listOutboxMutations(rendered.account);
  }
  return { ...rendered, save };
}

async function paintDot(x: number, y: number) {
  // The gesture detector receives the callbacks of the latest render asynchronously.
  await act(() => new Promise((resolve) => setTimeout(resolve)));
  await act(async () =>
    fireGestureHandler(getByGestureTestId('repair-pan'), [
      { state: State.BEGAN, x, y },
      { state: State.FAILED, x, y },
    ]),
  );
}

describe('CutoutRepairScreen', () => {
  it('saves a stroke in fractions of the original photo', async () => {
    const { save, item } = await openRepair();

    await paintDot(70, 300);

    const [mutation] = await save();
    expect(mutation).toMatchObject({
      type: 'item.repairCutout',
      args: { originalPhotoKey: item.originalPhotoKey, strokes: [{ mode: 'erase', radius: 0.05 }] },
    });
    expect(mutation).toHaveProperty('args.strokes.0.points.0', { x: 0.25, y: 0.75 });
  });

  it('paints with the chosen mode and size', async () => {
    const { save } = await openRepair();

    await pressByRole('radio', 'Restore');
    await pressByRole('radio', 'Large brush');
    await paintDot(70, 300);

    expect(await save()).toMatchObject([{ args: { strokes: [{ mode: 'restore', radius: 0.1 }] } }]);
  });

  it('paints a finer stroke after zooming in', async () => {
    const { save } = await openRepair();

    await pressButton('Zoom in');
    await paintDot(70, 300);

    expect(await save()).toMatchObject([{ args: { strokes: [{ radius: 0.025 }] } }]);
  });

  it('saves nothing after the only stroke is undone', async () => {
    const { save } = await openRepair();

    await paintDot(70, 300);
    await pressButton('Undo');

    expect(await save()).toEqual([]);
  });

  it('paints with buttons alone', async () => {
    const { save } = await openRepair();

    await pressButton('Show brush buttons');
    await pressButton('Move brush right');
    await pressButton(/^Erase here/);

    expect(await save()).toMatchObject([
      { args: { strokes: [{ points: [{ x: 0.55, y: 0.5 }] }] } },
    ]);
  });

  it('shows saved strokes that have not been sent', async () => {
    const { account, item } = await openRepair();
    const strokes = [{ mode: 'restore' as const, radius: 0.1, points: [{ x: 0.5, y: 0.5 }] }];

    await account.mutate({
      type: 'item.repairCutout',
      rowId: item.id,
      args: { originalPhotoKey: item.originalPhotoKey, strokes },
    });

    expect(await screen.findByTestId('restore-stroke')).toBeOnTheScreen();
  });

  it('accepts a low-confidence cutout without strokes', async () => {
    const { save } = await openRepair({ needsCutoutCheck: true });

    expect(await save()).toMatchObject([{ type: 'item.repairCutout', args: { strokes: [] } }]);
  });

  it('returns to the original photo', async () => {
    const { account } = await openRepair();

    await pressButton('Use original');

    await waitForMutations(account, [
      { type: 'item.setPhotoOptions', args: { isBackgroundRemoved: false } },
    ]);
  });

  it('explains a photo that cannot be downloaded', async () => {
    await renderRepair({}, { isOnline: false });

    expect(await screen.findByText("The photo isn't on this device yet")).toBeOnTheScreen();
  });

  it('explains an item without a cutout', async () => {
    await renderRepair({ maskKey: null });

    expect(await screen.findByText("There's no cutout to fix")).toBeOnTheScreen();
  });
});
