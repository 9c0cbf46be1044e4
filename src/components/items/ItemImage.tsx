import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import type { ItemView } from '../../db/itemRepository';
import { useIsCutout } from '../../hooks/useIsCutout';
import { createThemedStyles } from '../../styles/createThemedStyles';
import { radii } from '../../styles/layout';
import { MediaImage } from '../common/MediaImage';

interface Props {
  item: Pick<ItemView, 'photoKey' | 'isBackgroundRemoved'>;
  /** Sets the width. The height follows. */
  style?: StyleProp<ViewStyle>;
}

/** An item's thumbnail on a square tile. A cutout has a margin, and an uncut photo fills the tile. */
export function ItemImage({ item, style }: Props): ReactElement {
  const styles = useStyles();
  const isCutout = useIsCutout(item);

  return (
    <View style={[styles.tile, style]}>
      <MediaImage
        mediaKey={item.photoKey}
        size="thumbnail"
        contentFit={isCutout ? 'contain' : 'cover'}
        style={[isCutout ? styles.cutout : styles.photo, isCutout === undefined && styles.hidden]}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    aspectRatio: 1,
    borderRadius: radii.md,
    backgroundColor: colors.tile,
    overflow: 'hidden',
  },
  cutout: { position: 'absolute', inset: '9%' },
  photo: { position: 'absolute', inset: 0 },
  hidden: { opacity: 0 },
}));
