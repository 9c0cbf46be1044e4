import { useRef, type ReactElement } from 'react';
import {
  ScrollView,
  StyleSheet,
  View,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
} from 'react-native';

import type { ItemView } from '../../db/itemRepository';
import { clamp } from '../../domain/clamp';
import type { Suggestion } from '../../domain/suggestions';
import { GUTTER, radii, spacing } from '../../styles/layout';
import { Button } from '../common/Button';
import { FadingPressable } from '../common/FadingPressable';
import { IconButton } from '../common/IconButton';
import { Text } from '../common/Text';
import { formatItemNames, SuggestionDrawing } from './SuggestionDrawing';
import type { CarouselLayout } from './useCarouselLayout';

interface Props {
  suggestions: readonly Suggestion[];
  items: readonly ItemView[];
  layout: CarouselLayout;
  selectedIndex: number;
  onSelect: (index: number) => void;
  canRequest: boolean;
  onRequest: () => void;
}

const CARD_GAP = spacing.md;
const SCROLL_EVENT_INTERVAL_MS = 32;

export function SuggestionCarousel({
  suggestions,
  items,
  layout: { cardWidth, viewportWidth },
  selectedIndex,
  onSelect,
  canRequest,
  onRequest,
}: Props): ReactElement {
  const scrollView = useRef<ScrollView>(null);
  // While a button scrolls the cards, the cards that pass by must not become the selection.
  const targetIndex = useRef<number | null>(null);
  const pageWidth = cardWidth + CARD_GAP;
  const lastIndex = suggestions.length - 1;

  function showCard(index: number): void {
    targetIndex.current = index === selectedIndex ? null : index;
    onSelect(index);
    scrollView.current?.scrollTo({ x: index * pageWidth });
  }

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const page = Math.round(nativeEvent.contentOffset.x / pageWidth);
    const index = clamp(page, 0, lastIndex);
    if (targetIndex.current === index) targetIndex.current = null;
    if (targetIndex.current === null) onSelect(index);
  }

  return (
    <View style={styles.column}>
      <ScrollView
        ref={scrollView}
        horizontal
        showsHorizontalScrollIndicator={false}
        snapToInterval={pageWidth}
        decelerationRate="fast"
        scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
        onScroll={handleScroll}
        // A banner or a rotation resizes the cards, which moves the selected one.
        onContentSizeChange={() =>
          scrollView.current?.scrollTo({ x: selectedIndex * pageWidth, animated: false })
        }
        onScrollBeginDrag={() => (targetIndex.current = null)}
        // The trailing space lets the last card reach the left edge.
        contentContainerStyle={[styles.cards, { paddingRight: viewportWidth - cardWidth - GUTTER }]}
      >
        {suggestions.map((suggestion, index) => (
          <FadingPressable
            key={index}
            aria-label={`Outfit ${index + 1}: ${formatItemNames(suggestion, items)}`}
            aria-selected={index === selectedIndex}
            onPress={() => showCard(index)}
          >
            <SuggestionDrawing
              suggestion={suggestion}
              items={items}
              photoSize="canvas"
              style={[styles.card, { width: cardWidth }, index !== selectedIndex && styles.dimmed]}
            />
          </FadingPressable>
        ))}
      </ScrollView>
      <View style={styles.controls}>
        <View style={styles.pager}>
          <IconButton
            icon="chevron-left"
            label="Previous outfit"
            isDisabled={selectedIndex === 0}
            onPress={() => showCard(selectedIndex - 1)}
          />
          <Text variant="label" color="foregroundMuted" aria-live="polite">
            {selectedIndex + 1} of {suggestions.length}
          </Text>
          <IconButton
            icon="chevron-right"
            label="Next outfit"
            isDisabled={selectedIndex === lastIndex}
            onPress={() => showCard(selectedIndex + 1)}
          />
        </View>
        <Button
          variant="text"
          size="compact"
          icon="refresh"
          label="Ask again"
          isDisabled={!canRequest}
          onPress={onRequest}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: spacing.xxs },
  cards: { gap: CARD_GAP, paddingLeft: GUTTER },
  card: { borderRadius: radii.lg },
  dimmed: { opacity: 0.6 },
  controls: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: spacing.xs,
    paddingRight: spacing.sm,
  },
  pager: { flexDirection: 'row', alignItems: 'center' },
});
