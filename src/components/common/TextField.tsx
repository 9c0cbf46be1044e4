import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../styles/layout';
import { Field, type FieldTexts } from './Field';
import { TextInput, type TextInputProps } from './TextInput';
import { useFieldBoxStyles } from './useFieldBoxStyles';

interface Props extends FieldTexts, TextInputProps {
  /** Shown at the end of the box, such as a unit or a button. */
  trailing?: ReactNode;
}

export function TextField({
  label,
  hint,
  error,
  isLabelHidden,
  trailing,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: Props): ReactElement {
  const boxStyles = useFieldBoxStyles();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <Field label={label} hint={hint} error={error} isLabelHidden={isLabelHidden}>
      <View
        style={[boxStyles.box, isFocused && boxStyles.focused, Boolean(error) && boxStyles.invalid]}
      >
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multiline, style]}
        />
        {trailing && <View style={styles.trailing}>{trailing}</View>}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  input: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  multiline: { minHeight: 96, textAlignVertical: 'top' },
  trailing: { paddingRight: spacing.md },
});
