import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CODE_LENGTH } from '../../hooks/useCodeEntry';
import { spacing } from '../../styles/layout';
import { fontScaleLimits } from '../../styles/typography';
import { Field } from '../common/Field';
import { Text } from '../common/Text';
import { TextInput } from '../common/TextInput';
import { useFieldBoxStyles } from '../common/useFieldBoxStyles';

interface Props {
  value: string;
  error?: string;
  /** Receives the digits only, at most `CODE_LENGTH` of them. */
  onChange: (code: string) => void;
}

const LABEL = 'Sign-in code';

/** One box per digit, under a single input that handles typing, pasting and autofill. */
export function CodeInput({ value, error, onChange }: Props): ReactElement {
  const boxStyles = useFieldBoxStyles();

  return (
    <Field label={LABEL} isLabelHidden error={error}>
      <View>
        <View aria-hidden style={styles.digits}>
          {Array.from({ length: CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              style={[
                boxStyles.box,
                styles.digit,
                index === value.length && boxStyles.focused,
                Boolean(error) && boxStyles.invalid,
              ]}
            >
              <Text variant="heading" maxFontSizeMultiplier={fontScaleLimits.compact}>
                {value.charAt(index)}
              </Text>
            </View>
          ))}
        </View>
        <TextInput
          aria-label={LABEL}
          value={value}
          // `maxLength` would truncate a pasted code that contains spaces.
          onChangeText={(text) => onChange(text.replace(/\D/g, '').slice(0, CODE_LENGTH))}
          autoFocus
          inputMode="numeric"
          autoComplete="one-time-code"
          style={styles.input}
        />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  digits: { flexDirection: 'row', gap: spacing.sm },
  digit: { flex: 1, justifyContent: 'center', minHeight: 60 },
  // iOS sends no touches to a view whose opacity is 0.01 or less.
  input: { ...StyleSheet.absoluteFill, opacity: 0.02, color: 'transparent' },
});
