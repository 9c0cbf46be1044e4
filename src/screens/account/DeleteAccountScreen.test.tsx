import { screen, waitFor } from '@testing-library/react-native';

import { pressButton } from '../../../test/controls';
import { createTestServices, type TestServices } from '../../../test/createTestServices';
import { FakeApi } from '../../../test/fakes/FakeApi';
import { renderScreen } from '../../../test/renderScreen';

let api: FakeApi;
let services: TestServices;

beforeEach(() => {
  api = new FakeApi();
  services = createTestServices({ fetch: api.fetch });
});

async function pressDelete() {
  await renderScreen('DeleteAccount', { services });
  await pressButton('Delete my account');
}

describe('DeleteAccountScreen', () => {
  it('warns that store billing continues', async () => {
    await renderScreen('DeleteAccount', { services });

    expect(await screen.findByText(/the App Store keeps billing you/)).toBeOnTheScreen();
  });

  it('sends no request when the confirmation is declined', async () => {
    services.dialogs.shouldConfirm = false;

    await pressDelete();

    await waitFor(() => expect(services.dialogs.confirmations).toHaveLength(1));
    expect(api.requests).toEqual([]);
  });

  it('shows the cause when the server is unreachable', async () => {
    await pressDelete();

    expect(await screen.findByRole('alert')).toHaveTextContent(/Can't reach Pleat/);
  });

  it("opens the Apple Account page when Apple's token was not revoked", async () => {
    api.handle('DELETE /account', () => ({ needsManualAppleRevocation: true }));

    await pressDelete();

    await waitFor(() =>
      expect(services.links.openUrl).toHaveBeenCalledWith(expect.stringContaining('apple.com')),
    );
  });
});
