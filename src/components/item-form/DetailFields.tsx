import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';

import type { ItemView } from '../../db/itemRepository';
import { useToday } from '../../hooks/useToday';
import { CatalogField } from '../catalog/CatalogField';
import { DateField } from '../common/DateField';
import { Field } from '../common/Field';
import { SectionHeader } from '../common/SectionHeader';
import { SeasonChips } from '../items/SeasonChips';
import { ColorField } from './ColorField';
import { LabelField } from './LabelField';
import { PriceField } from './PriceField';
import type { ItemFormState } from './RequiredFields';

interface Props {
  form: ItemFormState;
  item: ItemView | null;
  knownLabels: string[];
}

/** The optional fields. */
export function DetailFields({ form, item, knownLabels }: Props): ReactElement {
  const { control } = form;
  const today = useToday();

  return (
    <>
      <SectionHeader title="Optional details" />
      <Controller
        control={control}
        name="colors"
        render={({ field }) => (
          <ColorField colors={field.value} savedItem={item} onChange={field.onChange} />
        )}
      />
      <Controller
        control={control}
        name="seasons"
        render={({ field }) => (
          <Field label="Seasons" hint="Choose none for all year.">
            <SeasonChips seasons={field.value} onChange={field.onChange} />
          </Field>
        )}
      />
      <Controller
        control={control}
        name="brandId"
        render={({ field }) => (
          <CatalogField
            kind="brand"
            selectedIds={field.value ? [field.value] : []}
            onChange={([brandId]) => field.onChange(brandId ?? null)}
          />
        )}
      />
      <Controller
        control={control}
        name="materialIds"
        render={({ field }) => (
          <CatalogField kind="material" selectedIds={field.value} onChange={field.onChange} />
        )}
      />
      <PriceField form={form} />
      <Controller
        control={control}
        name="purchaseDate"
        render={({ field }) => (
          <DateField
            label="Purchase date"
            value={field.value}
            maximumDate={today}
            onChange={field.onChange}
          />
        )}
      />
      <LabelField form={form} knownLabels={knownLabels} />
    </>
  );
}
