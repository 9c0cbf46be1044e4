import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { addLabel, resolveLabel } from '../../domain/itemForm';
import { toggleValue } from '../../domain/toggleValue';
import { FIELD_LIMITS } from '../../generated/vocabulary';
import { spacing } from '../../styles/layout';
import { Button } from '../common/Button';
import { Chip } from '../common/Chip';
import { ChipRow } from '../common/ChipRow';
import { TextField } from '../common/TextField';
import { LabelSuggestions } from '../items/LabelSuggestions';
import type { ItemFormState } from './RequiredFields';

interface Props {
  form: ItemFormState;
  knownLabels: string[];
}

export function LabelField({ form: { control }, knownLabels }: Props): ReactElement {
  const { field: labels } = useController({ control, name: 'labels' });
  const { field: text } = useController({ control, name: 'labelText' });
  const typedLabel = resolveLabel(text.value, knownLabels);
  const isFull = labels.value.length >= FIELD_LIMITS.labelCount;

  function appendLabel(label: string | null): void {
    labels.onChange(addLabel(labels.value, label));
    text.onChange('');
  }

  return (
    <View style={styles.field}>
      <TextField
        label="Labels"
        placeholder={
          isFull ? `Up to ${FIELD_LIMITS.labelCount} labels` : 'Work, Favorite, To repair'
        }
        editable={!isFull}
        maxLength={FIELD_LIMITS.labelLength}
        returnKeyType="done"
        submitBehavior={typedLabel ? 'submit' : 'blurAndSubmit'}
        value={text.value}
        onChangeText={text.onChange}
        onSubmitEditing={() => appendLabel(typedLabel)}
        trailing={
          typedLabel && (
            <Button
              label="Add"
              accessibilityLabel="Add label"
              variant="text"
              size="compact"
              onPress={() => appendLabel(typedLabel)}
            />
          )
        }
      />
      <View>
        <ChipRow layout="wrap">
          {labels.value.map((label) => (
            <Chip
              key={label}
              variant="action"
              icon="close"
              label={label}
              accessibilityLabel={`Remove label ${label}`}
              isSelected
              onPress={() => labels.onChange(toggleValue(labels.value, label))}
            />
          ))}
        </ChipRow>
        {!isFull && (
          <LabelSuggestions
            typedText={text.value}
            excludedLabels={labels.value}
            onSelect={appendLabel}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
});
