import type { ReactElement } from 'react';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { getPieceCenter, getPieceSize, type PieceTransform } from '../../domain/canvas/geometry';
import { getHandlePoint } from '../../domain/canvas/hitTest';
import { FIELD_LIMITS } from '../../generated/vocabulary';
import { createThemedStyles } from '../../styles/createThemedStyles';
import { radii } from '../../styles/layout';
import { Icon } from '../common/Icon';

interface Props {
  itemId: string;
  aspectRatio: number;
  canvasWidth: number;
  transform: SharedValue<PieceTransform>;
  outlinedItemId: SharedValue<string | null>;
}

const HANDLE_SIZE = 26;
/** The least distance of the handle's center from an edge of the canvas, in points. */
export const HANDLE_INSET = 18;
const OUTLINE_OFFSET = 4;
const ABOVE_ALL_PIECES = FIELD_LIMITS.pieceCount;

/** The outline is resized rather than scaled, so its border and handle keep their size. */
export function SelectionOutline({
  itemId,
  aspectRatio,
  canvasWidth,
  transform,
  outlinedItemId,
}: Props): ReactElement {
  const styles = useStyles();

  const outlineStyle = useAnimatedStyle(() => {
    if (outlinedItemId.get() !== itemId) return { opacity: 0 };
    const center = getPieceCenter(transform.get());
    const size = getPieceSize(aspectRatio, transform.get().scale);
    const width = size.width * canvasWidth + 2 * OUTLINE_OFFSET;
    const height = size.height * canvasWidth + 2 * OUTLINE_OFFSET;
    return {
      opacity: 1,
      width,
      height,
      transform: [
        { translateX: center.x * canvasWidth - width / 2 },
        { translateY: center.y * canvasWidth - height / 2 },
        { rotate: `${transform.get().rotation}deg` },
      ],
    };
  });

  const handleStyle = useAnimatedStyle(() => {
    if (outlinedItemId.get() !== itemId) return { opacity: 0 };
    const { x, y } = getHandlePoint(
      { ...transform.get(), aspectRatio },
      HANDLE_INSET / canvasWidth,
    );
    return {
      opacity: 1,
      transform: [{ translateX: x * canvasWidth }, { translateY: y * canvasWidth }],
    };
  });

  return (
    <>
      <Animated.View style={[styles.outline, outlineStyle]} />
      <Animated.View aria-hidden style={[styles.handle, handleStyle]}>
        <Icon name="arrow-top-left-bottom-right" size={16} color="onAccent" />
      </Animated.View>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  outline: {
    position: 'absolute',
    top: 0,
    left: 0,
    zIndex: ABOVE_ALL_PIECES,
    borderWidth: 2,
    borderRadius: radii.sm,
    borderColor: colors.accent,
    pointerEvents: 'none',
  },
  handle: {
    position: 'absolute',
    top: -HANDLE_SIZE / 2,
    left: -HANDLE_SIZE / 2,
    zIndex: ABOVE_ALL_PIECES,
    width: HANDLE_SIZE,
    height: HANDLE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.accent,
    pointerEvents: 'none',
  },
}));
