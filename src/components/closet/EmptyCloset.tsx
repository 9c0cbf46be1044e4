import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { FLOATING_BUTTON_CLEARANCE, spacing } from '../../styles/layout';
import { EmptyState } from '../common/EmptyState';
import { Illustration } from '../illustrations/Illustration';

// On a short phone the illustration shrinks, so that the button stays above the floating one.
const ILLUSTRATION_WIDTH_PER_WINDOW_HEIGHT = 0.25;

export function EmptyCloset({ onAdd }: { onAdd: () => void }): ReactElement {
  const illustrationWidth = useWindowDimensions().height * ILLUSTRATION_WIDTH_PER_WINDOW_HEIGHT;

  return (
    <View style={styles.container}>
      <EmptyState
        illustration={<Illustration variant="closet" width={illustrationWidth} />}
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
