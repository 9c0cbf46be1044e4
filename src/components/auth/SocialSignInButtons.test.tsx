import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { fakeAppleSignIn, fakeGoogleSignIn } from '../../../dev/fakeSocialSignIn';
import { createTestServices } from '../../../test/createTestServices';
import { buildSession } from '../../../test/factories';
import { createProblemResponse, FakeApi } from '../../../test/fakes/FakeApi';
import { renderApp } from '../../../test/renderApp';
import type { Services } from '../../services/Services';

async function continueWith(provider: string, api: FakeApi, overrides: Partial<Services> = {}) {
  const providers = { appleSignIn: fakeAppleSignIn, googleSignIn: fakeGoogleSignIn };
  await renderApp(createTestServices({ fetch: api.fetch, ...providers, ...overrides }));
  fireEvent.press(await screen.findByRole('button', { name: `Continue with ${provider}` }));
}

describe('SocialSignInButtons', () => {
  it("signs in with an Apple token that carries the server's nonce", async () => {
    const api = new FakeApi()
      .handle('POST /auth/nonce', () => ({ nonce: 'nonce-1' }))
      .handle('POST /auth/apple', buildSession);

    await continueWith('Apple', api);

    expect(await screen.findByRole('tab', { name: 'Closet' })).toBeOnTheScreen();
    expect(api.requests[1].body?.idToken).toContain('nonce=nonce-1');
  });

  it('asks for an e-mail code when Google does not vouch for the address', async () => {
    const api = new FakeApi()
      .handle('POST /auth/google', () => createProblemResponse(403, 'email_not_verified'))
      .handle('POST /auth/code', () => undefined);

    await continueWith('Google', api);

    expect(await screen.findByText('Check your inbox')).toBeOnTheScreen();
  });

  it('sends no request after a cancellation', async () => {
    const api = new FakeApi();
    const requestCredential = jest.fn(async () => null);

    await continueWith('Google', api, { googleSignIn: { requestCredential } });

    await waitFor(() =>
      expect(screen.getByRole('button', { name: 'Continue with Google' })).toBeEnabled(),
    );
    expect(requestCredential).toHaveBeenCalled();
    expect(api.requests).toEqual([]);
  });

  it('shows the cause of a failure', async () => {
    await continueWith('Google', new FakeApi());

    expect(await screen.findByRole('alert')).toHaveTextContent(/Can't reach Pleat/);
  });
});
