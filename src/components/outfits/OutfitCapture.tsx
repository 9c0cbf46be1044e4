import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { useServices } from '../../contexts/ServicesContext';
import type { OutfitView } from '../../db/outfitRepository';
import { CANVAS_HEIGHT } from '../../domain/canvas/geometry';
import { createThemedStyles } from '../../styles/createThemedStyles';
import { OutfitDrawing } from './OutfitDrawing';

interface Props {
  outfit: OutfitView;
  widthPx: number;
  /** Receives the URI of a temporary JPEG. */
  onCapture: (uri: string) => Promise<void>;
  /** Called once, with null after `onCapture` has succeeded. */
  onFinish: (error: unknown) => void;
}

const VIEW_WIDTH = 300;
const PHOTO_TIMEOUT_MS = 15_000;

/**
 * Draws `outfit` and flattens it as soon as every photo is displayed. iOS captures only views in
 * the window, so render it behind opaque content. Give it a new `key` for each capture.
 */
export function OutfitCapture({ outfit, widthPx, onCapture, onFinish }: Props): ReactElement {
  const styles = useStyles();
  const { viewCapture } = useServices();
  const viewRef = useRef<View>(null);
  const [displayedIds, setDisplayedIds] = useState<string[]>([]);
  const { pieces, items, background } = outfit;
  const photoIds = [
    ...items.map((item) => item.id),
    ...(background.type === 'image' ? [background.value] : []),
  ];
  const isReady = photoIds.every((photoId) => displayedIds.includes(photoId));

  const capture = useEffectEvent(() => {
    if (!viewRef.current) return;
    viewCapture
      .capture(viewRef.current, {
        widthPx,
        heightPx: Math.round(widthPx * CANVAS_HEIGHT),
        format: 'jpg',
      })
      .then(onCapture)
      .then(() => onFinish(null), onFinish);
  });
  const reportTimeout = useEffectEvent(() =>
    onFinish(
      new Error(`photos of outfit ${outfit.id} were not displayed within ${PHOTO_TIMEOUT_MS} ms`),
    ),
  );

  useEffect(() => {
    if (isReady) {
      // The last photo is painted in the frame after its event.
      const frame = requestAnimationFrame(() => capture());
      return () => cancelAnimationFrame(frame);
    }
    const timer = setTimeout(() => reportTimeout(), PHOTO_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isReady]);

  return (
    <View ref={viewRef} testID="outfit-capture" collapsable={false} style={styles.view}>
      <OutfitDrawing
        pieces={pieces}
        items={items}
        background={background}
        onPhotoDisplay={(photoId) => setDisplayedIds((ids) => [...ids, photoId])}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  view: {
    position: 'absolute',
    top: 0,
    left: 0,
    width: VIEW_WIDTH,
    backgroundColor: colors.tile,
    pointerEvents: 'none',
  },
}));
