import type { ReactElement } from 'react';
import { Controller, useFormState } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { OCCASION_LABELS } from '../../data/wardrobeLabels';
import type { TemperatureUnit } from '../../domain/temperature';
import { FIELD_LIMITS, OCCASIONS } from '../../generated/vocabulary';
import type { ContextForm } from '../../hooks/useContextForm';
import type { SheetController } from '../../hooks/useSheet';
import { spacing } from '../../styles/layout';
import { Button } from '../common/Button';
import { Chip } from '../common/Chip';
import { ChipRow } from '../common/ChipRow';
import { ControlledTextField } from '../common/ControlledTextField';
import { Field } from '../common/Field';
import { Sheet } from '../common/Sheet';
import { TemperatureField } from './TemperatureField';

interface Props {
  controller: SheetController;
  form: ContextForm;
  unit: TemperatureUnit;
  /** The name that the outfit gets if the field stays blank. */
  defaultName: string;
}

const TEMPERATURE_FIELDS = [
  { name: 'tempMin', label: 'Lowest', initialCelsius: 10 },
  { name: 'tempMax', label: 'Highest', initialCelsius: 20 },
] as const;

export function ContextSheet({ controller, form, unit, defaultName }: Props): ReactElement {
  const { control } = form;
  const { errors } = useFormState({ control });

  return (
    <Sheet
      controller={controller}
      title="Outfit details"
      footer={<Button label="Done" onPress={() => form.handleSubmit(controller.close)()} />}
    >
      <ControlledTextField
        control={control}
        name="name"
        label="Name"
        placeholder={defaultName}
        maxLength={FIELD_LIMITS.nameLength}
        returnKeyType="done"
      />
      <Field label="Occasion">
        <Controller
          control={control}
          name="occasion"
          render={({ field }) => (
            <ChipRow layout="wrap">
              {OCCASIONS.map((occasion) => (
                <Chip
                  key={occasion}
                  variant="radio"
                  label={OCCASION_LABELS[occasion]}
                  isSelected={field.value === occasion}
                  onPress={() => field.onChange(occasion)}
                />
              ))}
            </ChipRow>
          )}
        />
      </Field>
      <Field
        label={`Temperature (°${unit})`}
        error={errors.tempMin?.message ?? errors.tempMax?.message}
      >
        <View style={styles.range}>
          {TEMPERATURE_FIELDS.map(({ name, ...fieldProps }) => (
            <Controller
              key={name}
              control={control}
              name={name}
              // The error of a reversed range belongs to tempMin, whichever field is edited.
              rules={{ deps: 'tempMin' }}
              render={({ field, fieldState }) => (
                <TemperatureField
                  {...fieldProps}
                  text={field.value}
                  unit={unit}
                  isInvalid={fieldState.invalid}
                  onChangeText={field.onChange}
                  onBlur={field.onBlur}
                />
              )}
            />
          ))}
        </View>
      </Field>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  range: { flexDirection: 'row', gap: spacing.md },
});
