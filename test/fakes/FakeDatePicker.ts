import { createElement, type ReactElement } from 'react';

import type { DatePickerProps } from '../../src/services/DatePicker';

/** Select a date with `fireEvent.changeText(screen.getByLabelText('Date'), '2027-03-12')`. */
export function FakeDatePicker({ initialDate, onSelect }: DatePickerProps): ReactElement {
  // The host component's name, because tests in plain Node cannot import React Native.
  return createElement('TextInput', {
    'aria-label': 'Date',
    value: initialDate,
    onChangeText: onSelect,
  });
}
