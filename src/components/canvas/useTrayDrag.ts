import { useRef, useState, type RefObject } from 'react';
import type { View } from 'react-native';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';

import { useServices } from '../../contexts/ServicesContext';
import type { CanvasItem, Point } from '../../domain/canvas/geometry';

export interface TrayDrag {
  /** The finger, in window coordinates. */
  position: SharedValue<Point>;
  start: (item: CanvasItem) => void;
  /** `windowPoint` is null when the system cancels the gesture. */
  end: (item: CanvasItem, windowPoint: Point | null) => void;
}

interface DraggedPiece {
  item: CanvasItem;
  canvasWidth: number;
}

interface TrayDragState {
  drag: TrayDrag;
  canvasRef: RefObject<View | null>;
  draggedPiece: DraggedPiece | null;
}

/** Carries an item from the tray. `onDrop` receives the finger's position as canvas fractions. */
export function useTrayDrag(onDrop: (item: CanvasItem, center: Point) => void): TrayDragState {
  const { haptics } = useServices();
  const canvasRef = useRef<View>(null);
  const position = useSharedValue<Point>({ x: 0, y: 0 });
  const [draggedPiece, setDraggedPiece] = useState<DraggedPiece | null>(null);

  function start(item: CanvasItem): void {
    haptics.play('selection');
    canvasRef.current?.measureInWindow((_left, _top, canvasWidth) =>
      setDraggedPiece({ item, canvasWidth }),
    );
  }

  function end(item: CanvasItem, windowPoint: Point | null): void {
    canvasRef.current?.measureInWindow((left, top, width, height) => {
      setDraggedPiece(null);
      if (!windowPoint) return;
      const center = { x: (windowPoint.x - left) / width, y: (windowPoint.y - top) / height };
      if ([center.x, center.y].every((fraction) => fraction >= 0 && fraction <= 1))
        onDrop(item, center);
    });
  }

  return { drag: { position, start, end }, canvasRef, draggedPiece };
}
