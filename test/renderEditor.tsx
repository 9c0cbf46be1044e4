import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import type { RootRouteParams } from '../src/navigation/routes';
import { pressButton } from './controls';
import type { RenderOptions } from './renderComponent';
import { renderScreen } from './renderScreen';

export const CANVAS_SIZE = { width: 300, height: 400 };

/** Jest has no layout, and the canvas appears once its stage is measured. */
export async function layOutCanvas(size = CANVAS_SIZE) {
  fireEvent(await screen.findByTestId('canvas-stage'), 'layout', { nativeEvent: { layout: size } });
}

export async function renderEditor(
  params: RootRouteParams['OutfitEditor'],
  options: RenderOptions,
) {
  const result = await renderScreen('OutfitEditor', { ...options, params });
  await layOutCanvas();
  return result;
}

export async function saveOutfit() {
  await pressButton('Save');
  await waitFor(() => expect(screen.queryByTestId('canvas-stage')).not.toBeOnTheScreen());
}

export const findPiece = (itemName: string) =>
  screen.findByRole('button', { name: `${itemName} on canvas` });

/** Sends one whole gesture to the canvas. Coordinates are in points. */
export function fireCanvasGesture(name: 'pan' | 'pinch' | 'rotation' | 'tap', events: object[]) {
  return act(async () => fireGestureHandler(getByGestureTestId(`canvas-${name}`), events));
}

export function dragOnCanvas([x, y]: [number, number], [toX, toY]: [number, number]) {
  const start = { x, y, translationX: 0, translationY: 0, numberOfPointers: 1 };
  return fireCanvasGesture('pan', [
    start,
    start,
    { ...start, x: toX, y: toY, translationX: toX - x, translationY: toY - y },
  ]);
}

export function tapCanvas(x: number, y: number) {
  return fireCanvasGesture('tap', [
    { x, y },
    { x, y },
  ]);
}
