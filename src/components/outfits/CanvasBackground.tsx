import { useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import type { Background, MediaSize } from '../../domain/entities';
import { MediaImage } from '../common/MediaImage';

interface Props {
  background: Background;
  photoSize: MediaSize;
  onPhotoDisplay?: () => void;
}

/** Fills its parent. */
export function CanvasBackground({ background, photoSize, onPhotoDisplay }: Props): ReactElement {
  const gradientId = useId();
  // Reanimated's Babel plugin mistakes `.value` inside a style for a shared value.
  const { type, value } = background;

  if (type === 'image') {
    return (
      <MediaImage
        mediaKey={value}
        size={photoSize}
        contentFit="cover"
        onDisplay={onPhotoDisplay}
        style={styles.fill}
      />
    );
  }
  if (type === 'color') return <View style={[styles.fill, { backgroundColor: value }]} />;

  const [topColor, bottomColor] = value.split(',');
  return (
    <View style={styles.fill}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={topColor} />
            <Stop offset="1" stopColor={bottomColor} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
});
