import { act, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { renderComponent } from '../../test/renderComponent';
import { enqueueImport } from '../sync/importQueue';
import { useUnsentChangeCount } from './useUnsentChangeCount';

function UnsentChangeCount() {
  return <Text>{useUnsentChangeCount()} unsent</Text>;
}

it('counts a photo that is queued for import', async () => {
  const { account } = await renderComponent(<UnsentChangeCount />);
  const fields = { name: 'Shirt', category: 'top' as const, currency: 'EUR', defaultFields: [] };

  await act(() =>
    enqueueImport(account, [{ itemId: 'item', uri: 'file:///1.jpg', fields, jobKinds: [] }]),
  );

  expect(await screen.findByText('1 unsent')).toBeOnTheScreen();
});
