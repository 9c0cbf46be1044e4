import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';

import type { CanvasItem, Point } from '../../domain/canvas/geometry';
import { ItemTile } from '../items/ItemTile';
import type { TrayDrag } from './useTrayDrag';

interface Props {
  item: CanvasItem;
  isOnCanvas: boolean;
  /** A movement along this axis scrolls the tray, and one across it drags the item. */
  scrollAxis: 'x' | 'y';
  drag: TrayDrag;
  onPress: (item: CanvasItem) => void;
  style: StyleProp<ViewStyle>;
}

const DRAG_SLOP: [number, number] = [-8, 8];
const SCROLL_SLOP: [number, number] = [-24, 24];

export function TrayTile({
  item,
  isOnCanvas,
  scrollAxis,
  drag,
  onPress,
  style,
}: Props): ReactElement {
  const { position } = drag;
  const startDrag = (): void => drag.start(item);
  const endDrag = (windowPoint: Point | null): void => drag.end(item, windowPoint);

  const pan = Gesture.Pan()
    .enabled(!isOnCanvas)
    .maxPointers(1)
    .onStart(({ absoluteX, absoluteY }) => {
      position.set({ x: absoluteX, y: absoluteY });
      scheduleOnRN(startDrag);
    })
    .onUpdate(({ absoluteX, absoluteY }) => position.set({ x: absoluteX, y: absoluteY }))
    .onEnd(({ absoluteX, absoluteY }, isReleased) =>
      scheduleOnRN(endDrag, isReleased ? { x: absoluteX, y: absoluteY } : null),
    );
  if (scrollAxis === 'x') pan.activeOffsetY(DRAG_SLOP).failOffsetX(SCROLL_SLOP);
  else pan.activeOffsetX(DRAG_SLOP).failOffsetY(SCROLL_SLOP);

  return (
    <GestureDetector gesture={pan} touchAction={`pan-${scrollAxis}`}>
      <View collapsable={false} style={style}>
        <ItemTile item={item} isSelected={isOnCanvas} onPress={() => onPress(item)} />
      </View>
    </GestureDetector>
  );
}
