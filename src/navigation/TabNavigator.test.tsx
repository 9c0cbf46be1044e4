import { fireEventAsync, screen } from '@testing-library/react-native';

import { renderScreen } from '../../test/renderScreen';

it('opens the pressed tab and marks it as selected', async () => {
  const { navigation } = await renderScreen('Closet');

  await fireEventAsync.press(screen.getByRole('tab', { name: 'Collections' }));

  expect(navigation.getCurrentRoute()?.name).toBe('Collections');
  expect(await screen.findByRole('tab', { selected: true })).toHaveAccessibleName('Collections');
});
