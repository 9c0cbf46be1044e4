import type { ReactElement } from 'react';
import {
  StyleSheet,
  useWindowDimensions,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { useTheme } from '../../contexts/ThemeContext';
import type { ColorToken } from '../../styles/colors';
import { radii, sizes, spacing } from '../../styles/layout';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';

type BannerTone = 'neutral' | 'accent' | 'danger';

interface Props {
  message: string;
  tone?: BannerTone;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
  onDismiss?: () => void;
  style?: StyleProp<ViewStyle>;
}

const TONES: Record<BannerTone, { fill: ColorToken; iconColor: ColorToken; icon: IconName }> = {
  neutral: { fill: 'surface', iconColor: 'foregroundMuted', icon: 'information-outline' },
  accent: { fill: 'accentSoft', iconColor: 'foreground', icon: 'information-outline' },
  danger: { fill: 'dangerSoft', iconColor: 'danger', icon: 'alert-circle-outline' },
};

/** With less room than this at normal text size, the action moves below the message. */
const MIN_MESSAGE_WIDTH = 140;

export function Banner({
  message,
  tone = 'neutral',
  icon,
  action,
  onDismiss,
  style,
}: Props): ReactElement {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const appearance = TONES[tone];

  return (
    <View style={[styles.banner, { backgroundColor: colors[appearance.fill] }, style]}>
      <Icon name={icon ?? appearance.icon} size={20} color={appearance.iconColor} />
      <View style={styles.content}>
        <Text
          role={tone === 'danger' ? 'alert' : undefined}
          aria-live="polite"
          variant="detail"
          style={[styles.message, { flexBasis: MIN_MESSAGE_WIDTH * fontScale }]}
        >
          {message}
        </Text>
        {action && <Button {...action} variant="text" size="compact" />}
      </View>
      {onDismiss && <IconButton icon="close" iconSize={20} label="Dismiss" onPress={onDismiss} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.touchTarget,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    borderRadius: radii.md,
  },
  content: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  message: {
    flexGrow: 1,
    flexShrink: 1,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.md,
  },
});
