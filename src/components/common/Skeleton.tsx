import { useEffect, type ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { createThemedStyles } from '../../styles/createThemedStyles';
import { radii } from '../../styles/layout';

interface Props {
  /** The size of the content that is loading. */
  style: StyleProp<ViewStyle>;
}

const PULSE_DURATION_MS = 900;
const PULSE_MIN_OPACITY = 0.5;
const REPEAT_FOREVER = -1;

export function Skeleton({ style }: Props): ReactElement {
  const styles = useStyles();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    const fade = withTiming(PULSE_MIN_OPACITY, { duration: PULSE_DURATION_MS });
    opacity.set(withRepeat(fade, REPEAT_FOREVER, true));
  }, [opacity]);

  return <Animated.View aria-hidden style={[styles.block, style, pulseStyle]} />;
}

const useStyles = createThemedStyles((colors) => ({
  block: { borderRadius: radii.md, backgroundColor: colors.surface },
}));
