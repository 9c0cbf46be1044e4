import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { OutfitView } from '../../db/outfitRepository';
import { CANVAS_ASPECT_RATIO } from '../../domain/canvas/geometry';
import { createThemedStyles } from '../../styles/createThemedStyles';
import { radii } from '../../styles/layout';
import { MediaImage } from '../common/MediaImage';
import { OutfitDrawing } from './OutfitDrawing';

interface Props {
  outfit: OutfitView;
  /** `thumbnail` is for calendar cells and covers, `canvas` for cards, and `full` draws each piece. */
  size?: 'thumbnail' | 'canvas' | 'full';
  /** The image is 3:4, so a width or a height sizes it. */
  style?: StyleProp<ViewStyle>;
}

/** The flattened thumbnail while it is up to date, and otherwise the pieces themselves. */
export function OutfitImage({ outfit, size = 'thumbnail', style }: Props): ReactElement {
  const styles = useStyles();
  const { thumbnailKey, thumbnailSignature, currentSignature, pieces, items, background } = outfit;

  const isCurrent = size !== 'full' && thumbnailSignature === currentSignature;
  const flattenedKey = isCurrent ? thumbnailKey : null;
  // A drawing stays until its new thumbnail is displayed, so that the card does not blink.
  const [drawnOutfitId, setDrawnOutfitId] = useState<string | null>(null);
  if (!flattenedKey && drawnOutfitId !== outfit.id) setDrawnOutfitId(outfit.id);

  return (
    <View style={[styles.frame, style]}>
      {drawnOutfitId === outfit.id && (
        <OutfitDrawing
          pieces={pieces}
          items={items}
          background={background}
          photoSize={size === 'full' ? 'canvas' : 'thumbnail'}
        />
      )}
      {flattenedKey && (
        <MediaImage
          mediaKey={flattenedKey}
          size={size}
          contentFit="cover"
          onDisplay={() => setDrawnOutfitId(null)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    aspectRatio: CANVAS_ASPECT_RATIO,
    borderRadius: radii.md,
    overflow: 'hidden',
    backgroundColor: colors.tile,
  },
}));
