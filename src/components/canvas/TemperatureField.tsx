import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import {
  formatDegrees,
  parseTemperature,
  stepTemperature,
  type TemperatureUnit,
} from '../../domain/temperature';
import { spacing } from '../../styles/layout';
import { IconButton } from '../common/IconButton';
import { Text } from '../common/Text';
import { TextInput } from '../common/TextInput';
import { useFieldBoxStyles } from '../common/useFieldBoxStyles';

interface Props {
  label: 'Lowest' | 'Highest';
  /** Whole degrees of `unit`, as typed. */
  text: string;
  unit: TemperatureUnit;
  /** The value that the first step sets in a blank field. */
  initialCelsius: number;
  isInvalid: boolean;
  onChangeText: (text: string) => void;
  onBlur: () => void;
}

const MAX_TEXT_LENGTH = 4;

export function TemperatureField({
  label,
  text,
  unit,
  initialCelsius,
  isInvalid,
  onChangeText,
  onBlur,
}: Props): ReactElement {
  const boxStyles = useFieldBoxStyles();
  const celsius = parseTemperature(text, unit);
  const name = `${label.toLowerCase()} temperature`;

  function stepValue(direction: 1 | -1): void {
    onChangeText(
      formatDegrees(celsius === null ? initialCelsius : stepTemperature(celsius, direction), unit),
    );
    onBlur();
  }

  function handleBlur(): void {
    // A °F value between two whole °C shows the value that will be stored.
    if (celsius !== null) onChangeText(formatDegrees(celsius, unit));
    onBlur();
  }

  return (
    <View style={styles.field}>
      <Text variant="caption" color="foregroundMuted">
        {label}
      </Text>
      <View style={[boxStyles.box, isInvalid && boxStyles.invalid]}>
        <IconButton
          icon="minus"
          iconSize={20}
          label={`Decrease the ${name}`}
          onPress={() => stepValue(-1)}
        />
        <TextInput
          aria-label={`${label} temperature`}
          placeholder="Any"
          value={text}
          maxLength={MAX_TEXT_LENGTH}
          // The numeric keypad of iOS has no minus sign.
          keyboardType={Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric'}
          selectTextOnFocus
          onChangeText={onChangeText}
          onBlur={handleBlur}
          style={styles.input}
        />
        <IconButton
          icon="plus"
          iconSize={20}
          label={`Increase the ${name}`}
          onPress={() => stepValue(1)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { flex: 1, gap: spacing.xs },
  input: { paddingVertical: spacing.md, textAlign: 'center' },
});
