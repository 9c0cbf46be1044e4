import DateTimePicker from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { DatePickerSheet } from '../../components/common/DatePickerSheet';
import { useTheme } from '../../contexts/ThemeContext';
import { parseCalendarDate, toCalendarDate } from '../../domain/dates';
import type { DatePickerProps } from '../DatePicker';

/** Android's date dialog, or iOS's inline calendar in a sheet. */
export function SystemDatePicker(props: DatePickerProps): ReactElement {
  const { colors } = useTheme();

  function renderCalendar(date: string, onChange: (date: string) => void): ReactElement {
    return (
      <DateTimePicker
        mode="date"
        display={Platform.OS === 'ios' ? 'inline' : 'default'}
        value={parseCalendarDate(date)}
        minimumDate={props.minimumDate ? parseCalendarDate(props.minimumDate) : undefined}
        maximumDate={props.maximumDate ? parseCalendarDate(props.maximumDate) : undefined}
        accentColor={colors.foreground}
        onValueChange={(_, value) => onChange(toCalendarDate(value))}
        onDismiss={props.onCancel}
        style={styles.calendar}
      />
    );
  }

  if (Platform.OS === 'android') return renderCalendar(props.initialDate, props.onSelect);
  return <DatePickerSheet {...props} renderCalendar={renderCalendar} />;
}

const styles = StyleSheet.create({
  calendar: { alignSelf: 'center' },
});
