import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../../styles/createThemedStyles';
import { radii, spacing } from '../../styles/layout';
import { fontScaleLimits } from '../../styles/typography';
import { IconCircle } from '../common/IconCircle';
import { Text } from '../common/Text';

export function EmptyCanvasHint(): ReactElement {
  const styles = useStyles();

  return (
    <View style={styles.container}>
      <View style={styles.card}>
        <IconCircle name="hanger" size={52} />
        <Text variant="labelStrong" align="center" maxFontSizeMultiplier={fontScaleLimits.compact}>
          Drag pieces here
        </Text>
        <Text
          variant="caption"
          color="foregroundMuted"
          align="center"
          maxFontSizeMultiplier={fontScaleLimits.compact}
        >
          or tap them to place them
        </Text>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.sm,
    pointerEvents: 'none',
  },
  // The card keeps the text legible on any background.
  card: {
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.lg,
    borderRadius: radii.lg,
    backgroundColor: colors.background,
  },
}));
