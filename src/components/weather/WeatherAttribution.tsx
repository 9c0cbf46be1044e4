import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useServices } from '../../contexts/ServicesContext';
import { useAction } from '../../hooks/useAction';
import { sizes } from '../../styles/layout';
import { fontScaleLimits } from '../../styles/typography';
import { FadingPressable } from '../common/FadingPressable';
import { Text } from '../common/Text';

/** The data's license, CC BY 4.0, requires this link beside it. */
export function WeatherAttribution(): ReactElement {
  const { links } = useServices();
  const openProvider = useAction(() => links.openUrl('https://open-meteo.com/'));

  return (
    <FadingPressable role="link" onPress={() => openProvider.run()} style={styles.link}>
      <Text
        variant="caption"
        color="foregroundMuted"
        align="center"
        maxFontSizeMultiplier={fontScaleLimits.compact}
      >
        Weather data by Open-Meteo.com
      </Text>
    </FadingPressable>
  );
}

const styles = StyleSheet.create({
  link: { alignSelf: 'center', justifyContent: 'center', minHeight: sizes.touchTarget },
});
