import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { GUTTER, spacing } from '../../styles/layout';

interface Props {
  /** `scroll` spans the screen and has its own gutters; `wrap` is for forms and sheets. */
  layout?: 'scroll' | 'wrap';
  /** The x offset of a child that the `scroll` layout scrolls into view. */
  visibleOffset?: number;
  children: ReactNode;
}

// Leaves part of the preceding child visible, which shows that the row scrolls.
const LEADING_MARGIN = 120;

/** Lays out chips or pills. */
export function ChipRow({ layout = 'scroll', visibleOffset, children }: Props): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);

  useEffect(() => {
    if (visibleOffset !== undefined)
      scrollViewRef.current?.scrollTo({ x: Math.max(0, visibleOffset - LEADING_MARGIN) });
  }, [visibleOffset]);

  if (layout === 'wrap') return <View style={styles.wrapped}>{children}</View>;

  return (
    <ScrollView
      ref={scrollViewRef}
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
