import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { spacing } from '../../styles/layout';
import { Button } from './Button';
import type { IconName } from './Icon';
import { Text } from './Text';

interface Props {
  illustration?: ReactNode;
  title: string;
  message?: string;
  action?: { label: string; onPress: () => void; icon?: IconName };
  secondaryAction?: { label: string; onPress: () => void };
  /** Shown above the actions, such as the active filters. */
  children?: ReactNode;
}

/** Fills the available space and scrolls when large text makes it taller. */
export function EmptyState({
  illustration,
  title,
  message,
  action,
  secondaryAction,
  children,
}: Props): ReactElement {
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      {illustration}
      <View style={styles.texts}>
        <Text role="heading" variant="section" align="center">
          {title}
        </Text>
        {message !== undefined && (
          <Text color="foregroundMuted" align="center">
            {message}
          </Text>
        )}
      </View>
      {children}
      <View style={styles.actions}>
        {action && <Button {...action} />}
        {secondaryAction && <Button {...secondaryAction} variant="text" />}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    padding: spacing.xl,
  },
  texts: { gap: spacing.sm, maxWidth: 340 },
  actions: { gap: spacing.xs, minWidth: 220, maxWidth: '100%' },
});
