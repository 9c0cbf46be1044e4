import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../styles/layout';
import { ProgressBar } from '../common/ProgressBar';
import { Text } from '../common/Text';

interface Props {
  label: string;
  value: number;
  max: number;
}

export function UsageMeter({ label, value, max }: Props): ReactElement {
  return (
    <View style={styles.meter}>
      <View style={styles.texts}>
        <Text variant="detail" color="foregroundMuted">
          {label}
        </Text>
        <Text variant="labelStrong">{`${value} of ${max}`}</Text>
      </View>
      <ProgressBar label={label} value={Math.min(value, max)} max={max} />
    </View>
  );
}

const styles = StyleSheet.create({
  meter: { gap: spacing.xs },
  texts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
