import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useScaledWindowHeight } from '../../hooks/useScaledWindowHeight';
import { spacing } from '../../styles/layout';
import { Text } from '../common/Text';
import { CutoutComparison } from '../illustrations/CutoutComparison';

interface Props {
  reasonText: string;
}

// In a shorter window the picture would push the prices out of view.
const MIN_HEIGHT_FOR_PICTURE = 740;

export function PaywallIntro({ reasonText }: Props): ReactElement {
  const windowHeight = useScaledWindowHeight();

  return (
    <>
      {windowHeight >= MIN_HEIGHT_FOR_PICTURE && (
        <View style={styles.picture}>
          <CutoutComparison />
        </View>
      )}
      <View style={styles.headline}>
        <Text role="heading" variant="title">
          Pleat Plus
        </Text>
        <Text color="foregroundMuted">{reasonText}</Text>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  picture: { alignSelf: 'center', width: 280 },
  headline: { gap: spacing.xxs },
});
