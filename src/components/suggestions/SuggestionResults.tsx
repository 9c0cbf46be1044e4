import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import type { Suggestion } from '../../domain/suggestions';
import { useItemsByIds } from '../../hooks/useItems';
import { GUTTER, sizes, spacing } from '../../styles/layout';
import { Text } from '../common/Text';
import { SeedToggleList } from './SeedToggleList';
import { SuggestionCarousel } from './SuggestionCarousel';
import { SuggestionSkeleton } from './SuggestionSkeleton';
import { selectItems } from './SuggestionDrawing';
import type { CarouselLayout } from './useCarouselLayout';
import type { SuggestionForm } from './useSuggestionForm';

interface Props {
  suggestions: readonly Suggestion[];
  form: SuggestionForm;
  layout: CarouselLayout;
  selectedIndex: number;
  onSelect: (index: number) => void;
  canRequest: boolean;
  onRequest: () => void;
}

export function SuggestionResults({ form, ...carouselProps }: Props): ReactElement {
  const { suggestions, selectedIndex, layout } = carouselProps;
  const items = useItemsByIds([...new Set(suggestions.flatMap(({ itemIds }) => itemIds))]);
  const selected = suggestions[selectedIndex];
  if (!items) return <SuggestionSkeleton cardWidth={layout.cardWidth} />;

  return (
    <ScrollView contentContainerStyle={styles.content}>
      <SuggestionCarousel {...carouselProps} items={items} />
      <SeedToggleList
        items={selectItems(selected, items)}
        seedItemIds={form.seedIds}
        onToggle={form.toggleSeed}
      />
      <Text variant="caption" color="foregroundMuted" style={styles.text}>
        Tap a piece to keep it when you ask again.
      </Text>
      <Text style={[styles.text, styles.reason]}>{selected.reason}</Text>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xs, paddingVertical: spacing.sm },
  text: { maxWidth: sizes.formMaxWidth, paddingHorizontal: GUTTER },
  reason: { paddingTop: spacing.xs },
});
