import { useEffect, type ReactElement } from 'react';
import { StyleSheet, type AccessibilityActionEvent } from 'react-native';
import Animated, {
  useAnimatedReaction,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import {
  getPieceCenter,
  getPieceSize,
  type CanvasItem,
  type PieceTransform,
} from '../../domain/canvas/geometry';
import type { PieceCommand } from '../../domain/canvas/pieceCommands';
import type { CanvasPiece } from '../../domain/entities';
import { TRANSITION_DURATION_MS } from '../../styles/layout';
import { PiecePhoto } from '../outfits/PiecePhoto';
import { ALL_PIECE_BUTTONS } from './pieceCommandButtons';
import { SelectionOutline } from './SelectionOutline';
import type { GestureState } from './useCanvasGestures';

interface Props extends GestureState {
  piece: CanvasPiece;
  item: CanvasItem;
  canvasWidth: number;
  isSelected: boolean;
  /** The position, for screen readers. */
  description: string;
  onSelect: (itemId: string) => void;
  onCommand: (itemId: string, command: PieceCommand) => void;
}

const ACCESSIBILITY_ACTIONS = [
  { name: 'activate' },
  ...ALL_PIECE_BUTTONS.map(({ name, label }) => ({ name, label })),
];

function getTransform({ x, y, scale, rotation }: PieceTransform): PieceTransform {
  'worklet';
  return { x, y, scale, rotation };
}

/** Follows the fingers during a gesture, and animates to `piece` after any other edit. */
export function CanvasPieceView({
  piece,
  item,
  canvasWidth,
  isSelected,
  description,
  activePiece,
  outlinedItemId,
  onSelect,
  onCommand,
}: Props): ReactElement {
  const { itemId } = piece;
  const transform = useSharedValue(getTransform(piece));
  const baseSize = getPieceSize(item.aspectRatio, 1);
  const width = baseSize.width * canvasWidth;
  const height = baseSize.height * canvasWidth;

  useEffect(() => {
    transform.set(withTiming(getTransform(piece), { duration: TRANSITION_DURATION_MS }));
  }, [piece, transform]);

  useAnimatedReaction(
    () => activePiece.get(),
    (active) => {
      if (active?.itemId === itemId) transform.set(getTransform(active));
    },
  );

  const transformStyle = useAnimatedStyle(() => {
    const center = getPieceCenter(transform.get());
    return {
      transform: [
        { translateX: center.x * canvasWidth - width / 2 },
        { translateY: center.y * canvasWidth - height / 2 },
        { rotate: `${transform.get().rotation}deg` },
        { scale: transform.get().scale },
      ],
    };
  });

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    const button = ALL_PIECE_BUTTONS.find(({ name }) => name === nativeEvent.actionName);
    if (button) onCommand(itemId, button.name);
    else onSelect(itemId);
  }

  return (
    <>
      <Animated.View
        accessible
        role="button"
        aria-label={`${item.name} on canvas`}
        aria-selected={isSelected}
        aria-valuetext={description}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={handleAccessibilityAction}
        style={[styles.piece, { width, height }, transformStyle]}
      >
        <PiecePhoto item={item} size="canvas" isScalable />
      </Animated.View>
      <SelectionOutline
        itemId={itemId}
        aspectRatio={item.aspectRatio}
        canvasWidth={canvasWidth}
        transform={transform}
        outlinedItemId={outlinedItemId}
      />
    </>
  );
}

const styles = StyleSheet.create({
  piece: { position: 'absolute', top: 0, left: 0 },
});
