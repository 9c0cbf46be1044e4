import { act, screen, waitFor } from '@testing-library/react-native';
import { Text } from 'react-native';

import { buildCollectionCreate } from '../../test/factories';
import { renderComponent } from '../../test/renderComponent';
import { listCollections } from '../db/collectionRepository';
import { collections } from '../db/schema';
import { useLocalQuery } from './useLocalQuery';

it('reads again when a table is written during the first read', async () => {
  let finishRead = () => {};
  const readEnd = new Promise<void>((resolve) => (finishRead = resolve));
  const onRowsRead = jest.fn(() => readEnd);
  function CollectionCount() {
    const rows = useLocalQuery({
      key: ['collectionCount'],
      tables: [collections],
      async read(sql) {
        const result = await listCollections(sql);
        await onRowsRead();
        return result;
      },
    });
    return <Text>Count {rows?.length}</Text>;
  }
  const { account } = await renderComponent(<CollectionCount />);
  await waitFor(() => expect(onRowsRead).toHaveBeenCalled());

  await act(() => account.mutate(buildCollectionCreate()));
  finishRead();

  expect(await screen.findByText('Count 1')).toBeOnTheScreen();
});
