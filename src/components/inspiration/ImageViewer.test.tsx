import { act, screen } from '@testing-library/react-native';
import { FlatList } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { pressControl } from '../../../test/controls';
import { createMediaKey } from '../../../test/factories';
import { renderComponent } from '../../../test/renderComponent';
import { ImageViewer } from './ImageViewer';

function renderViewer() {
  const photoKeys = [createMediaKey(), createMediaKey()];
  return renderComponent(
    <ImageViewer photoKeys={photoKeys} initialIndex={0} onClose={jest.fn()} />,
  );
}

it('zooms in on a pinch', async () => {
  await renderViewer();
  const focus = { focalX: 100, focalY: 100 };

  await act(async () =>
    fireGestureHandler(getByGestureTestId('viewer-pinch'), [
      { state: State.BEGAN, scale: 1, ...focus },
      { state: State.ACTIVE, scale: 1, ...focus },
      { state: State.ACTIVE, scale: 2, ...focus },
      { state: State.END, scale: 2, ...focus },
    ]),
  );

  expect(await screen.findByLabelText('Zoom out')).toBeOnTheScreen();
});

it('zooms in on a double tap', async () => {
  await renderViewer();

  await act(async () => fireGestureHandler(getByGestureTestId('viewer-double-tap')));

  expect(await screen.findByLabelText('Zoom out')).toBeOnTheScreen();
});

it('disables swiping while zoomed', async () => {
  await renderViewer();

  await pressControl('Zoom in');

  expect(screen.UNSAFE_getByType(FlatList).props.scrollEnabled).toBe(false);
});

it('resets the zoom for the next image', async () => {
  await renderViewer();
  await pressControl('Zoom in');

  await pressControl('Next image');

  expect(screen.getByLabelText('Zoom in')).toBeOnTheScreen();
});
