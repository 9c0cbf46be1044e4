import { useMemo, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useServices } from '../contexts/ServicesContext';
import { useShowToast } from '../contexts/ToastContext';
import { arrangePieces } from '../domain/canvas/arrange';
import {
  applyTransformChange,
  type CanvasItem,
  type PieceTransform,
  type Point,
} from '../domain/canvas/geometry';
import { TRANSFORM_STEPS, type PieceCommand } from '../domain/canvas/pieceCommands';
import {
  addPiece,
  hasPiece,
  isCanvasFull,
  PIECE_LIMIT_MESSAGE,
  removePiece,
  shiftLayer,
  swapPiece,
  transformPiece,
} from '../domain/canvas/pieces';
import type { CanvasPiece } from '../domain/entities';
import type { DraftState } from './useDraftState';

export interface Layer {
  piece: CanvasPiece;
  item: CanvasItem;
}

export interface PieceEditing {
  /** From back to front. */
  layers: Layer[];
  selectedLayer: Layer | undefined;
  select: (itemId: string | null) => void;
  /** Selects an item that is already on the canvas instead of adding it again. */
  add: (item: CanvasItem, center?: Point) => void;
  setTransform: (itemId: string, transform: PieceTransform) => void;
  runCommand: (itemId: string, command: PieceCommand) => void;
  swapSelected: (newItem: CanvasItem) => void;
  arrange: () => void;
}

export function usePieceEditing(
  { draft, items, editPieces }: DraftState,
  onRequestSwap: () => void,
): PieceEditing {
  const { haptics } = useServices();
  const showToast = useShowToast();
  const [selectedItemId, setSelectedItemId] = useState<string | null>(null);
  const { pieces } = draft.canvas;
  const layers = useMemo(
    () => pieces.map((piece, index) => ({ piece, item: items[index] })),
    [pieces, items],
  );
  const selectedLayer = layers.find(({ item }) => item.id === selectedItemId);

  function select(itemId: string | null): void {
    if (itemId) haptics.play('selection');
    setSelectedItemId(itemId);
  }

  function add(item: CanvasItem, center?: Point): void {
    if (hasPiece(pieces, item.id)) return select(item.id);
    if (isCanvasFull(pieces)) return showToast({ message: PIECE_LIMIT_MESSAGE });
    editPieces((current) => addPiece(current, item, center), item);
    setSelectedItemId(item.id);
    haptics.play('impact');
    AccessibilityInfo.announceForAccessibility(`Added ${item.name}`);
  }

  function setTransform(itemId: string, transform: PieceTransform): void {
    editPieces((current) => transformPiece(current, itemId, () => transform));
    setSelectedItemId(itemId);
  }

  function runCommand(itemId: string, command: PieceCommand): void {
    setSelectedItemId(command === 'remove' ? null : itemId);
    switch (command) {
      case 'swap':
        return onRequestSwap();
      case 'remove':
        return editPieces((current) => removePiece(current, itemId));
      case 'bringForward':
        return editPieces((current) => shiftLayer(current, itemId, 1));
      case 'sendBackward':
        return editPieces((current) => shiftLayer(current, itemId, -1));
      default:
        return editPieces((current) =>
          transformPiece(current, itemId, (piece) =>
            applyTransformChange(piece, TRANSFORM_STEPS[command]),
          ),
        );
    }
  }

  function swapSelected(newItem: CanvasItem): void {
    if (!selectedLayer) return;
    editPieces((current) => swapPiece(current, selectedLayer.item, newItem), newItem);
    setSelectedItemId(newItem.id);
  }

  function arrange(): void {
    editPieces(() => arrangePieces(items));
    setSelectedItemId(null);
    haptics.play('impact');
  }

  return { layers, selectedLayer, select, add, setTransform, runCommand, swapSelected, arrange };
}
