import { useState } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';

import { GUTTER, spacing } from '../styles/layout';

interface GridOptions {
  minTileWidth: number;
  minColumnCount?: number;
  gap?: number;
}

interface GridColumns {
  columnCount: number;
  tileWidth: number;
  /** Pass to the view that spans the grid and both gutters. Until then, the window's width applies. */
  onLayout: (event: LayoutChangeEvent) => void;
}

export function useGridColumns({
  minTileWidth,
  minColumnCount = 2,
  gap = spacing.md,
}: GridOptions): GridColumns {
  const windowWidth = useWindowDimensions().width;
  const [measuredWidth, setMeasuredWidth] = useState<number | null>(null);

  const gridWidth = (measuredWidth ?? windowWidth) - 2 * GUTTER;
  const columnCount = Math.max(
    minColumnCount,
    Math.floor((gridWidth + gap) / (minTileWidth + gap)),
  );
  const tileWidth = Math.floor((gridWidth - gap * (columnCount - 1)) / columnCount);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A hidden screen reports a width of 0, which would reset the grid and its scroll position.
    if (layout.width > 0) setMeasuredWidth(layout.width);
  }

  return { columnCount, tileWidth, onLayout: handleLayout };
}
