import { screen } from '@testing-library/react-native';

import { pressButton } from '../../../test/controls';
import { renderComponent } from '../../../test/renderComponent';
import { useSheet } from '../../hooks/useSheet';
import { Button } from './Button';
import { OptionSheet } from './OptionSheet';

function Menu({ onEdit }: { onEdit: () => void }) {
  const sheet = useSheet();
  return (
    <>
      <Button label="More" onPress={sheet.open} />
      <OptionSheet controller={sheet} title="Item" options={[{ label: 'Edit', onPress: onEdit }]} />
    </>
  );
}

it('runs the chosen option only after the sheet has closed', async () => {
  const readSheetTitle = jest.fn(() => screen.queryByText('Item'));
  await renderComponent(<Menu onEdit={readSheetTitle} />);

  await pressButton('More');
  await pressButton('Edit');

  expect(readSheetTitle.mock.results).toEqual([{ type: 'return', value: null }]);
});

it('does not repeat the previous option when the sheet is closed without a choice', async () => {
  const onEdit = jest.fn();
  await renderComponent(<Menu onEdit={onEdit} />);
  await pressButton('More');
  await pressButton('Edit');

  await pressButton('More');
  await pressButton('Close');

  expect(onEdit).toHaveBeenCalledTimes(1);
});
