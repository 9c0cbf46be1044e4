import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import type { OutfitView } from '../../db/outfitRepository';
import { GUTTER, spacing } from '../../styles/layout';
import { FadingPressable } from '../common/FadingPressable';
import { OutfitImage } from './OutfitImage';

interface Props {
  outfits: OutfitView[];
  onPress: (outfitId: string) => void;
}

const IMAGE_WIDTH = 96;

/** A horizontal list that spans the screen and has its own gutters. */
export function OutfitStrip({ outfits, onPress }: Props): ReactElement {
  return (
    <FlatList
      horizontal
      showsHorizontalScrollIndicator={false}
      data={outfits}
      contentContainerStyle={styles.content}
      renderItem={({ item: outfit }) => (
        <FadingPressable
          aria-label={outfit.name}
          onPress={() => onPress(outfit.id)}
          style={styles.cell}
        >
          <OutfitImage outfit={outfit} />
        </FadingPressable>
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, paddingHorizontal: GUTTER },
  cell: { width: IMAGE_WIDTH },
});
