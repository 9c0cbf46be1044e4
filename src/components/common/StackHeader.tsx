import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { CompactFontScale } from '../../contexts/FontScaleContext';
import { sizes, spacing } from '../../styles/layout';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface Props {
  title?: string;
  /** Modal screens use `close`. */
  leading?: 'back' | 'close';
  /** The actions at the end of the row. */
  children?: ReactNode;
}

const LEADING_BUTTONS = {
  back: { icon: Platform.OS === 'android' ? 'arrow-left' : 'chevron-left', label: 'Back' },
  close: { icon: 'close', label: 'Close' },
} as const;

export function StackHeader({ title, leading = 'back', children }: Props): ReactElement {
  const navigation = useNavigation();
  const sideStyle = [styles.side, !children && styles.narrowSide];

  return (
    <CompactFontScale>
      <View style={styles.header}>
        <View style={sideStyle}>
          <IconButton
            {...LEADING_BUTTONS[leading]}
            iconSize={26}
            onPress={() => navigation.goBack()}
          />
        </View>
        {title !== undefined && (
          <Text role="heading" variant="section" numberOfLines={1} style={styles.title}>
            {title}
          </Text>
        )}
        <View style={[sideStyle, styles.actions]}>{children}</View>
      </View>
    </CompactFontScale>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: 56,
    paddingHorizontal: spacing.sm,
  },
  // Equal base widths center the title; wider actions take their space from it.
  side: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    minWidth: 2 * sizes.touchTarget,
  },
  narrowSide: { minWidth: sizes.touchTarget },
  actions: { justifyContent: 'flex-end' },
  title: { flexShrink: 1 },
});
