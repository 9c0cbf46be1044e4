import { fireEvent, screen } from '@testing-library/react-native';

import { renderComponent } from '../../../test/renderComponent';
import { FloatingActionMenu } from './FloatingActionMenu';

it('runs the chosen action and collapses', async () => {
  const onPress = jest.fn();
  await renderComponent(
    <FloatingActionMenu
      label="Add item"
      actions={[{ label: 'Camera', icon: 'camera', onPress }]}
    />,
  );

  fireEvent.press(screen.getByRole('button', { name: 'Add item' }));
  fireEvent.press(screen.getByRole('button', { name: 'Camera' }));

  expect(onPress).toHaveBeenCalledTimes(1);
  expect(screen.getByRole('button', { name: 'Add item' })).toBeCollapsed();
});
