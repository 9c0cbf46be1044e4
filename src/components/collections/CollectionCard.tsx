import type { ReactElement } from 'react';
import { View } from 'react-native';

import { COLLECTION_TYPE_OPTIONS } from '../../data/collectionTypes';
import type { OutfitView } from '../../db/outfitRepository';
import { CANVAS_ASPECT_RATIO } from '../../domain/canvas/geometry';
import type { Collection } from '../../domain/entities';
import { useCollectionSummary } from '../../hooks/useCollectionSummary';
import { createThemedStyles } from '../../styles/createThemedStyles';
import { radii, spacing } from '../../styles/layout';
import { fontScaleLimits } from '../../styles/typography';
import { FadingPressable } from '../common/FadingPressable';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { OutfitImage } from '../outfits/OutfitImage';

interface Props {
  collection: Collection;
  outfits: OutfitView[];
  onPress: () => void;
}

const COVER_COUNT = 4;

export function CollectionCard({ collection, outfits, onPress }: Props): ReactElement {
  const styles = useStyles();
  const summary = useCollectionSummary(collection, outfits);
  const { label, icon } = COLLECTION_TYPE_OPTIONS[collection.type];

  return (
    <FadingPressable
      aria-label={`${collection.name}, ${label}, ${summary}`}
      onPress={onPress}
      style={styles.card}
    >
      <View style={styles.covers}>
        {Array.from({ length: COVER_COUNT }, (_value, index) => (
          <View key={index} style={styles.cover}>
            {index < outfits.length && (
              <OutfitImage outfit={outfits[index]} style={styles.coverImage} />
            )}
            {index === outfits.length && <Icon name="plus" color="foregroundMuted" />}
          </View>
        ))}
      </View>
      <View style={styles.footer}>
        <View style={styles.texts}>
          <Text variant="section" numberOfLines={2}>
            {collection.name}
          </Text>
          <Text variant="caption" color="foregroundMuted">
            {summary}
          </Text>
        </View>
        <View style={styles.type}>
          <Icon name={icon} size={16} />
          <Text variant="label" maxFontSizeMultiplier={fontScaleLimits.compact}>
            {label}
          </Text>
        </View>
      </View>
    </FadingPressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    flexGrow: 1,
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.lg,
    backgroundColor: colors.surface,
  },
  covers: { flexDirection: 'row', gap: 6 },
  cover: {
    flex: 1,
    aspectRatio: CANVAS_ASPECT_RATIO,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.md,
    backgroundColor: colors.background,
  },
  coverImage: { width: '100%' },
  footer: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  texts: { flex: 1, gap: spacing.xxs },
  type: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radii.md,
    backgroundColor: colors.background,
  },
}));
