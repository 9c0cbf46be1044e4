import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { FIGURE_OPTIONS } from '../../data/modelOptions';
import type { ModelChoice } from '../../domain/modelPreview';
import { MODEL_TONE_COLORS } from '../../generated/vocabulary';

interface Props extends ModelChoice {
  /** Sets the size. The figure fills its height. */
  style: StyleProp<ViewStyle>;
}

/** An undressed mannequin. It is decorative: the control around it carries the label. */
export function FigurePicture({ figure, tone, style }: Props): ReactElement {
  const { silhouette, shading } = FIGURE_OPTIONS[figure];

  return (
    <View aria-hidden style={style}>
      <Image
        source={silhouette}
        tintColor={MODEL_TONE_COLORS[tone]}
        style={StyleSheet.absoluteFill}
      />
      <Image source={shading} style={StyleSheet.absoluteFill} />
    </View>
  );
}
