import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAccount } from '../../contexts/AccountContext';
import { useServices } from '../../contexts/ServicesContext';
import { useShowToast } from '../../contexts/ToastContext';
import { readPlannedOutfits } from '../../db/suggestionRepository';
import { formatCalendarDate } from '../../domain/dates';
import { createOutfitSeed, type Suggestion, type SuggestionDay } from '../../domain/suggestions';
import { useAction } from '../../hooks/useAction';
import { useAssignOutfit } from '../../hooks/useAssignOutfit';
import { useSaveSuggestions } from '../../hooks/useSaveSuggestions';
import { spacing } from '../../styles/layout';
import { Button } from '../common/Button';

interface Props {
  suggestion: Suggestion;
  day: SuggestionDay;
}

export function SuggestionActions({ suggestion: { itemIds }, day }: Props): ReactElement {
  const navigation = useNavigation();
  const { database } = useAccount();
  const { dialogs, locale, datePicker: DatePicker } = useServices();
  const showToast = useShowToast();
  const { saveOutfit } = useSaveSuggestions();
  const assignOutfit = useAssignOutfit();
  const [isPickingDate, setIsPickingDate] = useState(false);

  const planOutfit = useAction(async (date: string) => {
    setIsPickingDate(false);
    const dateText = formatCalendarDate(date, 'longWeekday', locale.languageTag);
    const plannedOutfit = (await readPlannedOutfits(database.reader, [date]))[date];
    const isAllowed =
      !plannedOutfit ||
      (await dialogs.confirm({
        title: 'Replace the planned outfit?',
        message: `“${plannedOutfit.name}” is planned for ${dateText}.`,
        confirmLabel: 'Replace',
      }));
    if (isAllowed && (await assignOutfit(date, await saveOutfit({ day, itemIds })))) {
      showToast({ message: `Planned for ${dateText}` });
    }
  });

  return (
    <View style={styles.row}>
      <Button
        variant="secondary"
        icon="calendar-plus"
        label="Plan"
        accessibilityLabel="Plan for a day"
        onPress={() => setIsPickingDate(true)}
        style={styles.plan}
      />
      <Button
        label="Open in canvas"
        onPress={() => navigation.navigate('OutfitEditor', { itemIds, ...createOutfitSeed(day) })}
        style={styles.open}
      />
      {isPickingDate && (
        <DatePicker
          title="Plan for a day"
          initialDate={day.date}
          minimumDate={day.date}
          onSelect={planOutfit.run}
          onCancel={() => setIsPickingDate(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  plan: { flexGrow: 1 },
  open: { flexGrow: 12 },
});
