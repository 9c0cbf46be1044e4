import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import { buildCollection, buildItem, buildOutfit } from '../../test/factories';
import { renderScreen } from '../../test/renderScreen';

it('opens the pressed tab and marks it as selected', async () => {
  const { navigation } = await renderScreen('Closet');

  await fireEventAsync.press(screen.getByRole('tab', { name: 'Collections' }));

  expect(navigation.getCurrentRoute()?.name).toBe('Collections');
  expect(await screen.findByRole('tab', { selected: true })).toHaveAccessibleName('Collections');
});

it.each([
  ['Closet', /^Shirt/],
  ['Outfits', /^Monday/],
  ['Collections', /^Lisbon/],
  ['Calendar', 'Plan my week'],
  ['Insights', 'Tops, 1 item'],
] as const)('scrolls %s to the top when its active tab is pressed', async (name, contentLabel) => {
  const data = {
    items: [buildItem({ name: 'Shirt' })],
    outfits: [buildOutfit({ name: 'Monday' })],
    collections: [buildCollection({ name: 'Lisbon' })],
  };
  await renderScreen(name, { data });
  await screen.findByLabelText(contentLabel);
  const scrollTo = jest.mocked(ScrollView.prototype.scrollTo).mockClear();

  await fireEventAsync.press(screen.getByRole('tab', { name }));

  await waitFor(() => expect(scrollTo).toHaveBeenCalledWith(expect.objectContaining({ y: 0 })));
});
