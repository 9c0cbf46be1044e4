import { fireEvent, screen, within } from '@testing-library/react-native';

import { renderComponent } from '../../../test/renderComponent';
import { useShowToast } from '../../contexts/ToastContext';
import { useSheet } from '../../hooks/useSheet';
import { Button } from './Button';
import { Screen } from './Screen';
import { Sheet } from './Sheet';

function DeleteScreen({ onUndo }: { onUndo: () => void }) {
  const showToast = useShowToast();
  const toast = { message: 'Item deleted', action: { label: 'Undo', onPress: onUndo } };
  return (
    <Screen>
      <Button label="Delete" onPress={() => showToast(toast)} />
    </Screen>
  );
}

function ScreenWithSheet() {
  const showToast = useShowToast();
  const sheet = useSheet({ isInitiallyOpen: true });
  return (
    <Screen>
      <Sheet controller={sheet} title="Day">
        <Button label="Save" onPress={() => showToast({ message: 'Save failed' })} />
      </Sheet>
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

it('renders the toast once, inside the open sheet', async () => {
  await renderComponent(<ScreenWithSheet />);

  fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  const sheet = within(screen.UNSAFE_getByType(Sheet));
  expect(sheet.getByText('Save failed')).toBeOnTheScreen();
  expect(screen.getAllByText('Save failed')).toHaveLength(1);
});

it('moves the toast to the screen when the sheet closes', async () => {
  await renderComponent(<ScreenWithSheet />);
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  fireEvent.press(screen.getByRole('button', { name: 'Close' }));

  expect(screen.getByText('Save failed')).toBeOnTheScreen();
});

it.each([
  ['above a short sheet', 500, 8],
  ['below the header of a full-height sheet', 24, 84],
])('positions the toast %s', async (_title, panelTop, expectedTop) => {
  await renderComponent(<ScreenWithSheet />);
  fireEvent(screen.getByText('Day'), 'layout', { nativeEvent: { layout: { y: panelTop } } });

  fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(screen.getByTestId('sheet-toast')).toHaveStyle({ top: expectedTop });
});
