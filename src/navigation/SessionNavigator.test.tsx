import { screen } from '@testing-library/react-native';

import { pressButton } from '../../test/controls';
import { createTestServices } from '../../test/createTestServices';
import { renderApp } from '../../test/renderApp';

it('offers Retry when the stored session cannot be read', async () => {
  const services = createTestServices();
  jest.spyOn(services.secureStore, 'get').mockRejectedValueOnce(new Error('Keychain is locked'));
  await renderApp(services);

  await pressButton('Retry');

  expect(await screen.findByLabelText('E-mail address')).toBeOnTheScreen();
});
