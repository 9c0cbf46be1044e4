import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { ItemView } from '../../db/itemRepository';
import type { MediaSize } from '../../domain/entities';
import { useIsCutout } from '../../hooks/useIsCutout';
import { MediaImage } from '../common/MediaImage';

interface Props {
  photo: Pick<ItemView, 'photoKey' | 'isBackgroundRemoved'>;
  size: MediaSize;
  accessibilityLabel: string;
}

const BACKDROP_BLUR_RADIUS = 24;

/** Fills its parent with the whole photo. A cutout has a margin, and an uncut photo a blurred backdrop. */
export function FramedItemPhoto({ photo, size, accessibilityLabel }: Props): ReactElement {
  const isCutout = useIsCutout(photo);

  return (
    <>
      {isCutout === false && (
        <MediaImage
          mediaKey={photo.photoKey}
          size="thumbnail"
          contentFit="cover"
          blurRadius={BACKDROP_BLUR_RADIUS}
          style={styles.backdrop}
        />
      )}
      <MediaImage
        mediaKey={photo.photoKey}
        size={size}
        accessibilityLabel={accessibilityLabel}
        style={isCutout ? styles.cutout : StyleSheet.absoluteFill}
      />
    </>
  );
}

const styles = StyleSheet.create({
  // The blur fades the image's edges, so they lie outside the parent.
  backdrop: { position: 'absolute', inset: -2 * BACKDROP_BLUR_RADIUS, opacity: 0.6 },
  cutout: { position: 'absolute', inset: '7%' },
});
