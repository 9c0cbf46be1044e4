import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';

import type { OutfitDetails } from '../domain/outfitDraft';
import {
  createContextFormSchema,
  type ContextFormInput,
  type ContextFormOutput,
} from '../domain/outfitForms';
import { formatDegrees, type TemperatureUnit } from '../domain/temperature';

export type ContextForm = UseFormReturn<ContextFormInput, unknown, ContextFormOutput>;

/**
 * The name, occasion and temperature form. It outlives its sheet, so closing the sheet loses no
 * input. Valid values reach `onChange` as they are typed.
 */
export function useContextForm(
  details: OutfitDetails,
  unit: TemperatureUnit,
  onChange: (values: ContextFormOutput) => void,
): ContextForm {
  const [schema] = useState(() => createContextFormSchema(unit));
  const formatBound = (celsius: number | null): string =>
    celsius === null ? '' : formatDegrees(celsius, unit);
  const form = useForm({
    resolver: zodResolver(schema),
    mode: 'onTouched',
    defaultValues: {
      name: details.name,
      occasion: details.occasion,
      tempMin: formatBound(details.tempMinC),
      tempMax: formatBound(details.tempMaxC),
    },
  });

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ values }) => {
          const result = schema.safeParse(values);
          if (result.success) onChange(result.data);
        },
      }),
    [form, schema, onChange],
  );

  return form;
}
