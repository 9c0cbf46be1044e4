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

it('returns the result of a read that a write has overtaken while the next read runs', async () => {
  const readFinishers: ((result: string) => void)[] = [];
  function ReadResult() {
    const read = () => new Promise<string>((resolve) => readFinishers.push(resolve));
    return <Text>{useLocalQuery({ key: ['readResult'], tables: [collections], read })}</Text>;
  }
  const { account } = await renderComponent(<ReadResult />);
  await waitFor(() => expect(readFinishers).toHaveLength(1));

  await act(() => account.mutate(buildCollectionCreate()));
  readFinishers[0]('First result');

  expect(await screen.findByText('First result')).toBeOnTheScreen();
});
