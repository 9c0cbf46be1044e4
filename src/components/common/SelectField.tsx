import type { ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { spacing } from '../../styles/layout';
import { FadingPressable } from './FadingPressable';
import { Field, type FieldTexts } from './Field';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { useFieldBoxStyles } from './useFieldBoxStyles';

interface Props extends FieldTexts {
  value: string | null;
  placeholder: string;
  icon?: IconName;
  onPress: () => void;
  /** Adds a clear button while there is a value. */
  onClear?: () => void;
}

/** A form field whose value is chosen in a sheet or a picker. */
export function SelectField({
  value,
  placeholder,
  icon = 'chevron-down',
  onPress,
  onClear,
  ...texts
}: Props): ReactElement {
  const boxStyles = useFieldBoxStyles();
  const isClearable = value !== null && onClear !== undefined;

  function handlePress(): void {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <Field {...texts}>
      <View style={[boxStyles.box, Boolean(texts.error) && boxStyles.invalid]}>
        <FadingPressable
          aria-label={`${texts.label}, ${value ?? placeholder}`}
          onPress={handlePress}
          style={styles.button}
        >
          <Text color={value === null ? 'foregroundMuted' : 'foreground'} style={styles.value}>
            {value ?? placeholder}
          </Text>
          {!isClearable && <Icon name={icon} size={20} color="foregroundMuted" />}
        </FadingPressable>
        {isClearable && (
          <IconButton
            icon="close-circle"
            iconSize={20}
            color="foregroundMuted"
            label={`Clear ${texts.label}`}
            onPress={onClear}
          />
        )}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'stretch',
    gap: spacing.sm,
    padding: spacing.md,
    paddingLeft: spacing.lg,
  },
  value: { flex: 1 },
});
