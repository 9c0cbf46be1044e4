import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../styles/layout';
import type { IconName } from '../common/Icon';
import { IconCircle } from '../common/IconCircle';
import { Text } from '../common/Text';

const BENEFITS: { icon: IconName; text: string }[] = [
  { icon: 'infinity', text: 'Unlimited items and outfits' },
  { icon: 'auto-fix', text: 'Clean, bright cutouts' },
  { icon: 'creation', text: "Outfit ideas for the day's weather" },
  { icon: 'human-female', text: 'Preview any look on a model' },
];

export function PaywallBenefits(): ReactElement {
  return (
    <View role="list" style={styles.list}>
      {BENEFITS.map(({ icon, text }) => (
        <View key={icon} role="listitem" style={styles.benefit}>
          <IconCircle name={icon} size={32} />
          <Text style={styles.text}>{text}</Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flexShrink: 1 },
});
