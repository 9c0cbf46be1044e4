import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { CanvasItem } from '../../domain/canvas/geometry';
import type { MediaSize } from '../../domain/entities';
import { MediaImage } from '../common/MediaImage';

interface Props {
  item: CanvasItem;
  size: MediaSize;
  /** Keeps the full resolution, for a view that a transform enlarges. */
  isScalable?: boolean;
  onDisplay?: () => void;
}

/** A percentage, so that an uncut photo has the same corners at every size. */
const CORNER_RADIUS = '4%';

/** Fills a parent that has the aspect ratio of the item's photo. */
export function PiecePhoto({ item, size, isScalable = false, onDisplay }: Props): ReactElement {
  return (
    <MediaImage
      mediaKey={item.photoKey}
      size={size}
      allowDownscaling={!isScalable}
      onDisplay={onDisplay}
      style={[styles.photo, !item.isBackgroundRemoved && styles.uncut]}
    />
  );
}

const styles = StyleSheet.create({
  photo: { flex: 1 },
  uncut: { borderRadius: CORNER_RADIUS },
});
