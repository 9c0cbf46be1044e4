import { useEffect } from 'react';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import {
  applyTransformChange,
  getPieceCenter,
  snapUpright,
  type PieceTransform,
  type Point,
  type TransformChange,
} from '../../domain/canvas/geometry';
import {
  chooseDragTarget,
  chooseTapTarget,
  findHits,
  getHandleChange,
  getHandlePoint,
  type HitTarget,
} from '../../domain/canvas/hitTest';
import { sizes } from '../../styles/layout';
import { HANDLE_INSET } from './SelectionOutline';

interface Options {
  targets: HitTarget[];
  selectedItemId: string | null;
  canvasWidth: number;
  onSelect: (itemId: string | null) => void;
  onTransformEnd: (itemId: string, transform: PieceTransform) => void;
}

/** What the UI thread knows ahead of React. */
export interface GestureState {
  /** The piece under the fingers, with its current transform. */
  activePiece: SharedValue<HitTarget | null>;
  outlinedItemId: SharedValue<string | null>;
}

const TOUCH_SLOP = 6;

/**
 * One set of gestures for the whole canvas, because two fingers do not fit on a small piece.
 * They run on the UI thread, and React learns the result once, when the last one ends.
 */
export function useCanvasGestures(options: Options): GestureState & { gesture: ComposedGesture } {
  const { targets, selectedItemId, canvasWidth, onSelect, onTransformEnd } = options;
  const currentTargets = useSharedValue(targets);
  const outlinedItemId = useSharedValue(selectedItemId);
  const activePiece = useSharedValue<HitTarget | null>(null);
  const activeGestureCount = useSharedValue(0);
  const previousPoint = useSharedValue<Point>({ x: 0, y: 0 });
  const isDraggingHandle = useSharedValue(false);
  const minTouchSize = sizes.touchTarget / canvasWidth;

  useEffect(() => currentTargets.set(targets), [currentTargets, targets]);
  useEffect(() => outlinedItemId.set(selectedItemId), [outlinedItemId, selectedItemId]);

  const toCanvasUnits = (x: number, y: number): Point => {
    'worklet';
    return { x: x / canvasWidth, y: y / canvasWidth };
  };

  const isOnHandle = (target: HitTarget, point: Point): boolean => {
    'worklet';
    const distanceTo = ({ x, y }: Point): number => Math.hypot(point.x - x, point.y - y);
    const handleDistance = distanceTo(getHandlePoint(target, HANDLE_INSET / canvasWidth));
    // On a small piece the handle's touch area overlaps the piece, and the nearer one wins.
    return handleDistance < Math.min(minTouchSize / 2, distanceTo(getPieceCenter(target)));
  };

  const startGesture = (pointerCount: number): void => {
    'worklet';
    activeGestureCount.set(activeGestureCount.get() + 1);
    if (pointerCount > 1) isDraggingHandle.set(false);
    if (activePiece.get()) return;

    const point = previousPoint.get();
    const selected = currentTargets.get().find((target) => target.itemId === outlinedItemId.get());
    isDraggingHandle.set(
      pointerCount === 1 && selected !== undefined && isOnHandle(selected, point),
    );
    const target =
      selected && (pointerCount > 1 || isDraggingHandle.get())
        ? selected
        : chooseDragTarget(
            findHits(currentTargets.get(), point, minTouchSize),
            outlinedItemId.get(),
          );
    activePiece.set(target);
    if (target) outlinedItemId.set(target.itemId);
  };

  const applyChange = (change: TransformChange): void => {
    'worklet';
    const piece = activePiece.get();
    if (piece) activePiece.set({ ...piece, ...applyTransformChange(piece, change) });
  };

  const dragBy = (offset: Point): void => {
    'worklet';
    const piece = activePiece.get();
    const from = previousPoint.get();
    const to = { x: from.x + offset.x, y: from.y + offset.y };
    previousPoint.set(to);
    applyChange(
      piece && isDraggingHandle.get()
        ? getHandleChange(getPieceCenter(piece), from, to)
        : { offset },
    );
  };

  const endGesture = (): void => {
    'worklet';
    activeGestureCount.set(activeGestureCount.get() - 1);
    const piece = activePiece.get();
    if (activeGestureCount.get() > 0 || !piece) return;

    // The next gesture may start before React has rendered this result.
    currentTargets.set(
      currentTargets.get().map((target) => (target.itemId === piece.itemId ? piece : target)),
    );
    activePiece.set(null);
    scheduleOnRN(onTransformEnd, piece.itemId, snapUpright(piece));
  };

  const pan = Gesture.Pan()
    .withTestId('canvas-pan')
    .averageTouches(true)
    .minDistance(TOUCH_SLOP)
    .onBegin(({ x, y }) => previousPoint.set(toCanvasUnits(x, y)))
    .onStart(({ x, y, translationX, translationY, numberOfPointers }) => {
      startGesture(numberOfPointers);
      if (numberOfPointers > 1) return;
      // The translation omits the distance that activated the gesture.
      const origin = toCanvasUnits(x - translationX, y - translationY);
      dragBy({ x: origin.x - previousPoint.get().x, y: origin.y - previousPoint.get().y });
    })
    .onChange(({ changeX, changeY }) => dragBy(toCanvasUnits(changeX, changeY)))
    .onEnd(endGesture);

  const pinch = Gesture.Pinch()
    .withTestId('canvas-pinch')
    .onStart(() => startGesture(2))
    .onChange(({ scaleChange }) => applyChange({ scaleFactor: scaleChange }))
    .onEnd(endGesture);

  const rotation = Gesture.Rotation()
    .withTestId('canvas-rotation')
    .onStart(() => startGesture(2))
    .onChange(({ rotationChange }) =>
      applyChange({ rotationDegrees: (rotationChange * 180) / Math.PI }),
    )
    .onEnd(endGesture);

  const tap = Gesture.Tap()
    .withTestId('canvas-tap')
    .maxDistance(TOUCH_SLOP)
    .onStart(({ x, y }) => {
      const hits = findHits(currentTargets.get(), toCanvasUnits(x, y), minTouchSize);
      scheduleOnRN(onSelect, chooseTapTarget(hits, outlinedItemId.get())?.itemId ?? null);
    });

  return {
    gesture: Gesture.Race(Gesture.Simultaneous(pan, pinch, rotation), tap),
    activePiece,
    outlinedItemId,
  };
}
