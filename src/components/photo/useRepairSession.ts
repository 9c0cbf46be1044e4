import { useState } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';

import { fitInside, type Point, type Size } from '../../domain/canvas/geometry';
import { createHistory, pushState, redoStep, undoStep } from '../../domain/canvas/undoHistory';
import { clampToPhoto, normalizeStroke } from '../../domain/cutoutRepair';
import type { BrushStroke } from '../../domain/entities';
import {
  centerViewport,
  FITTED_VIEWPORT,
  STAGE_CENTER,
  zoomViewport,
  type StageLayout,
  type Viewport,
} from '../../domain/viewport';

/** Radii in screen points, so that zooming in gives a finer brush. */
export const BRUSH_SIZES = [
  { label: 'Small brush', radius: 6 },
  { label: 'Medium brush', radius: 14 },
  { label: 'Large brush', radius: 28 },
] as const;

export interface Brush {
  mode: BrushStroke['mode'];
  radius: number;
}

export interface RepairSession {
  /** Null until the stage has been measured. */
  layout: StageLayout | null;
  viewport: SharedValue<Viewport>;
  brush: Brush;
  strokes: BrushStroke[];
  /** The photo point that the buttons paint at, or null while they are hidden. */
  cursor: Point | null;
  canUndo: boolean;
  canRedo: boolean;
  setStageSize(size: Size): void;
  setBrush(brush: Brush): void;
  paint(points: Point[]): void;
  undo(): void;
  redo(): void;
  zoomBy(factor: number): void;
  toggleCursor(): void;
  /** Moves by one brush radius for each unit of `direction`. */
  moveCursor(direction: Point): void;
}

const PHOTO_CENTER = { x: 0.5, y: 0.5 };

export function useRepairSession(aspectRatio: number): RepairSession {
  const [stage, setStage] = useState<Size | null>(null);
  const [brush, setBrush] = useState<Brush>({ mode: 'erase', radius: BRUSH_SIZES[1].radius });
  const [history, setHistory] = useState(() => createHistory<BrushStroke[]>([]));
  const [cursor, setCursor] = useState<Point | null>(null);
  const viewport = useSharedValue(FITTED_VIEWPORT);
  const layout = stage && { stage, photo: fitInside(aspectRatio, stage) };

  function paint(points: Point[]): void {
    if (!layout) return;
    const radius = brush.radius / (layout.photo.width * viewport.get().zoom);
    const stroke = normalizeStroke({ mode: brush.mode, radius, points });
    if (stroke) setHistory((current) => pushState(current, [...current.present, stroke]));
  }

  function zoomBy(factor: number): void {
    if (!layout) return;
    const zoomed = zoomViewport(viewport.get(), factor, STAGE_CENTER, layout);
    viewport.set(cursor ? centerViewport(zoomed.zoom, cursor, layout) : zoomed);
  }

  function moveCursor(direction: Point): void {
    if (!layout || !cursor) return;
    const { zoom } = viewport.get();
    const moved = clampToPhoto({
      x: cursor.x + (direction.x * brush.radius) / (layout.photo.width * zoom),
      y: cursor.y + (direction.y * brush.radius) / (layout.photo.height * zoom),
    });
    setCursor(moved);
    viewport.set(centerViewport(zoom, moved, layout));
  }

  return {
    layout,
    viewport,
    brush,
    cursor,
    strokes: history.present,
    canUndo: history.past.length > 0,
    canRedo: history.future.length > 0,
    setStageSize(size) {
      setStage(size);
      viewport.set(FITTED_VIEWPORT);
    },
    setBrush,
    paint,
    undo: () => setHistory(undoStep),
    redo: () => setHistory(redoStep),
    zoomBy,
    toggleCursor: () => setCursor(cursor ? null : PHOTO_CENTER),
    moveCursor,
  };
}
