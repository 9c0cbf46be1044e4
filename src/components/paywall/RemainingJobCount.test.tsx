import { act, screen } from '@testing-library/react-native';

import { createTestServices } from '../../../test/createTestServices';
import { buildSubscription } from '../../../test/factories';
import { FakeClock } from '../../../test/fakes/FakeClock';
import { renderComponent } from '../../../test/renderComponent';
import { RemainingJobCount } from './RemainingJobCount';

const HOUR_MS = 60 * 60 * 1000;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('resets at midnight on the 1st without a sync', async () => {
  const clock = new FakeClock(new Date(2027, 2, 31, 23));
  await renderComponent(<RemainingJobCount />, {
    services: createTestServices({ clock }),
    data: { entitlement: buildSubscription({ usedJobCount: 100, usageMonth: '2027-03' }) },
  });
  await screen.findByText('0 left');

  clock.currentTime = new Date(2027, 3, 1);
  await act(() => jest.advanceTimersByTimeAsync(HOUR_MS));

  expect(await screen.findByText('100 left')).toBeOnTheScreen();
});
