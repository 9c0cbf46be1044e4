import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { GUTTER, spacing } from '../../styles/layout';
import { fontScaleLimits } from '../../styles/typography';
import { Text } from './Text';

interface Props {
  title: string;
  /** The actions at the end of the row. */
  children?: ReactNode;
}

export function TabHeader({ title, children }: Props): ReactElement {
  return (
    <View style={styles.header}>
      <Text
        role="heading"
        variant="title"
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={fontScaleLimits.compact}
        style={styles.title}
      >
        {title}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  // An icon button's own padding completes the right gutter.
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 56,
    paddingLeft: GUTTER,
    paddingRight: spacing.sm,
  },
  title: { flex: 1 },
});
