import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import type { ItemView } from '../../db/itemRepository';
import { arrangePieces } from '../../domain/canvas/arrange';
import type { MediaSize } from '../../domain/entities';
import type { Suggestion } from '../../domain/suggestions';
import { radii } from '../../styles/layout';
import { OutfitDrawing } from '../outfits/OutfitDrawing';

interface Props {
  suggestion: Suggestion;
  /** May contain items of other suggestions. */
  items: readonly ItemView[];
  photoSize: MediaSize;
  style?: StyleProp<ViewStyle>;
}

/** The items of `suggestion` that still exist, in its order. */
export function selectItems(suggestion: Suggestion, items: readonly ItemView[]): ItemView[] {
  return suggestion.itemIds.flatMap((itemId) => items.find(({ id }) => id === itemId) ?? []);
}

export function formatItemNames(suggestion: Suggestion, items: readonly ItemView[]): string {
  return selectItems(suggestion, items)
    .map(({ name }) => name)
    .join(', ');
}

export function SuggestionDrawing({ suggestion, items, photoSize, style }: Props): ReactElement {
  return (
    <OutfitDrawing
      pieces={arrangePieces(selectItems(suggestion, items))}
      items={items}
      photoSize={photoSize}
      style={[styles.drawing, style]}
    />
  );
}

const styles = StyleSheet.create({ drawing: { borderRadius: radii.md } });
