import { act, screen, waitFor, within } from '@testing-library/react-native';
import { Image } from 'expo-image';

import type { Services } from '../src/services/Services';
import { FakeApi } from './fakes/FakeApi';

/** Returns a `fetch` that serves an image for each of `mediaKeys`. */
export function createMediaFetch(mediaKeys: string[]): Services['fetch'] {
  const api = new FakeApi();
  for (const mediaKey of mediaKeys)
    api.handle(`GET /media/${mediaKey}`, () => new Response(mediaKey));
  return api.fetch;
}

/** Waits for the hidden drawing and returns, for each photo, the function that reports it displayed. */
export function findCapturedPhotos(expectedCount: number) {
  return waitFor(() => {
    const images = within(
      screen.getByTestId('outfit-capture', { includeHiddenElements: true }),
    ).UNSAFE_getAllByType(Image);
    expect(images.length).toBe(expectedCount);
    return images.map((image) => async () => {
      await act(async () => image.props.onDisplay());
      // The capture starts in the frame after the last photo is displayed.
      await waitForNextFrames();
    });
  });
}

export function waitForNextFrames() {
  return act(
    () => new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve))),
  );
}
