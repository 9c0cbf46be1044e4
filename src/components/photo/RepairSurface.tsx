import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import type { BrushStroke } from '../../domain/entities';
import type { StageLayout } from '../../domain/viewport';
import { useViewportStyle } from '../../hooks/useViewportStyle';
import { BrushOverlay } from './BrushOverlay';
import { MaskedPhoto, type CutoutSources } from './MaskedPhoto';
import { useRepairGestures } from './useRepairGestures';
import type { RepairSession } from './useRepairSession';

interface Props {
  session: RepairSession;
  layout: StageLayout;
  sources: CutoutSources;
  unsentStrokes: BrushStroke[];
}

export function RepairSurface({ session, layout, sources, unsentStrokes }: Props): ReactElement {
  const { viewport, brush, cursor, strokes, paint } = session;
  const { gesture, activePoints } = useRepairGestures({ layout, viewport, onStrokeEnd: paint });
  const viewportStyle = useViewportStyle(viewport);

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="img"
        aria-label="Cutout. Paint with one finger, or use the brush buttons."
        collapsable={false}
        style={styles.surface}
      >
        <Animated.View style={[layout.photo, styles.photo, viewportStyle]}>
          <MaskedPhoto {...sources} {...layout.photo} strokes={[...unsentStrokes, ...strokes]} />
          <BrushOverlay
            photo={layout.photo}
            viewport={viewport}
            activePoints={activePoints}
            brushRadius={brush.radius}
            cursor={cursor}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  surface: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
  photo: { pointerEvents: 'none' },
});
