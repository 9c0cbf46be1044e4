import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLLECTION_TYPE_OPTIONS } from '../../data/collectionTypes';
import type { OutfitView } from '../../db/outfitRepository';
import { countCombinations, listDistinctItems } from '../../domain/collections';
import type { Collection } from '../../domain/entities';
import { formatCount } from '../../domain/text';
import { useCollectionSummary } from '../../hooks/useCollectionSummary';
import { GUTTER, spacing } from '../../styles/layout';
import { fontScaleLimits } from '../../styles/typography';
import { Banner } from '../common/Banner';
import { Text } from '../common/Text';

interface Props {
  collection: Collection;
  outfits: OutfitView[];
}

export function CollectionHeading({ collection, outfits }: Props): ReactElement {
  const { name, type, destination } = collection;
  const summary = useCollectionSummary(collection, outfits);
  const items = listDistinctItems(outfits);
  const combinationCount = countCombinations(items);
  const kind = destination
    ? `Trip to ${destination.name}, ${destination.country}`
    : COLLECTION_TYPE_OPTIONS[type].label;

  return (
    <View style={styles.heading}>
      <Text role="heading" variant="heading" maxFontSizeMultiplier={fontScaleLimits.compact}>
        {name}
      </Text>
      <Text
        variant="detail"
        color="foregroundMuted"
        maxFontSizeMultiplier={fontScaleLimits.compact}
      >
        {kind}
        {'\n'}
        {summary}
      </Text>
      {type === 'capsule' && combinationCount > outfits.length && (
        <Banner
          tone="accent"
          icon="hanger"
          message={`These ${formatCount(items.length, 'item')} can make ${formatCount(combinationCount, 'outfit')}.`}
          style={styles.banner}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.xs, paddingHorizontal: GUTTER, paddingBottom: spacing.md },
  banner: { marginTop: spacing.sm },
});
