import type { ReactElement } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';

import { GARMENT_TYPE_LABELS } from '../../data/wardrobeLabels';
import type { Category, ItemFields } from '../../domain/entities';
import type { ItemFormValues } from '../../domain/itemForm';
import { FIELD_LIMITS, GARMENT_TYPES_BY_CATEGORY } from '../../generated/vocabulary';
import { Chip } from '../common/Chip';
import { ChipRow } from '../common/ChipRow';
import { ControlledTextField } from '../common/ControlledTextField';
import { Field } from '../common/Field';
import { CategoryChips } from '../items/CategoryChips';

export type ItemFormState = UseFormReturn<ItemFormValues, unknown, ItemFields>;

/** The name and the category, followed by the garment types of that category. */
export function RequiredFields({ form: { control } }: { form: ItemFormState }): ReactElement {
  const { field: category, fieldState: categoryState } = useController({
    control,
    name: 'category',
  });
  const { field: garmentType } = useController({ control, name: 'garmentType' });

  function changeCategory(value: Category): void {
    if (value !== category.value) garmentType.onChange(null);
    category.onChange(value);
  }

  return (
    <>
      <ControlledTextField
        control={control}
        name="name"
        label="Name"
        placeholder="Striped linen shirt"
        maxLength={FIELD_LIMITS.nameLength}
        returnKeyType="done"
      />
      <Field label="Category" error={categoryState.error?.message}>
        <CategoryChips category={category.value} onChange={changeCategory} />
      </Field>
      {category.value && (
        <Field
          label="Type"
          hint="Optional. It helps suggestions match the weather and the occasion."
        >
          <ChipRow layout="wrap">
            {GARMENT_TYPES_BY_CATEGORY[category.value].map((type) => (
              <Chip
                key={type}
                label={GARMENT_TYPE_LABELS[type]}
                isSelected={type === garmentType.value}
                onPress={() => garmentType.onChange(type === garmentType.value ? null : type)}
              />
            ))}
          </ChipRow>
        </Field>
      )}
    </>
  );
}
