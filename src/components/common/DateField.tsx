import { useState, type ReactElement } from 'react';

import { useServices } from '../../contexts/ServicesContext';
import { formatCalendarDate, toCalendarDate } from '../../domain/dates';
import type { FieldTexts } from './Field';
import { SelectField } from './SelectField';

/** Every date is a `YYYY-MM-DD` calendar date. */
interface Props extends FieldTexts {
  value: string | null;
  onChange: (date: string | null) => void;
  /** Where the picker opens while `value` is null. Defaults to today. */
  suggestedDate?: string;
  minimumDate?: string;
  maximumDate?: string;
}

const DATE_FORMAT = { day: 'numeric', month: 'short', year: 'numeric' } as const;

export function DateField({
  value,
  onChange,
  suggestedDate,
  minimumDate,
  maximumDate,
  ...texts
}: Props): ReactElement {
  const { clock, locale, datePicker: DatePicker } = useServices();
  const [isPicking, setIsPicking] = useState(false);
  const dateLabel = value && formatCalendarDate(value, DATE_FORMAT, locale.languageTag);

  function handleSelect(date: string): void {
    setIsPicking(false);
    onChange(date);
  }

  return (
    <>
      <SelectField
        {...texts}
        value={dateLabel}
        placeholder="Add a date"
        icon="calendar-blank-outline"
        onPress={() => setIsPicking(true)}
        onClear={() => onChange(null)}
      />
      {isPicking && (
        <DatePicker
          title={texts.label}
          initialDate={value ?? suggestedDate ?? toCalendarDate(clock.now())}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          onSelect={handleSelect}
          onCancel={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
