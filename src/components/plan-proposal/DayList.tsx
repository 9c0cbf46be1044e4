import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { GUTTER, sizes, spacing } from '../../styles/layout';
import { Text } from '../common/Text';

interface Props {
  title: string;
  description: string;
  children: ReactNode;
}

export function DayList({ title, description, children }: Props): ReactElement {
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <Text role="heading" variant="heading">
        {title}
      </Text>
      <Text variant="detail" color="foregroundMuted" aria-live="polite" style={styles.description}>
        {description}
      </Text>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.formMaxWidth,
    paddingHorizontal: GUTTER,
    paddingVertical: spacing.sm,
  },
  description: { paddingTop: spacing.xs, paddingBottom: spacing.sm },
});
