import { useState } from 'react';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import { useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Point } from '../../domain/canvas/geometry';
import {
  convertToStagePoint,
  FITTED_VIEWPORT,
  panViewport,
  STAGE_CENTER,
  zoomViewport,
  type StageLayout,
  type Viewport,
} from '../../domain/viewport';
import { TRANSITION_DURATION_MS } from '../../styles/layout';

interface ImageZoom {
  gesture: ComposedGesture;
  viewport: SharedValue<Viewport>;
  isZoomed: boolean;
  toggleZoom: () => void;
  resetZoom: () => void;
}

const DOUBLE_TAP_ZOOM = 2.5;
/** In screen points. A finger that moves further is swiping or panning. */
const MAX_TAP_DISTANCE = 16;

/** A pinch or a double tap zooms. Dragging moves the image only while it is zoomed. */
export function useImageZoom(layout: StageLayout): ImageZoom {
  const viewport = useSharedValue(FITTED_VIEWPORT);
  const [isZoomed, setIsZoomed] = useState(false);

  function toggleZoomAt(focus: Point): void {
    const { x, y, zoom } = isZoomed
      ? FITTED_VIEWPORT
      : zoomViewport(FITTED_VIEWPORT, DOUBLE_TAP_ZOOM, focus, layout);
    viewport.set(withTiming({ x, y, zoom }, { duration: TRANSITION_DURATION_MS }));
    setIsZoomed(!isZoomed);
  }

  function resetZoom(): void {
    viewport.set(FITTED_VIEWPORT);
    setIsZoomed(false);
  }

  const pinch = Gesture.Pinch()
    .withTestId('viewer-pinch')
    .onChange(({ scaleChange, focalX, focalY }) => {
      const focus = convertToStagePoint(focalX, focalY, layout.stage);
      viewport.set(zoomViewport(viewport.get(), scaleChange, focus, layout));
    })
    .onEnd(() => scheduleOnRN(setIsZoomed, viewport.get().zoom > FITTED_VIEWPORT.zoom));

  const pan = Gesture.Pan()
    .enabled(isZoomed)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) =>
      viewport.set(panViewport(viewport.get(), { x: changeX, y: changeY }, layout)),
    );

  const doubleTap = Gesture.Tap()
    .withTestId('viewer-double-tap')
    .numberOfTaps(2)
    .maxDistance(MAX_TAP_DISTANCE)
    .onStart(({ x, y }) => scheduleOnRN(toggleZoomAt, convertToStagePoint(x, y, layout.stage)));

  return {
    gesture: Gesture.Simultaneous(pinch, pan, doubleTap),
    viewport,
    isZoomed,
    toggleZoom: () => toggleZoomAt(STAGE_CENTER),
    resetZoom,
  };
}
