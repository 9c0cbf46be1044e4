import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../../contexts/ServicesContext';
import { useShowToast } from '../../contexts/ToastContext';
import { formatCalendarDate } from '../../domain/dates';
import { createOutfitSeed, type Suggestion, type SuggestionDay } from '../../domain/suggestions';
import { useAction } from '../../hooks/useAction';
import { useSaveSuggestions } from '../../hooks/useSaveSuggestions';
import { spacing } from '../../styles/layout';
import { Button } from '../common/Button';

interface Props {
  suggestion: Suggestion;
  day: SuggestionDay;
}

export function SuggestionActions({ suggestion: { itemIds }, day }: Props): ReactElement {
  const navigation = useNavigation();
  const { locale, datePicker: DatePicker } = useServices();
  const showToast = useShowToast();
  const { planOutfit } = useSaveSuggestions();
  const [isPickingDate, setIsPickingDate] = useState(false);

  const plan = useAction(async (date: string) => {
    setIsPickingDate(false);
    if (!(await planOutfit({ day, itemIds }, date))) return;
    const dateText = formatCalendarDate(date, 'longWeekday', locale.languageTag);
    showToast({ message: `Planned for ${dateText}` });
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
          onSelect={plan.run}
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
