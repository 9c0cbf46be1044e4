import type { CSSProperties, ReactElement } from 'react';

import { DatePickerSheet } from '../../src/components/common/DatePickerSheet';
import type { DatePickerProps } from '../../src/services/DatePicker';
import { fontFamilies } from '../../src/styles/typography';

export function BrowserDatePicker(props: DatePickerProps): ReactElement {
  return (
    <DatePickerSheet
      {...props}
      renderCalendar={(date, onChange) => (
        <input
          type="date"
          aria-label="Date"
          defaultValue={date}
          min={props.minimumDate}
          max={props.maximumDate}
          required
          onChange={({ target }) => target.validity.valid && onChange(target.value)}
          style={INPUT_STYLE}
        />
      )}
    />
  );
}

const INPUT_STYLE: CSSProperties = {
  colorScheme: 'light dark',
  padding: 14,
  font: `16px ${fontFamilies.regular}`,
};
