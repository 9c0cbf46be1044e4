import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps, type TextStyle } from 'react-native';

import { useFontScaleLimit } from '../../contexts/FontScaleContext';
import { useTheme } from '../../contexts/ThemeContext';
import type { ColorToken } from '../../styles/colors';
import { typography, type TextVariant } from '../../styles/typography';

interface Props extends TextProps {
  variant?: TextVariant;
  color?: ColorToken;
  align?: TextStyle['textAlign'];
}

export function Text({
  variant = 'body',
  color = 'foreground',
  align,
  style,
  'aria-live': liveRegion,
  ...textProps
}: Props): ReactElement {
  const { colors } = useTheme();
  const fontScaleLimit = useFontScaleLimit();

  return (
    <NativeText
      maxFontSizeMultiplier={fontScaleLimit}
      // Unlike `View`, the native text ignores `aria-live`.
      accessibilityLiveRegion={liveRegion === 'off' ? 'none' : liveRegion}
      {...textProps}
      style={[typography[variant], { color: colors[color], textAlign: align }, style]}
    />
  );
}
