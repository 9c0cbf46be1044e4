import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { DatePickerSheet } from '../../components/common/DatePickerSheet';
import { useTheme } from '../../contexts/ThemeContext';
import { parseCalendarDate, toCalendarDate } from '../../domain/dates';
import type { DatePickerProps } from '../DatePicker';

/** Android's date dialog, or iOS's inline calendar in a sheet. */
export function SystemDatePicker(props: DatePickerProps): ReactElement {
  return Platform.OS === 'android' ? <DateDialog {...props} /> : <CalendarSheet {...props} />;
}

function parseDateRange({ minimumDate, maximumDate }: DatePickerProps): {
  minimumDate?: Date;
  maximumDate?: Date;
} {
  return {
    minimumDate: minimumDate ? parseCalendarDate(minimumDate) : undefined,
    maximumDate: maximumDate ? parseCalendarDate(maximumDate) : undefined,
  };
}

// The library's component reopens the dialog whenever a handler changes, which resets the selection.
function DateDialog(props: DatePickerProps): null {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: 'date',
      value: parseCalendarDate(props.initialDate),
      ...parseDateRange(props),
      onValueChange: (_, value) => props.onSelect(toCalendarDate(value)),
      onDismiss: props.onCancel,
    }),
  );

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss('date');
  }, []);

  return null;
}

function CalendarSheet(props: DatePickerProps): ReactElement {
  const { colors } = useTheme();

  function renderCalendar(date: string, onChange: (date: string) => void): ReactElement {
    return (
      <DateTimePicker
        mode="date"
        display="inline"
        value={parseCalendarDate(date)}
        {...parseDateRange(props)}
        accentColor={colors.foreground}
        onValueChange={(_, value) => onChange(toCalendarDate(value))}
        style={styles.calendar}
      />
    );
  }

  return <DatePickerSheet {...props} renderCalendar={renderCalendar} />;
}

const styles = StyleSheet.create({
  calendar: { alignSelf: 'center' },
});
