import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import type { CanvasItem, Point } from '../../domain/canvas/geometry';
import { getNaturalSize } from '../../domain/canvas/naturalPlacement';
import { PiecePhoto } from '../outfits/PiecePhoto';

interface Props {
  item: CanvasItem;
  canvasWidth: number;
  /** In window coordinates, so the parent must fill the window. */
  position: SharedValue<Point>;
}

/** The item under the finger, at the size that it will have on the canvas. */
export function DragPreview({ item, canvasWidth, position }: Props): ReactElement {
  const naturalSize = getNaturalSize(item);
  const width = naturalSize.width * canvasWidth;
  const height = naturalSize.height * canvasWidth;
  const positionStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: position.get().x - width / 2 },
      { translateY: position.get().y - height / 2 },
    ],
  }));

  return (
    <Animated.View style={[styles.preview, { width, height }, positionStyle]}>
      <PiecePhoto item={item} size="canvas" />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  preview: { position: 'absolute', top: 0, left: 0, opacity: 0.9, pointerEvents: 'none' },
});
