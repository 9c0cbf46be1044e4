import { screen } from '@testing-library/react-native';

import { renderScreen } from '../../../test/renderScreen';

it.each([
  ['pending', 'Pending'],
  ['approved', 'Approved'],
  ['rejected', 'Private'],
] as const)('shows a request with status %s as "%s"', async (status, label) => {
  const request = {
    id: 'request',
    kind: 'brand' as const,
    name: 'Nordhaven',
    note: null,
    status,
    entryId: null,
    createdAt: '2027-01-01T12:00:00.000Z',
  };

  await renderScreen('CatalogRequests', { data: { catalogRequests: [request] } });

  expect(await screen.findByText(label)).toBeOnTheScreen();
});
