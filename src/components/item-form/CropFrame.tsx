import type { ReactElement } from 'react';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import { Gesture, GestureDetector, type PanGesture } from 'react-native-gesture-handler';

import { moveCrop, resizeCrop, type Crop, type CropCorner } from '../../domain/crop';
import { createThemedStyles } from '../../styles/createThemedStyles';
import { sizes } from '../../styles/layout';

interface Props {
  crop: Crop;
  /** In points. */
  photoSize: { width: number; height: number };
  onChange: (update: (crop: Crop) => Crop) => void;
}

const CORNERS: CropCorner[] = [
  { vertical: 'top', horizontal: 'left' },
  { vertical: 'top', horizontal: 'right' },
  { vertical: 'bottom', horizontal: 'left' },
  { vertical: 'bottom', horizontal: 'right' },
];
const ADJUSTMENT_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
const ADJUSTMENT_STEP = 0.05;
const HANDLE_LINE_WIDTH = 4;

/** Covers a photo. Dragging the frame moves the crop, and dragging a corner resizes it. */
export function CropFrame({ crop, photoSize, onChange }: Props): ReactElement {
  const styles = useStyles();
  const insets = {
    left: crop.x * photoSize.width,
    top: crop.y * photoSize.height,
    right: (1 - crop.x - crop.width) * photoSize.width,
    bottom: (1 - crop.y - crop.height) * photoSize.height,
  };
  const shadeWidths = {
    borderLeftWidth: insets.left,
    borderTopWidth: insets.top,
    borderRightWidth: insets.right,
    borderBottomWidth: insets.bottom,
  };

  function createDragGesture(
    applyDelta: (crop: Crop, deltaX: number, deltaY: number) => Crop,
  ): PanGesture {
    return Gesture.Pan()
      .runOnJS(true)
      .minDistance(0)
      .onChange(({ changeX, changeY }) =>
        onChange((current) =>
          applyDelta(current, changeX / photoSize.width, changeY / photoSize.height),
        ),
      );
  }

  function adjustCorner(corner: CropCorner, { nativeEvent }: AccessibilityActionEvent): void {
    const outwardStep = nativeEvent.actionName === 'increment' ? ADJUSTMENT_STEP : -ADJUSTMENT_STEP;
    const deltaX = corner.horizontal === 'left' ? -outwardStep : outwardStep;
    const deltaY = corner.vertical === 'top' ? -outwardStep : outwardStep;
    onChange((current) => resizeCrop(current, corner, deltaX, deltaY));
  }

  function renderHandle(corner: CropCorner): ReactElement {
    const { vertical, horizontal } = corner;
    const position = { [vertical]: insets[vertical], [horizontal]: insets[horizontal] };
    return (
      <GestureDetector
        key={vertical + horizontal}
        gesture={createDragGesture((current, deltaX, deltaY) =>
          resizeCrop(current, corner, deltaX, deltaY),
        )}
      >
        <View
          accessible
          // iOS derives no adjustable trait from role="slider", so VoiceOver would send no actions.
          accessibilityRole="adjustable"
          aria-label={`Crop corner, ${vertical} ${horizontal}`}
          aria-valuenow={Math.round(100 * crop.width * crop.height)}
          accessibilityActions={ADJUSTMENT_ACTIONS}
          onAccessibilityAction={(event) => adjustCorner(corner, event)}
          style={[styles.handle, styles[vertical], styles[horizontal], position]}
        />
      </GestureDetector>
    );
  }

  return (
    <>
      <View style={[StyleSheet.absoluteFill, styles.shade, shadeWidths]} />
      <GestureDetector gesture={createDragGesture(moveCrop)}>
        <View style={[styles.frame, insets]} />
      </GestureDetector>
      {CORNERS.map(renderHandle)}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  shade: { borderColor: colors.scrim },
  frame: { position: 'absolute', borderWidth: 1, borderColor: colors.accent },
  handle: {
    position: 'absolute',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderColor: colors.accent,
  },
  top: { borderTopWidth: HANDLE_LINE_WIDTH },
  bottom: { borderBottomWidth: HANDLE_LINE_WIDTH },
  left: { borderLeftWidth: HANDLE_LINE_WIDTH },
  right: { borderRightWidth: HANDLE_LINE_WIDTH },
}));
