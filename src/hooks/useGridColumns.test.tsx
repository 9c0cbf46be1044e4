import { act, renderHook } from '@testing-library/react-native';
import type { LayoutChangeEvent } from 'react-native';

import { useGridColumns } from './useGridColumns';

function measureGrid(...widths: number[]) {
  const { result } = renderHook(() => useGridColumns({ minTileWidth: 100 }));
  for (const width of widths) {
    act(() => result.current.onLayout({ nativeEvent: { layout: { width } } } as LayoutChangeEvent));
  }
  return result.current;
}

it.each([
  { width: 200, columnCount: 2, tileWidth: 78 },
  { width: 390, columnCount: 3, tileWidth: 111 },
  { width: 1084, columnCount: 9, tileWidth: 106 },
])('returns $columnCount columns for a width of $width', ({ width, ...expected }) => {
  expect(measureGrid(width)).toMatchObject(expected);
});

it('keeps its columns while the screen is hidden', () => {
  expect(measureGrid(1084, 0).columnCount).toBe(9);
});
