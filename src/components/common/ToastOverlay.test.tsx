import { fireEvent, screen } from '@testing-library/react-native';

import { renderComponent } from '../../../test/renderComponent';
import { useShowToast } from '../../contexts/ToastContext';
import { Button } from './Button';
import { Screen } from './Screen';

function DeleteScreen({ onUndo }: { onUndo: () => void }) {
  const showToast = useShowToast();
  const toast = { message: 'Item deleted', action: { label: 'Undo', onPress: onUndo } };
  return (
    <Screen>
      <Button label="Delete" onPress={() => showToast(toast)} />
    </Screen>
  );
}

it("runs the toast's action and hides the toast", async () => {
  const onUndo = jest.fn();
  await renderComponent(<DeleteScreen onUndo={onUndo} />);
  fireEvent.press(screen.getByRole('button', { name: 'Delete' }));

  fireEvent.press(screen.getByRole('button', { name: 'Undo' }));

  expect(onUndo).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Item deleted')).toBeNull();
});
