import { fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';

import { buildItem } from '../../../test/factories';
import { renderComponent } from '../../../test/renderComponent';
import { Button } from '../common/Button';
import { PlanReview } from './PlanReview';
import type { PlanPeriod } from './usePlanPeriod';

const DATE = '2027-03-10';
const DRESS = buildItem({ name: 'Red dress', category: 'dress' });
const PERIOD: PlanPeriod = {
  trip: undefined,
  latitude: null,
  isForecastLoading: false,
  days: [{ date: DATE, forecast: null, plannedOutfit: undefined }],
};
const PROPOSAL = {
  date: DATE,
  occasion: 'casual' as const,
  minC: 18,
  maxC: 18,
  isRainy: false,
  options: [{ itemIds: [DRESS.id], reason: 'Light enough for 18°' }],
};

/** Mounts the review on a press, so that the test sees its first render. */
function ReviewLauncher() {
  const [isOpen, setIsOpen] = useState(false);
  if (!isOpen) return <Button label="Open" onPress={() => setIsOpen(true)} />;
  return (
    <PlanReview header={null} period={PERIOD} proposals={[PROPOSAL]} onStartOver={jest.fn()} />
  );
}

it('renders no proposal before its items are read', async () => {
  await renderComponent(<ReviewLauncher />, { data: { items: [DRESS] } });

  fireEvent.press(screen.getByLabelText('Open'));

  expect(screen.queryByText('Light enough for 18°')).toBeNull();
  expect(await screen.findByLabelText('Red dress')).toBeOnTheScreen();
});
