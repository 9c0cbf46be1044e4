import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../../contexts/ServicesContext';
import { OCCASION_LABELS } from '../../data/wardrobeLabels';
import type { ItemView } from '../../db/itemRepository';
import { formatCalendarDate } from '../../domain/dates';
import type { DayProposal, Suggestion } from '../../domain/suggestions';
import { useSheet } from '../../hooks/useSheet';
import { Chip } from '../common/Chip';
import { ChipRow } from '../common/ChipRow';
import { Text } from '../common/Text';
import { formatItemNames, SuggestionDrawing } from '../suggestions/SuggestionDrawing';
import { AlternativeSheet } from './AlternativeSheet';
import { DayRow } from './DayRow';

interface Props {
  proposal: DayProposal;
  selectedOption: Suggestion;
  allowedOptions: readonly Suggestion[];
  items: readonly ItemView[];
  isSkipped: boolean;
  onSelect: (option: Suggestion) => void;
  onToggleSkipped: () => void;
}

export function ProposedDayRow({
  proposal,
  selectedOption,
  allowedOptions,
  items,
  isSkipped,
  onSelect,
  onToggleSkipped,
}: Props): ReactElement {
  const { locale } = useServices();
  const sheet = useSheet();
  const dateText = formatCalendarDate(proposal.date, 'longWeekday', locale.languageTag);
  const toggleLabel = isSkipped ? 'Include' : 'Skip';
  const drawing = (
    <View
      accessible
      role="img"
      aria-label={formatItemNames(selectedOption, items)}
      style={[styles.drawing, isSkipped && styles.skipped]}
    >
      <SuggestionDrawing suggestion={selectedOption} items={items} photoSize="thumbnail" />
    </View>
  );

  return (
    <DayRow
      date={proposal.date}
      weather={proposal}
      note={OCCASION_LABELS[proposal.occasion]}
      leading={drawing}
    >
      <Text variant="detail">{isSkipped ? 'This day stays open.' : selectedOption.reason}</Text>
      <ChipRow layout="wrap">
        {!isSkipped && allowedOptions.length > 1 && (
          <Chip
            variant="action"
            icon="swap-horizontal"
            label="Change"
            accessibilityLabel={`Change ${dateText}`}
            onPress={sheet.open}
          />
        )}
        <Chip
          variant="action"
          label={toggleLabel}
          accessibilityLabel={`${toggleLabel} ${dateText}`}
          onPress={onToggleSkipped}
        />
      </ChipRow>
      <AlternativeSheet
        controller={sheet}
        title={dateText}
        options={allowedOptions}
        selectedOption={selectedOption}
        items={items}
        onSelect={onSelect}
      />
    </DayRow>
  );
}

const styles = StyleSheet.create({
  drawing: { width: '36%', alignSelf: 'flex-start' },
  skipped: { opacity: 0.35 },
});
