import { useEffect, type ReactElement, type ReactNode } from 'react';
import { ScrollView, View, type ViewProps } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { useIsTablet } from '../../hooks/useIsTablet';
import { createThemedStyles } from '../../styles/createThemedStyles';
import { GUTTER, radii, sizes, spacing, TRANSITION_DURATION_MS } from '../../styles/layout';
import { fontScaleLimits } from '../../styles/typography';
import { IconButton } from './IconButton';
import { Text } from './Text';

export interface SheetContent {
  title: string;
  children: ReactNode;
  /** Stays visible below the content and above the keyboard. */
  footer?: ReactNode;
  /** `list` gives the sheet its full height and no padding, for a child that scrolls by itself. */
  layout?: 'scroll' | 'list';
}

interface Props extends SheetContent {
  isOpen: boolean;
  onClose: () => void;
  onLayout: ViewProps['onLayout'];
}

const SLIDE_DISTANCE = 240;
const DRAG_START_DISTANCE = 8;
const DISMISS_DISTANCE = 80;

export function SheetPanel({
  title,
  children,
  footer,
  layout = 'scroll',
  isOpen,
  onClose,
  onLayout,
}: Props): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isTablet = useIsTablet();
  const closedOffsetY = isTablet ? 0 : SLIDE_DISTANCE;
  const offsetY = useSharedValue(closedOffsetY);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offsetY.get() }] }));

  useEffect(() => {
    offsetY.set(withTiming(isOpen ? 0 : closedOffsetY, { duration: TRANSITION_DURATION_MS }));
  }, [isOpen, closedOffsetY, offsetY]);

  const dismissGesture = Gesture.Pan()
    .enabled(!isTablet)
    .activeOffsetY(DRAG_START_DISTANCE)
    .onUpdate((event) => offsetY.set(Math.max(0, event.translationY)))
    .onEnd((event) => {
      if (event.translationY > DISMISS_DISTANCE) scheduleOnRN(onClose);
      else offsetY.set(withTiming(0));
    });

  return (
    <Animated.View
      onAccessibilityEscape={onClose}
      onLayout={onLayout}
      style={[
        styles.panel,
        isTablet ? styles.dialog : { paddingBottom: Math.max(insets.bottom, spacing.lg) },
        layout === 'list' && styles.fill,
        slideStyle,
      ]}
    >
      <GestureDetector gesture={dismissGesture}>
        <View collapsable={false} style={styles.header}>
          <Text
            role="heading"
            variant="section"
            numberOfLines={2}
            maxFontSizeMultiplier={fontScaleLimits.compact}
            style={styles.fill}
          >
            {title}
          </Text>
          <IconButton icon="close" label="Close" onPress={onClose} />
        </View>
      </GestureDetector>
      {layout === 'list' ? (
        <View style={styles.fill}>{children}</View>
      ) : (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
      )}
      {footer && <View style={styles.footer}>{footer}</View>}
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: sizes.formMaxWidth,
    borderTopLeftRadius: radii.lg,
    borderTopRightRadius: radii.lg,
    backgroundColor: colors.background,
    overflow: 'hidden',
  },
  dialog: {
    maxHeight: 720,
    marginBottom: spacing.xl,
    paddingBottom: spacing.lg,
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: colors.border,
  },
  fill: { flex: 1 },
  header: { flexDirection: 'row', alignItems: 'center', padding: spacing.sm, paddingLeft: GUTTER },
  content: { gap: spacing.lg, paddingHorizontal: GUTTER },
  footer: { gap: spacing.sm, paddingHorizontal: GUTTER, paddingTop: spacing.lg },
}));
