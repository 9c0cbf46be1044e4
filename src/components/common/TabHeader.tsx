import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CompactFontScale } from '../../contexts/FontScaleContext';
import { GUTTER, spacing } from '../../styles/layout';
import { Text } from './Text';

interface Props {
  title: string;
  /** The actions at the end of the row. */
  children?: ReactNode;
}

export function TabHeader({ title, children }: Props): ReactElement {
  return (
    <CompactFontScale>
      <View style={styles.header}>
        <Text
          role="heading"
          variant="title"
          numberOfLines={1}
          adjustsFontSizeToFit
          style={styles.title}
        >
          {title}
        </Text>
        {children}
      </View>
    </CompactFontScale>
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
