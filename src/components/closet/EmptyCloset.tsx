import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FLOATING_BUTTON_CLEARANCE, spacing } from '../../styles/layout';
import { EmptyState } from '../common/EmptyState';
import { Illustration } from '../illustrations/Illustration';

export function EmptyCloset({ onAdd }: { onAdd: () => void }): ReactElement {
  return (
    <View style={styles.container}>
      <EmptyState
        illustration={<Illustration variant="closet" />}
        title="Your closet is empty"
        message="Photograph a few pieces you love, and start building outfits from them."
        action={{ label: 'Add your first item', icon: 'plus', onPress: onAdd }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, paddingBottom: FLOATING_BUTTON_CLEARANCE - spacing.xl },
});
