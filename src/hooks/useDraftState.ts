import { useCallback, useMemo, useState } from 'react';

import type { CanvasItem } from '../domain/canvas/geometry';
import { sortByLayer } from '../domain/canvas/pieces';
import { createHistory, pushState, redoStep, undoStep } from '../domain/canvas/undoHistory';
import type { Background, CanvasPiece } from '../domain/entities';
import type { OutfitDetails, OutfitDraft } from '../domain/outfitDraft';
import { useDraftItems } from './useDraftItems';

export interface DraftState {
  draft: OutfitDraft;
  /** The item of each piece of the draft, from back to front. */
  items: CanvasItem[];
  canUndo: boolean;
  canRedo: boolean;
  undo: () => void;
  redo: () => void;
  /** `addedItem` is the item of a piece that `edit` adds. */
  editPieces: (edit: (pieces: CanvasPiece[]) => CanvasPiece[], addedItem?: CanvasItem) => void;
  setBackground: (background: Background) => void;
  editDetails: (changes: Partial<OutfitDetails>) => void;
}

/** The draft being edited. Undo covers the canvas. A piece whose item is deleted is left out. */
export function useDraftState(initialDraft: OutfitDraft, initialItems: CanvasItem[]): DraftState {
  const { itemsById, trackItem } = useDraftItems(initialItems);
  const [history, setHistory] = useState(() => createHistory(initialDraft.canvas));
  const [details, setDetails] = useState(initialDraft.details);

  const draft = useMemo(() => {
    const pieces = sortByLayer(history.present.pieces).filter((piece) =>
      itemsById.has(piece.itemId),
    );
    return { ...initialDraft, details, canvas: { ...history.present, pieces } };
  }, [initialDraft, details, history.present, itemsById]);

  const items = useMemo(
    () => draft.canvas.pieces.flatMap((piece) => itemsById.get(piece.itemId) ?? []),
    [draft, itemsById],
  );

  const editDetails = useCallback(
    (changes: Partial<OutfitDetails>) => setDetails((current) => ({ ...current, ...changes })),
    [],
  );

  function editPieces(
    edit: (pieces: CanvasPiece[]) => CanvasPiece[],
    addedItem?: CanvasItem,
  ): void {
    const deletedItemIds = history.present.pieces
      .map((piece) => piece.itemId)
      .filter((itemId) => !itemsById.has(itemId));
    if (addedItem) trackItem(addedItem);
    setHistory((current) => {
      const existingPieces = current.present.pieces.filter(
        (piece) => !deletedItemIds.includes(piece.itemId),
      );
      const pieces = edit(existingPieces);
      return pieces === existingPieces
        ? current
        : pushState(current, { ...current.present, pieces });
    });
  }

  return {
    draft,
    items,
    canUndo: history.past.length > 0,
    canRedo: history.future.length > 0,
    undo: () => setHistory(undoStep),
    redo: () => setHistory(redoStep),
    editPieces,
    setBackground: (background) =>
      setHistory((current) => pushState(current, { ...current.present, background })),
    editDetails,
  };
}
