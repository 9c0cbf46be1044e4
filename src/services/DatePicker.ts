import type { ComponentType } from 'react';

/** Every date is a `YYYY-MM-DD` calendar date. */
export interface DatePickerProps {
  title: string;
  initialDate: string;
  minimumDate?: string;
  maximumDate?: string;
  onSelect: (date: string) => void;
  onCancel: () => void;
}

/**
 * Opens when mounted and calls either `onSelect` or `onCancel` once it has closed.
 * It is a component because iOS has no imperative date picker. Forms use it through `DateField`.
 */
export type DatePicker = ComponentType<DatePickerProps>;
