import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CANVAS_ASPECT_RATIO } from '../../domain/canvas/geometry';
import { GUTTER, radii, spacing } from '../../styles/layout';
import { Skeleton } from '../common/Skeleton';
import { Text } from '../common/Text';

interface Props {
  cardWidth: number;
}

const PLACEHOLDER_KEYS = [1, 2, 3, 4];

export function SuggestionSkeleton({ cardWidth }: Props): ReactElement {
  return (
    <View aria-busy style={styles.column}>
      <View style={styles.cards}>
        {PLACEHOLDER_KEYS.map((key) => (
          <Skeleton key={key} style={[styles.card, { width: cardWidth }]} />
        ))}
      </View>
      <Text variant="label" color="foregroundMuted" aria-live="polite">
        Putting outfits together…
      </Text>
      <View style={styles.pieces}>
        {PLACEHOLDER_KEYS.map((key) => (
          <Skeleton key={key} style={styles.piece} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: spacing.md, paddingTop: spacing.sm, paddingLeft: GUTTER, overflow: 'hidden' },
  cards: { flexDirection: 'row', gap: spacing.md },
  card: { aspectRatio: CANVAS_ASPECT_RATIO, borderRadius: radii.lg },
  pieces: { flexDirection: 'row', gap: spacing.sm },
  piece: { width: 56, height: 56 },
});
