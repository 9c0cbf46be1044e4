import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { TRANSITION_DURATION_MS } from '../../styles/layout';

interface Props {
  onSwipe: (monthCount: 1 | -1) => void;
  children: ReactNode;
}

const START_DISTANCE = 16;
const SWIPE_DISTANCE = 56;
const FADE_DISTANCE = 320;

/** Follows a horizontal drag, and brings the next month in from the opposite side. */
export function MonthSwiper({ onSwipe, children }: Props): ReactElement {
  const offsetX = useSharedValue(0);
  const slideStyle = useAnimatedStyle(() => ({
    opacity: 1 - Math.abs(offsetX.get()) / FADE_DISTANCE,
    transform: [{ translateX: offsetX.get() }],
  }));

  const swipeGesture = Gesture.Pan()
    .withTestId('month-swipe')
    .activeOffsetX([-START_DISTANCE, START_DISTANCE])
    .failOffsetY([-START_DISTANCE, START_DISTANCE])
    .onUpdate(({ translationX }) => offsetX.set(translationX))
    .onEnd(({ translationX }, isCompleted) => {
      if (isCompleted && Math.abs(translationX) >= SWIPE_DISTANCE) {
        scheduleOnRN(onSwipe, translationX < 0 ? 1 : -1);
        offsetX.set(-Math.sign(translationX) * FADE_DISTANCE);
      }
      offsetX.set(withTiming(0, { duration: TRANSITION_DURATION_MS }));
    });

  return (
    <GestureDetector gesture={swipeGesture} touchAction="pan-y">
      {/* This view stays in position, so it receives a swipe during the previous one's slide. */}
      <View collapsable={false}>
        <Animated.View style={slideStyle}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}
