import { createCanvasItem } from '../../test/createCanvasItem';
import { buildOutfit, buildPieces } from '../../test/factories';
import { getNaturalTransform } from './canvas/naturalPlacement';
import {
  createArrangedDraft,
  createDraftFromOutfit,
  createSaveMutations,
  hasUnsavedChanges,
} from './outfitDraft';

const METADATA = { canvasRevision: 'next-revision', createdAt: '2027-01-02T00:00:00.000Z' };
const outfit = buildOutfit({ pieces: buildPieces(['shirt', 'jeans']) });
const draft = createDraftFromOutfit(outfit);

describe('createArrangedDraft', () => {
  it('places a single item at the position and scale of its category', () => {
    const top = createCanvasItem('top');

    const { pieces } = createArrangedDraft('id', [top], {}).canvas;

    expect(pieces).toMatchObject([getNaturalTransform(top, [])]);
  });
});

describe('hasUnsavedChanges', () => {
  it('is false for an empty new draft', () => {
    expect(hasUnsavedChanges(createArrangedDraft('id', [], {}))).toBe(false);
  });

  it('is false when the layers are only renumbered', () => {
    const pieces = outfit.pieces.map((piece) => ({ ...piece, z: piece.z + 5 }));

    expect(hasUnsavedChanges({ ...draft, canvas: { ...draft.canvas, pieces } })).toBe(false);
  });

  it('is true when the layer order changes', () => {
    expect(
      hasUnsavedChanges({
        ...draft,
        canvas: { ...draft.canvas, pieces: buildPieces(['jeans', 'shirt']) },
      }),
    ).toBe(true);
  });
});

describe('createSaveMutations', () => {
  it('returns no mutation for an unchanged outfit', () => {
    expect(createSaveMutations(draft, [], METADATA)).toEqual([]);
  });

  it('saves an unchanged canvas that has a missing piece', () => {
    const incompleteDraft = createDraftFromOutfit({ ...outfit, missingPieceCount: 1 });

    expect(createSaveMutations(incompleteDraft, [], METADATA)).toMatchObject([
      { type: 'outfit.saveCanvas' },
    ]);
  });
});
