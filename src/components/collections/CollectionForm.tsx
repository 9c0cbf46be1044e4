import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';

import { COLLECTION_TYPE_OPTIONS } from '../../data/collectionTypes';
import { collectionFormSchema, type CollectionFormValues } from '../../domain/collectionForm';
import { COLLECTION_TYPES } from '../../generated/vocabulary';
import { useAction } from '../../hooks/useAction';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { Button } from '../common/Button';
import { Chip } from '../common/Chip';
import { ChipRow } from '../common/ChipRow';
import { ControlledTextField } from '../common/ControlledTextField';
import { DateField } from '../common/DateField';
import { Field } from '../common/Field';
import { FormScreen } from '../common/FormScreen';
import { StackHeader } from '../common/StackHeader';
import { DestinationField } from './DestinationField';

interface Props {
  title: string;
  initialValues: CollectionFormValues;
  onSave: (values: CollectionFormValues) => Promise<void>;
  onSaved: () => void;
}

export function CollectionForm({ title, initialValues, onSave, onSaved }: Props): ReactElement {
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(collectionFormSchema),
    defaultValues: initialValues,
  });
  const [type, startDate] = useWatch({ control, name: ['type', 'startDate'] });
  const { allowLeaving } = useDiscardGuard(formState.isDirty);

  const save = useAction(() =>
    handleSubmit(async (values) => {
      await onSave(values);
      allowLeaving();
      onSaved();
    })(),
  );

  return (
    <FormScreen
      header={<StackHeader title={title} leading="close" />}
      footer={<Button label="Save" isLoading={save.isRunning} onPress={() => save.run()} />}
    >
      <ControlledTextField
        control={control}
        name="name"
        label="Name"
        placeholder="Weekend away"
        autoCapitalize="sentences"
      />
      <Controller
        control={control}
        name="type"
        render={({ field }) => (
          <Field label="Type">
            <ChipRow layout="wrap">
              {COLLECTION_TYPES.map((value) => (
                <Chip
                  key={value}
                  variant="radio"
                  {...COLLECTION_TYPE_OPTIONS[value]}
                  isSelected={field.value === value}
                  onPress={() => field.onChange(value)}
                />
              ))}
            </ChipRow>
          </Field>
        )}
      />
      {type === 'trip' && (
        <Controller
          control={control}
          name="destination"
          render={({ field }) => <DestinationField value={field.value} onChange={field.onChange} />}
        />
      )}
      <Controller
        control={control}
        name="startDate"
        rules={{ deps: 'endDate' }}
        render={({ field }) => (
          <DateField label="Start date" value={field.value} onChange={field.onChange} />
        )}
      />
      <Controller
        control={control}
        name="endDate"
        render={({ field, fieldState }) => (
          <DateField
            label="End date"
            value={field.value}
            suggestedDate={startDate ?? undefined}
            error={fieldState.error?.message}
            onChange={field.onChange}
          />
        )}
      />
    </FormScreen>
  );
}
