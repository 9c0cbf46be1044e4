import type { ReactElement, Ref } from 'react';
import {
  StyleSheet,
  TextInput as NativeTextInput,
  type TextInputProps as NativeProps,
} from 'react-native';

import { useTheme } from '../../contexts/ThemeContext';
import { fontScaleLimits, inputTypography } from '../../styles/typography';

export interface TextInputProps extends NativeProps {
  ref?: Ref<NativeTextInput>;
}

/** An input in the theme's font and colors, without a box. Forms use `TextField`. */
export function TextInput({ style, ...inputProps }: TextInputProps): ReactElement {
  const { colors } = useTheme();

  return (
    <NativeTextInput
      maxFontSizeMultiplier={fontScaleLimits.default}
      placeholderTextColor={colors.foregroundMuted}
      cursorColor={colors.foreground}
      {...inputProps}
      style={[styles.input, { color: colors.foreground }, style]}
    />
  );
}

const styles = StyleSheet.create({
  // The box around the input shows the focus.
  input: {
    ...inputTypography,
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
