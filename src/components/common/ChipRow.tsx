import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { GUTTER, spacing } from '../../styles/layout';

interface Props {
  /** `scroll` spans the screen and has its own gutters; `wrap` is for forms and sheets. */
  layout?: 'scroll' | 'wrap';
  children: ReactNode;
}

/** Lays out chips or pills. */
export function ChipRow({ layout = 'scroll', children }: Props): ReactElement {
  if (layout === 'wrap') return <View style={styles.wrapped}>{children}</View>;

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.scrolled}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  wrapped: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  scroller: { flexGrow: 0, flexShrink: 0 },
  scrolled: { columnGap: spacing.sm, paddingHorizontal: GUTTER },
});
