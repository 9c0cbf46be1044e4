import { useState, type ReactElement, type Ref } from 'react';
import { Pressable, StyleSheet, View, type LayoutChangeEvent } from 'react-native';

import { CANVAS_ASPECT_RATIO, fitInside } from '../../domain/canvas/geometry';
import type { PieceCommand } from '../../domain/canvas/pieceCommands';
import type { Background } from '../../domain/entities';
import type { Layer, PieceEditing } from '../../hooks/usePieceEditing';
import { GUTTER, spacing } from '../../styles/layout';
import { EditableCanvas } from './EditableCanvas';
import { PieceToolbar } from './PieceToolbar';

interface Props {
  editing: PieceEditing;
  background: Background;
  canvasRef: Ref<View>;
}

/** The toolbar moves to the top for a piece whose center is below this fraction of the height. */
const LOWER_AREA_START = 0.55;

function getDisabledCommands(layers: Layer[], selectedLayer: Layer): PieceCommand[] {
  const commands: PieceCommand[] = [];
  if (selectedLayer === layers[0]) commands.push('sendBackward');
  if (selectedLayer === layers[layers.length - 1]) commands.push('bringForward');
  return commands;
}

/** Centers the largest 3:4 canvas that fits the available space. */
export function CanvasStage({ editing, background, canvasRef }: Props): ReactElement {
  const [canvasWidth, setCanvasWidth] = useState(0);
  const { layers, selectedLayer } = editing;

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A covered screen can report an empty frame.
    if (layout.width > 0) setCanvasWidth(Math.floor(fitInside(CANVAS_ASPECT_RATIO, layout).width));
  }

  return (
    <View testID="canvas-stage" onLayout={handleLayout} style={styles.stage}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => editing.select(null)}
        style={StyleSheet.absoluteFill}
      />
      {canvasWidth > 0 && (
        <View style={styles.frame}>
          <EditableCanvas
            ref={canvasRef}
            editing={editing}
            background={background}
            width={canvasWidth}
          />
          {selectedLayer && (
            <PieceToolbar
              key={selectedLayer.item.id}
              itemName={selectedLayer.item.name}
              disabledCommands={getDisabledCommands(layers, selectedLayer)}
              isAtTop={selectedLayer.piece.y > LOWER_AREA_START}
              onCommand={(command) => editing.runCommand(selectedLayer.item.id, command)}
            />
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, justifyContent: 'center', marginHorizontal: GUTTER, marginTop: spacing.sm },
  // It is positioned absolutely, so that the canvas never keeps the stage from shrinking.
  frame: { position: 'absolute', width: '100%', alignItems: 'center', pointerEvents: 'box-none' },
});
