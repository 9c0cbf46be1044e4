import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';

import { findSameLabel, labelSchema } from '../../domain/labels';
import { spacing } from '../../styles/layout';
import { Button } from '../common/Button';
import { Chip } from '../common/Chip';
import { ChipRow } from '../common/ChipRow';
import { ControlledTextField } from '../common/ControlledTextField';
import { Field } from '../common/Field';

interface Props {
  label: string;
  otherLabels: string[];
  onRename: (name: string) => void;
  onDelete: () => void;
}

const labelFormSchema = z.object({ name: labelSchema });

/** Renames a label. Choosing or typing the name of another label merges it into that one. */
export function LabelEditor({ label, otherLabels, onRename, onDelete }: Props): ReactElement {
  const { control, handleSubmit, setValue } = useForm({
    resolver: zodResolver(labelFormSchema),
    defaultValues: { name: label },
  });
  const typedName = useWatch({ control, name: 'name' });
  const mergeTarget = findSameLabel(otherLabels, typedName.trim());
  const submitForm = handleSubmit(({ name }) => onRename(findSameLabel(otherLabels, name) ?? name));

  return (
    <>
      <ControlledTextField
        control={control}
        name="name"
        label="Name"
        returnKeyType="done"
        onSubmitEditing={() => submitForm()}
      />
      {otherLabels.length > 0 && (
        <Field label="Or merge it into">
          <ChipRow layout="wrap">
            {otherLabels.map((name) => (
              <Chip
                key={name}
                variant="radio"
                label={name}
                isSelected={name === mergeTarget}
                onPress={() => setValue('name', name === mergeTarget ? label : name)}
              />
            ))}
          </ChipRow>
        </Field>
      )}
      <View style={styles.actions}>
        <Button
          label={mergeTarget ? `Merge into “${mergeTarget}”` : 'Rename'}
          onPress={() => submitForm()}
        />
        <Button label="Delete label" variant="destructive" onPress={onDelete} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.sm },
});
