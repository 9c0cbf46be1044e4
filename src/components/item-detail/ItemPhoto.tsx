import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { ItemView } from '../../db/itemRepository';
import { useIsCutout } from '../../hooks/useIsCutout';
import { useMediaUri } from '../../hooks/useMediaUri';
import { createThemedStyles } from '../../styles/createThemedStyles';
import { radii, spacing } from '../../styles/layout';
import { Badge } from '../common/Badge';
import { MediaImage } from '../common/MediaImage';
import { getStatusBadge } from '../items/statusBadges';

interface Props {
  item: ItemView;
  style: StyleProp<ViewStyle>;
}

export function ItemPhoto({ item, style }: Props): ReactElement {
  const styles = useStyles();
  const badge = getStatusBadge(item);
  const isCutout = useIsCutout(item);
  // Every device has the thumbnail, so it is the fallback while the large photo downloads, and offline.
  const hasLargePhoto = useMediaUri(item.photoKey, 'canvas').uri !== undefined;

  return (
    <View style={[styles.tile, style]}>
      <MediaImage
        mediaKey={item.photoKey}
        size={hasLargePhoto ? 'canvas' : 'thumbnail'}
        accessibilityLabel={`Photo of ${item.name}`}
        style={isCutout ? styles.cutout : StyleSheet.absoluteFill}
      />
      {badge && <Badge {...badge} iconColor="accent" style={styles.badge} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: { borderRadius: radii.lg, backgroundColor: colors.tile, overflow: 'hidden' },
  cutout: { position: 'absolute', inset: spacing.xl },
  badge: { position: 'absolute', left: spacing.md, bottom: spacing.md },
}));
