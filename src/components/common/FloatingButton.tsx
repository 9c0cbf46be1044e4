import type { ReactElement } from 'react';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { useScreenInsets } from '../../hooks/useScreenInsets';
import { createThemedStyles } from '../../styles/createThemedStyles';
import { FLOATING_SHADOW, GUTTER, radii, sizes, TRANSITION_DURATION_MS } from '../../styles/layout';
import { FadingPressable } from './FadingPressable';
import { Icon } from './Icon';

interface Props {
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  /** Rotates the plus into a cross. */
  isExpanded?: boolean;
}

/** The round add button. Pass it to `Screen` as `floatingAction`. */
export function FloatingButton({ label, onPress, isExpanded }: Props): ReactElement {
  const styles = useStyles();
  const insets = useScreenInsets();
  const rotationStyle = useAnimatedStyle(() => ({
    transform: [
      { rotate: withTiming(isExpanded ? '135deg' : '0deg', { duration: TRANSITION_DURATION_MS }) },
    ],
  }));

  return (
    <FadingPressable
      aria-label={label}
      aria-expanded={isExpanded}
      onPress={onPress}
      style={[styles.button, { right: insets.right + GUTTER, bottom: insets.bottom + GUTTER }]}
    >
      <Animated.View style={rotationStyle}>
        <Icon name="plus" size={28} color="onAccent" />
      </Animated.View>
    </FadingPressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.floatingButton,
    height: sizes.floatingButton,
    borderRadius: radii.full,
    backgroundColor: colors.accent,
    boxShadow: FLOATING_SHADOW,
  },
}));
