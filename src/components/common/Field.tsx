import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FieldError } from './FieldError';
import { Text } from './Text';

export interface FieldTexts {
  label: string;
  /** Shown below the control while there is no error. */
  hint?: string;
  error?: string;
  /** The control still announces the label to screen readers. */
  isLabelHidden?: boolean;
}

interface Props extends FieldTexts {
  children: ReactNode;
}

/** A form control with its label above and its hint or error below. */
export function Field({
  label,
  hint,
  error,
  isLabelHidden = false,
  children,
}: Props): ReactElement {
  return (
    <View style={styles.field}>
      {!isLabelHidden && <Text variant="labelStrong">{label}</Text>}
      {children}
      {error ? <FieldError message={error} /> : null}
      {!error && hint ? (
        <Text variant="caption" color="foregroundMuted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
});
