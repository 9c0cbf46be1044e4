import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../../styles/createThemedStyles';
import { radii, spacing } from '../../styles/layout';
import { MediaImage } from '../common/MediaImage';
import { Text } from '../common/Text';

interface Props {
  caption: string;
  mediaKey: string;
  isCutout?: boolean;
  /** The photo does not show the latest change yet. */
  isUpdating?: boolean;
}

export function ComparedPhoto({ caption, mediaKey, isCutout, isUpdating }: Props): ReactElement {
  const styles = useStyles();

  return (
    <View style={styles.column}>
      <View accessible role="img" aria-label={`${caption} photo`} style={styles.tile}>
        <MediaImage
          mediaKey={mediaKey}
          size="canvas"
          style={[isCutout ? styles.cutout : styles.photo, isUpdating && styles.outdated]}
        />
      </View>
      <Text aria-live="polite" variant="label" color="foregroundMuted" align="center">
        {isUpdating ? 'Updating…' : caption}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  column: { flex: 1, gap: spacing.sm },
  tile: {
    aspectRatio: 3 / 4,
    borderRadius: radii.md,
    backgroundColor: colors.tile,
    overflow: 'hidden',
  },
  photo: { position: 'absolute', inset: 0 },
  cutout: { position: 'absolute', inset: spacing.md },
  outdated: { opacity: 0.4 },
}));
