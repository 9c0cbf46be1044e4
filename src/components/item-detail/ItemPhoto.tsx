import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import type { ItemView } from '../../db/itemRepository';
import { useMediaUri } from '../../hooks/useMediaUri';
import { createThemedStyles } from '../../styles/createThemedStyles';
import { radii, spacing } from '../../styles/layout';
import { Badge } from '../common/Badge';
import { FramedItemPhoto } from '../items/FramedItemPhoto';
import { getStatusBadge } from '../items/statusBadges';

interface Props {
  item: ItemView;
  style: StyleProp<ViewStyle>;
}

export function ItemPhoto({ item, style }: Props): ReactElement {
  const styles = useStyles();
  const badge = getStatusBadge(item);
  // Every device has the thumbnail, so it is the fallback while the large photo downloads, and offline.
  const hasLargePhoto = useMediaUri(item.photoKey, 'canvas').uri !== undefined;

  return (
    <View style={[styles.tile, style]}>
      <FramedItemPhoto
        photo={item}
        size={hasLargePhoto ? 'canvas' : 'thumbnail'}
        accessibilityLabel={`Photo of ${item.name}`}
      />
      {badge && <Badge {...badge} iconColor="accent" style={styles.badge} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: { borderRadius: radii.lg, backgroundColor: colors.tile, overflow: 'hidden' },
  badge: { position: 'absolute', left: spacing.md, bottom: spacing.md },
}));
