import { useState, type ReactElement } from 'react';

import { useSheet } from '../../hooks/useSheet';
import type { DatePickerProps } from '../../services/DatePicker';
import { Button } from './Button';
import { Sheet } from './Sheet';

interface Props extends DatePickerProps {
  renderCalendar: (date: string, onChange: (date: string) => void) => ReactElement;
}

/** Makes a `DatePicker` of an inline calendar control, on platforms without a date dialog. */
export function DatePickerSheet({
  title,
  initialDate,
  onSelect,
  onCancel,
  renderCalendar,
}: Props): ReactElement {
  const sheet = useSheet({ isInitiallyOpen: true });
  const [date, setDate] = useState(initialDate);

  return (
    <Sheet
      controller={{ ...sheet, close: () => sheet.closeThen(onCancel) }}
      title={title}
      footer={<Button label="Done" onPress={() => sheet.closeThen(() => onSelect(date))} />}
    >
      {renderCalendar(date, setDate)}
    </Sheet>
  );
}
