import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../../styles/layout';
import { fontScaleLimits } from '../../styles/typography';
import { FadingPressable } from './FadingPressable';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export interface BarAction {
  icon: IconName;
  label: string;
  accessibilityLabel?: string;
  isDisabled?: boolean;
  isLocked?: boolean;
  onPress: () => void;
}

interface Props {
  actions: BarAction[];
}

/** A row of equally wide icon buttons with captions. */
export function ActionBar({ actions }: Props): ReactElement {
  return (
    <View style={styles.bar}>
      {actions.map(({ icon, label, accessibilityLabel = label, isDisabled, isLocked, onPress }) => (
        <FadingPressable
          key={icon}
          aria-label={isLocked ? `${accessibilityLabel}, needs Pleat Plus` : accessibilityLabel}
          disabled={isDisabled}
          onPress={onPress}
          style={styles.action}
        >
          <Icon name={icon} size={22} />
          <View style={styles.caption}>
            {isLocked && <Icon name="lock-outline" size={12} />}
            <Text
              variant="caption"
              numberOfLines={1}
              maxFontSizeMultiplier={fontScaleLimits.compact}
              style={styles.label}
            >
              {label}
            </Text>
          </View>
        </FadingPressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.formMaxWidth,
    paddingHorizontal: spacing.sm,
  },
  action: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    gap: spacing.xxs,
    minWidth: sizes.touchTarget,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.xxs,
  },
  caption: { flexDirection: 'row', alignItems: 'center', gap: spacing.xxs, maxWidth: '100%' },
  label: { flexShrink: 1 },
});
