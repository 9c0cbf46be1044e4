import { useState } from 'react';

import { createApiClient, readBody } from '../api/client';
import { getErrorMessage } from '../api/errorMessages';
import { ApiError } from '../api/errors';
import { useServices } from '../contexts/ServicesContext';
import { useSession } from '../contexts/SessionContext';
import type { AppleSignIn, GoogleSignIn } from '../services/SocialSignIn';
import { useSignIn } from './useSignIn';

type Provider = 'apple' | 'google';

interface SocialSignInController {
  runningProvider: Provider | null;
  errorMessage: string | null;
  signInWithApple(apple: AppleSignIn): Promise<void>;
  signInWithGoogle(google: GoogleSignIn): Promise<void>;
}

/** `onCodeSent` is called when Google does not vouch for the address, and a code must prove it. */
export function useSocialSignIn(onCodeSent: (email: string) => void): SocialSignInController {
  const api = createApiClient(useServices());
  const { startSession } = useSession();
  const { requestCode } = useSignIn();
  const [runningProvider, setRunningProvider] = useState<Provider | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function runSignIn(provider: Provider, signIn: () => Promise<void>): Promise<void> {
    if (runningProvider) return;
    setRunningProvider(provider);
    setErrorMessage(null);
    try {
      await signIn();
    } catch (error) {
      setErrorMessage(getErrorMessage(error));
    } finally {
      setRunningProvider(null);
    }
  }

  async function exchangeAppleCredential(apple: AppleSignIn): Promise<void> {
    const { nonce } = await readBody(api.POST('/auth/nonce'));
    const credential = await apple.requestCredential(nonce);
    if (!credential) return;
    await startSession(await readBody(api.POST('/auth/apple', { body: credential })));
  }

  async function exchangeGoogleCredential(google: GoogleSignIn): Promise<void> {
    const credential = await google.requestCredential();
    if (!credential) return;
    const { idToken, email } = credential;
    try {
      await startSession(await readBody(api.POST('/auth/google', { body: { idToken } })));
    } catch (error) {
      if (!(error instanceof ApiError && error.code === 'email_not_verified')) throw error;
      await requestCode(email);
      onCodeSent(email);
    }
  }

  return {
    runningProvider,
    errorMessage,
    signInWithApple: (apple) => runSignIn('apple', () => exchangeAppleCredential(apple)),
    signInWithGoogle: (google) => runSignIn('google', () => exchangeGoogleCredential(google)),
  };
}
