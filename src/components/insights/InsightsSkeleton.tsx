import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { GUTTER, radii, spacing } from '../../styles/layout';
import { Skeleton } from '../common/Skeleton';

export function InsightsSkeleton(): ReactElement {
  return (
    <View accessible aria-label="Loading insights" aria-busy style={styles.column}>
      <Skeleton style={styles.card} />
      <Skeleton style={styles.title} />
      <Skeleton style={styles.colors} />
      <Skeleton style={styles.title} />
      <Skeleton style={styles.chart} />
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: spacing.lg, paddingHorizontal: GUTTER },
  card: { height: 92, borderRadius: radii.lg },
  title: { height: 20, width: 120, marginTop: spacing.sm },
  colors: { height: 48 },
  chart: { height: 220 },
});
