import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useTheme } from '../../contexts/ThemeContext';
import type { ColorToken } from '../../styles/colors';
import { radii, spacing } from '../../styles/layout';
import { fontScaleLimits } from '../../styles/typography';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

type BadgeTone = 'overlay' | 'neutral' | 'accent' | 'danger';

interface Props {
  label: string;
  /** `overlay` is for badges on a tile or a photo. */
  tone?: BadgeTone;
  icon?: IconName;
  iconColor?: ColorToken;
  style?: StyleProp<ViewStyle>;
}

const TONE_COLORS: Record<BadgeTone, { fill: ColorToken; content: ColorToken }> = {
  overlay: { fill: 'overlay', content: 'onOverlay' },
  neutral: { fill: 'surface', content: 'foregroundMuted' },
  accent: { fill: 'accentSoft', content: 'foreground' },
  danger: { fill: 'dangerSoft', content: 'danger' },
};

export function Badge({ label, tone = 'overlay', icon, iconColor, style }: Props): ReactElement {
  const { colors } = useTheme();
  const { fill, content } = TONE_COLORS[tone];

  return (
    <View style={[styles.badge, { backgroundColor: colors[fill] }, style]}>
      {icon && <Icon name={icon} size={12} color={iconColor ?? content} />}
      <Text
        variant="captionStrong"
        color={content}
        maxFontSizeMultiplier={fontScaleLimits.compact}
        style={styles.label}
      >
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: 3,
    maxWidth: '100%',
    paddingHorizontal: 6,
    paddingVertical: spacing.xxs,
    borderRadius: radii.md,
  },
  label: { flexShrink: 1, fontSize: 10, lineHeight: 14 },
});
