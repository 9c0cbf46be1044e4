import { useMemo, type ReactElement, type Ref } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { CANVAS_HEIGHT } from '../../domain/canvas/geometry';
import { describePiece } from '../../domain/canvas/pieceCommands';
import type { Background } from '../../domain/entities';
import type { PieceEditing } from '../../hooks/usePieceEditing';
import { createThemedStyles } from '../../styles/createThemedStyles';
import { radii } from '../../styles/layout';
import { CanvasBackground } from '../outfits/CanvasBackground';
import { CanvasPieceView } from './CanvasPieceView';
import { EmptyCanvasHint } from './EmptyCanvasHint';
import { useCanvasGestures } from './useCanvasGestures';

interface Props {
  editing: PieceEditing;
  background: Background;
  width: number;
  ref: Ref<View>;
}

export function EditableCanvas({ editing, background, width, ref }: Props): ReactElement {
  const styles = useStyles();
  const { layers, selectedLayer, select, runCommand } = editing;
  const targets = useMemo(
    () => layers.map(({ piece, item }) => ({ ...piece, aspectRatio: item.aspectRatio })),
    [layers],
  );
  const { gesture, ...gestureState } = useCanvasGestures({
    targets,
    selectedItemId: selectedLayer?.item.id ?? null,
    canvasWidth: width,
    onSelect: select,
    onTransformEnd: editing.setTransform,
  });

  return (
    <GestureDetector gesture={gesture}>
      <View
        ref={ref}
        testID="outfit-canvas"
        collapsable={false}
        style={[styles.canvas, { width, height: width * CANVAS_HEIGHT }]}
      >
        <CanvasBackground background={background} photoSize="canvas" />
        {layers.length === 0 && <EmptyCanvasHint />}
        {layers.map((layer, index) => (
          <CanvasPieceView
            key={layer.item.id}
            {...layer}
            {...gestureState}
            canvasWidth={width}
            isSelected={layer === selectedLayer}
            description={describePiece(layer.piece, index, layers.length)}
            onSelect={select}
            onCommand={runCommand}
          />
        ))}
      </View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // The z-index makes a stacking context, which keeps the outline below the toolbar.
  canvas: { zIndex: 0, borderRadius: radii.lg, overflow: 'hidden', backgroundColor: colors.tile },
}));
