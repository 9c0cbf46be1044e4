import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { pressButton } from '../../../test/controls';
import { createPiece } from '../../../test/createCanvasItem';
import { buildItem, buildOutfit, buildPieces } from '../../../test/factories';
import {
  dragOnCanvas,
  findPiece,
  fireCanvasGesture,
  renderEditor,
  tapCanvas,
} from '../../../test/renderEditor';

const shirt = buildItem({ name: 'Shirt', originalAspectRatio: 1 });
const sweater = buildItem({ name: 'Sweater', originalAspectRatio: 1 });
const boots = buildItem({ name: 'Boots', category: 'shoes', originalAspectRatio: 1 });
const items = [shirt, sweater, boots];
const outfit = buildOutfit({
  pieces: [createPiece(shirt.id), createPiece(boots.id, { x: 0.2, y: 0.9, scale: 0.2, z: 1 })],
});

const renderSavedOutfit = () =>
  renderEditor({ outfitId: outfit.id }, { data: { items, outfits: [outfit] } });
const findTile = (name: string) => screen.findByRole('checkbox', { name });

function expectTiles(expectedNames: string[]) {
  return waitFor(() =>
    expect(screen.getAllByRole('checkbox').map((tile) => tile.props.accessibilityLabel)).toEqual(
      expectedNames,
    ),
  );
}

async function expectPiece(itemName: string, description: string) {
  expect(await findPiece(itemName)).toHaveAccessibilityValue({ text: new RegExp(description) });
}

describe('tray', () => {
  it('adds a pressed item to the canvas', async () => {
    await renderEditor(undefined, { data: { items } });

    fireEvent.press(await findTile('Shirt'));

    expect(await findPiece('Shirt')).toBeSelected();
  });

  it('selects an item that is already on the canvas instead of adding it again', async () => {
    await renderSavedOutfit();

    fireEvent.press(await findTile('Shirt'));

    expect(screen.getAllByRole('button', { name: 'Shirt on canvas', selected: true })).toHaveLength(
      1,
    );
    expect(screen.getByRole('button', { name: 'Undo' })).toBeDisabled();
  });

  it('refuses the 21st piece with a message', async () => {
    const placedItems = Array.from({ length: 20 }, () =>
      buildItem({ createdAt: '2020-01-01T00:00:00.000Z' }),
    );
    const fullOutfit = buildOutfit({ pieces: buildPieces(placedItems.map((item) => item.id)) });
    await renderEditor(
      { outfitId: fullOutfit.id },
      { data: { items: [boots, ...placedItems], outfits: [fullOutfit] } },
    );

    fireEvent.press(await findTile('Boots'));

    expect(await screen.findByText('An outfit can have up to 20 pieces.')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Boots on canvas' })).toBeNull();
  });

  it('filters by category', async () => {
    await renderEditor(undefined, { data: { items } });

    fireEvent.press(screen.getByRole('radio', { name: 'Shoes' }));

    await expectTiles(['Boots']);
  });

  it('filters by search text', async () => {
    await renderEditor(undefined, { data: { items } });

    await pressButton('Search your closet');
    fireEvent.changeText(screen.getByRole('searchbox'), 'SWEA');

    await expectTiles(['Sweater']);
  });
});

describe('gestures', () => {
  it('moves the piece under the finger', async () => {
    await renderSavedOutfit();

    await dragOnCanvas([150, 200], [210, 100]);

    await expectPiece('Shirt', '70% across, 25% down');
  });

  it('keeps a piece that is dragged past the edge on the canvas', async () => {
    await renderSavedOutfit();

    await dragOnCanvas([150, 200], [900, -500]);

    await expectPiece('Shirt', '97% across, 3% down');
  });

  it('scales the selected piece with a pinch anywhere on the canvas', async () => {
    await renderSavedOutfit();
    await tapCanvas(60, 360);

    await fireCanvasGesture('pinch', [{ scale: 1 }, { scale: 1 }, { scale: 2.5 }]);

    await expectPiece('Boots', 'size 50%');
  });

  it('rotates the selected piece with two fingers', async () => {
    await renderSavedOutfit();
    await tapCanvas(150, 200);

    await fireCanvasGesture('rotation', [
      { rotation: 0 },
      { rotation: 0 },
      { rotation: Math.PI / 2 },
    ]);

    await expectPiece('Shirt', 'turned 90 degrees');
  });

  it('scales the selected piece when its corner handle is dragged', async () => {
    await renderSavedOutfit();
    await tapCanvas(150, 200);

    await dragOnCanvas([225, 275], [262.5, 312.5]);

    await expectPiece('Shirt', '50% across, 50% down, size 150%');
  });

  it('clears the selection when the background is tapped', async () => {
    await renderSavedOutfit();
    await tapCanvas(150, 200);

    await tapCanvas(290, 10);

    expect(await findPiece('Shirt')).not.toBeSelected();
  });
});

describe('commands', () => {
  it('brings the selected piece forward', async () => {
    await renderSavedOutfit();
    await tapCanvas(150, 200);

    await pressButton('Bring forward');

    await expectPiece('Shirt', 'layer 2 of 2');
  });

  it('removes the selected piece', async () => {
    await renderSavedOutfit();
    await tapCanvas(150, 200);

    await pressButton('Remove from outfit');

    expect(screen.queryByRole('button', { name: 'Shirt on canvas' })).toBeNull();
  });

  it('swaps the selected piece for another item of its category', async () => {
    await renderSavedOutfit();
    await tapCanvas(150, 200);

    await pressButton('Swap for another item');
    await pressButton('Sweater');

    await expectPiece('Sweater', '50% across, 50% down');
  });

  it('resizes the selected piece with the step buttons', async () => {
    await renderSavedOutfit();
    await tapCanvas(150, 200);

    await pressButton('Move, resize or rotate in steps');
    await pressButton('Make larger');

    await expectPiece('Shirt', 'size 110%');
  });

  it('moves a piece with an accessibility action', async () => {
    await renderSavedOutfit();

    fireEvent(await findPiece('Shirt'), 'accessibilityAction', {
      nativeEvent: { actionName: 'moveLeft' },
    });

    await expectPiece('Shirt', '45% across');
  });

  it('arranges the pieces', async () => {
    await renderSavedOutfit();

    await pressButton('Arrange');

    await expectPiece('Boots', '^[6-9]\\d% across');
  });

  it('undoes a whole drag in one step', async () => {
    await renderSavedOutfit();
    await dragOnCanvas([150, 200], [210, 100]);

    await pressButton('Undo');

    await expectPiece('Shirt', '50% across, 50% down');
  });

  it('redoes an undone edit', async () => {
    await renderSavedOutfit();
    await dragOnCanvas([150, 200], [210, 100]);
    await pressButton('Undo');

    await pressButton('Redo');

    await expectPiece('Shirt', '70% across, 25% down');
  });
});
