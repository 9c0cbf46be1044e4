import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton } from '../../../test/controls';
import { createTestServices } from '../../../test/createTestServices';
import { buildSession } from '../../../test/factories';
import { createProblemResponse, FakeApi } from '../../../test/fakes/FakeApi';
import { renderApp } from '../../../test/renderApp';

const VALID_CODE = '123456';

function createAuthApi() {
  return new FakeApi()
    .handle('POST /auth/code', () => undefined)
    .handle('POST /auth/verify', ({ body }) =>
      body?.code === VALID_CODE ? buildSession() : createProblemResponse(400, 'invalid_code'),
    );
}

async function submitEmail(api: FakeApi, email = 'user@example.com') {
  await renderApp(createTestServices({ fetch: api.fetch }));
  fireEvent.changeText(await screen.findByLabelText('E-mail address'), email);
  fireEvent.press(screen.getByRole('button', { name: 'Send me a code' }));
}

async function enterCode(code: string) {
  fireEvent.changeText(await screen.findByLabelText('Sign-in code'), code);
}

describe('e-mail form', () => {
  it('requests a code for the trimmed, lowercase address', async () => {
    const api = createAuthApi();

    await submitEmail(api, ' User@Example.com ');

    expect(await screen.findByText('Check your inbox')).toBeOnTheScreen();
    expect(api.requests).toMatchObject([{ body: { email: 'user@example.com' } }]);
  });

  it('rejects a malformed address without a request', async () => {
    const api = createAuthApi();

    await submitEmail(api, 'user@');

    expect(await screen.findByRole('alert')).toHaveTextContent(/Enter an e-mail address/);
    expect(api.requests).toEqual([]);
  });

  it('retries a failed request with the same address', async () => {
    const api = new FakeApi();
    await submitEmail(api);
    await screen.findByText(/Can't reach Pleat/);

    api.handle('POST /auth/code', () => undefined);
    fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

    expect(await screen.findByText('user@example.com')).toBeOnTheScreen();
  });
});

describe('code form', () => {
  it('signs in with a pasted code that contains spaces', async () => {
    await submitEmail(createAuthApi());

    await enterCode(' 123 456 ');

    expect(await screen.findByRole('tab', { name: 'Closet' })).toBeSelected();
  });

  it('reports and clears a wrong code', async () => {
    await submitEmail(createAuthApi());

    await enterCode('000000');

    expect(await screen.findByRole('alert')).toHaveTextContent(/wrong or has expired/);
    expect(screen.getByLabelText('Sign-in code')).toHaveDisplayValue('');
  });

  it('retries the same code after a server error', async () => {
    const api = createAuthApi().handle('POST /auth/verify', () =>
      createProblemResponse(500, 'internal_error'),
    );
    await submitEmail(api);
    await enterCode(VALID_CODE);
    const retryButton = await screen.findByRole('button', { name: 'Retry' });

    api.handle('POST /auth/verify', () => buildSession());
    fireEvent.press(retryButton);

    expect(await screen.findByRole('tab', { name: 'Closet' })).toBeSelected();
  });

  it('requests a new code', async () => {
    const api = createAuthApi();
    await submitEmail(api);

    await pressButton('Send a new code');

    await screen.findByText('We sent you a new code.');
    expect(api.requests.map(({ route }) => route)).toEqual(['POST /auth/code', 'POST /auth/code']);
  });
});

it('explains why it appears after the server rejects the session', async () => {
  await submitEmail(
    createAuthApi().handle('POST /sync', () => createProblemResponse(401, 'unauthorized')),
  );

  await enterCode(VALID_CODE);

  expect(await screen.findByText(/Please sign in again/)).toBeOnTheScreen();
});

it("fills in the account's address after the server rejects the session", async () => {
  await submitEmail(
    createAuthApi().handle('POST /sync', () => createProblemResponse(401, 'unauthorized')),
  );

  await enterCode(VALID_CODE);

  await screen.findByText(/Please sign in again/);
  expect(screen.getByLabelText('E-mail address')).toHaveDisplayValue(buildSession().user.email);
});
