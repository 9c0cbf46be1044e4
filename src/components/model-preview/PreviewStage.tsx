import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ItemView } from '../../db/itemRepository';
import { CANVAS_ASPECT_RATIO, fitInside } from '../../domain/canvas/geometry';
import type { ModelChoice } from '../../domain/modelPreview';
import type { PreviewStatus } from '../../hooks/useModelPreview';
import { createThemedStyles } from '../../styles/createThemedStyles';
import { radii, spacing } from '../../styles/layout';
import { MediaImage } from '../common/MediaImage';
import { ItemImage } from '../items/ItemImage';
import { FigurePicture } from './FigurePicture';
import { PreviewProgress } from './PreviewProgress';

interface Props {
  choice: ModelChoice;
  items: ItemView[];
  status: PreviewStatus;
  /** The finished preview, if there is one to show. */
  mediaKey: string | null;
}

const MAX_PIECES_PER_SIDE = 4;
/** Large text scrolls the screen instead of shrinking the picture further. */
const MIN_HEIGHT = 260;

/** The largest 3:4 picture that fits: the mannequin between the pieces, then the result. */
export function PreviewStage({ choice, items, status, mediaKey }: Props): ReactElement {
  const styles = useStyles();
  const [space, setSpace] = useState({ width: 0, height: 0 });

  const renderPieces = (side: 0 | 1): ReactElement => (
    <View style={styles.pieces}>
      {items
        .filter((_, index) => index % 2 === side)
        .slice(0, MAX_PIECES_PER_SIDE)
        .map((item) => (
          <ItemImage key={item.id} item={item} />
        ))}
    </View>
  );

  return (
    <View style={styles.space} onLayout={({ nativeEvent }) => setSpace(nativeEvent.layout)}>
      <View style={[styles.picture, fitInside(CANVAS_ASPECT_RATIO, space)]}>
        <FigurePicture {...choice} style={StyleSheet.absoluteFill} />
        {renderPieces(0)}
        {renderPieces(1)}
        {status.name === 'working' && (
          <PreviewProgress
            progress={status.progress}
            hasStarted={status.hasStarted}
            pieceCount={items.length}
          />
        )}
        {mediaKey !== null && (
          <MediaImage
            mediaKey={mediaKey}
            size="full"
            contentFit="cover"
            accessibilityLabel="Your outfit on the model"
            style={StyleSheet.absoluteFill}
          />
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  space: { flex: 1, minHeight: MIN_HEIGHT, alignItems: 'center', justifyContent: 'center' },
  picture: {
    position: 'absolute',
    flexDirection: 'row',
    justifyContent: 'space-between',
    borderRadius: radii.lg,
    backgroundColor: colors.tile,
    overflow: 'hidden',
  },
  pieces: { width: '24%', justifyContent: 'center', gap: spacing.sm, margin: spacing.sm },
}));
