import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { flatLayColors } from '../../styles/colors';
import { radii, spacing } from '../../styles/layout';
import { Icon } from '../common/Icon';

/** A shirt before and after background removal. */
export function CutoutComparison(): ReactElement {
  return (
    <View
      accessible
      role="img"
      aria-label="A shirt photographed on the floor, and the same shirt cut out"
      style={styles.row}
    >
      <Image source={require('../../../assets/cutout-before.webp')} style={styles.picture} />
      <Icon name="arrow-right" />
      <Image source={require('../../../assets/cutout-after.webp')} style={styles.picture} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.md },
  picture: {
    flex: 1,
    maxWidth: 140,
    aspectRatio: 15 / 16,
    borderRadius: radii.lg,
    backgroundColor: flatLayColors.yellow,
  },
});
