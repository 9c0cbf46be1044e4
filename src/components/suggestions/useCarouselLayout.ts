import { useState } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';

import { CANVAS_ASPECT_RATIO } from '../../domain/canvas/geometry';
import { clamp } from '../../domain/clamp';

export interface CarouselLayout {
  cardWidth: number;
  viewportWidth: number;
  /** Pass to the view that holds the cards and their details. */
  onLayout: (event: LayoutChangeEvent) => void;
}

/** The pager, the pieces and three lines of the reason stay visible below the cards. */
const DETAILS_HEIGHT = 226;
/** The gutter, the gap and the visible edge of the next card. */
const SIDE_SPACE = 64;
const CARD_WIDTH_RANGE = { min: 190, max: 480 };

export function useCarouselLayout(): CarouselLayout {
  const window = useWindowDimensions();
  const [measuredSize, setMeasuredSize] = useState<{ width: number; height: number } | null>(null);
  const { width, height } = measuredSize ?? window;
  const fittingWidth = Math.min(
    width - SIDE_SPACE,
    (height - DETAILS_HEIGHT) * CANVAS_ASPECT_RATIO,
  );

  return {
    cardWidth: Math.round(clamp(fittingWidth, CARD_WIDTH_RANGE.min, CARD_WIDTH_RANGE.max)),
    viewportWidth: width,
    onLayout: ({ nativeEvent: { layout } }) => {
      // A covered screen reports a size of 0, which would move the cards.
      if (layout.width > 0) setMeasuredSize(layout);
    },
  };
}
