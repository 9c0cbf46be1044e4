import { Image, type ImageProps } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { MediaSize } from '../../domain/entities';
import { useMediaUri } from '../../hooks/useMediaUri';
import { Icon } from './Icon';

interface Props extends Pick<
  ImageProps,
  | 'contentFit'
  | 'blurRadius'
  | 'allowDownscaling'
  | 'onLoad'
  | 'onDisplay'
  | 'onError'
  | 'accessibilityLabel'
> {
  mediaKey: string;
  /** `thumbnail` is 400 px and `canvas` 1024 px. Lists use `thumbnail`. */
  size: MediaSize;
  style?: StyleProp<ViewStyle>;
}

/** Shows an image of the account from this device, and downloads it first when necessary. */
export function MediaImage({
  mediaKey,
  size,
  contentFit = 'contain',
  style,
  ...imageProps
}: Props): ReactElement {
  const { uri, isUnavailable } = useMediaUri(mediaKey, size);

  return (
    <View style={[styles.frame, style]}>
      {isUnavailable && <Icon name="cloud-off-outline" size={20} color="onTile" />}
      {uri && (
        <Image
          {...imageProps}
          source={{ uri }}
          recyclingKey={mediaKey}
          contentFit={contentFit}
          // The file is already on disk.
          cachePolicy="memory"
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    pointerEvents: 'none',
  },
});
