import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ItemView } from '../../db/itemRepository';
import type { Suggestion } from '../../domain/suggestions';
import type { SheetController } from '../../hooks/useSheet';
import { spacing } from '../../styles/layout';
import { FadingPressable } from '../common/FadingPressable';
import { SelectionMark } from '../common/SelectionMark';
import { Sheet } from '../common/Sheet';
import { formatItemNames, SuggestionDrawing } from '../suggestions/SuggestionDrawing';

interface Props {
  controller: SheetController;
  title: string;
  options: readonly Suggestion[];
  selectedOption: Suggestion;
  items: readonly ItemView[];
  onSelect: (option: Suggestion) => void;
}

export function AlternativeSheet({
  controller,
  title,
  options,
  selectedOption,
  items,
  onSelect,
}: Props): ReactElement {
  function selectOption(option: Suggestion): void {
    onSelect(option);
    controller.close();
  }

  return (
    <Sheet controller={controller} title={title}>
      <View role="radiogroup" style={styles.grid}>
        {options.map((option) => (
          <FadingPressable
            key={option.itemIds.join()}
            role="radio"
            aria-label={formatItemNames(option, items)}
            aria-checked={option === selectedOption}
            onPress={() => selectOption(option)}
            style={styles.card}
          >
            <SuggestionDrawing suggestion={option} items={items} photoSize="thumbnail" />
            {option === selectedOption && <SelectionMark />}
          </FadingPressable>
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: spacing.md,
  },
  card: { width: '48.3%' },
});
