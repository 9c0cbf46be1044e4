import type { ReactElement } from 'react';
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

  return (
    <View style={[styles.frame, style]}>
      {size !== 'full' && thumbnailKey && thumbnailSignature === currentSignature ? (
        <MediaImage
          mediaKey={thumbnailKey}
          size={size}
          contentFit="cover"
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <OutfitDrawing
          pieces={pieces}
          items={items}
          background={background}
          photoSize={size === 'full' ? 'canvas' : 'thumbnail'}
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
