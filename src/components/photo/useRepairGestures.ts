import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Point } from '../../domain/canvas/geometry';
import {
  convertToPhotoPoint,
  convertToStagePoint,
  panViewport,
  zoomViewport,
  type StageLayout,
  type Viewport,
} from '../../domain/viewport';

interface Options {
  layout: StageLayout;
  viewport: SharedValue<Viewport>;
  onStrokeEnd: (points: Point[]) => void;
}

interface RepairGestures {
  gesture: ComposedGesture;
  /** The photo points of the stroke under the finger. */
  activePoints: SharedValue<Point[]>;
}

/** One finger paints; two fingers zoom and move the photo. React learns only of finished strokes. */
export function useRepairGestures({ layout, viewport, onStrokeEnd }: Options): RepairGestures {
  const activePoints = useSharedValue<Point[]>([]);
  const isMultiTouch = useSharedValue(false);

  const addPoint = (x: number, y: number): void => {
    'worklet';
    const stagePoint = convertToStagePoint(x, y, layout.stage);
    const point = convertToPhotoPoint(stagePoint, viewport.get(), layout.photo);
    activePoints.set([...activePoints.get(), point]);
  };

  const pan = Gesture.Pan()
    .withTestId('repair-pan')
    .averageTouches(true)
    .minDistance(1)
    .onBegin(({ x, y }) => addPoint(x, y))
    .onTouchesDown(({ numberOfTouches }) => {
      if (numberOfTouches < 2) return;
      // The first finger of a pinch lands early, and what it has painted was not meant.
      isMultiTouch.set(true);
      activePoints.set([]);
    })
    .onChange(({ x, y, changeX, changeY }) => {
      if (!isMultiTouch.get()) return addPoint(x, y);
      viewport.set(panViewport(viewport.get(), { x: changeX, y: changeY }, layout));
    })
    // A tap never activates the pan, so its dot is collected here and not in onEnd.
    .onFinalize(() => {
      if (!isMultiTouch.get()) scheduleOnRN(onStrokeEnd, activePoints.get());
      activePoints.set([]);
      isMultiTouch.set(false);
    });

  const pinch = Gesture.Pinch()
    .withTestId('repair-pinch')
    .onChange(({ scaleChange, focalX, focalY }) => {
      const focus = convertToStagePoint(focalX, focalY, layout.stage);
      viewport.set(zoomViewport(viewport.get(), scaleChange, focus, layout));
    });

  return { gesture: Gesture.Simultaneous(pan, pinch), activePoints };
}
