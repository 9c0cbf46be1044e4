import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../styles/layout';
import type { IconName } from '../common/Icon';
import { IconCircle } from '../common/IconCircle';
import { Text } from '../common/Text';

export interface InfoEntry {
  icon: IconName;
  title: string;
  description: string;
}

interface Props {
  entries: InfoEntry[];
  isDestructive?: boolean;
}

export function InfoList({ entries, isDestructive = false }: Props): ReactElement {
  return (
    <View role="list" style={styles.list}>
      {entries.map(({ icon, title, description }) => (
        <View key={title} role="listitem" style={styles.entry}>
          <IconCircle
            name={icon}
            color={isDestructive ? 'danger' : 'foreground'}
            fill={isDestructive ? 'dangerSoft' : 'accentSoft'}
          />
          <View style={styles.texts}>
            <Text variant="bodyStrong">{title}</Text>
            <Text variant="detail" color="foregroundMuted">
              {description}
            </Text>
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.lg, marginVertical: spacing.sm },
  entry: { flexDirection: 'row', gap: spacing.md },
  texts: { flex: 1 },
});
