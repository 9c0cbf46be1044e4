import { GoogleSignin } from '@react-native-google-signin/google-signin';

import type { GoogleSignIn } from '../SocialSignIn';

interface GoogleClientIds {
  /** The audience of the ID token, which the server checks. */
  webClientId: string;
  iosClientId?: string;
}

export function createGoogleSignIn(clientIds: GoogleClientIds): GoogleSignIn {
  return {
    async requestCredential() {
      GoogleSignin.configure(clientIds);
      await GoogleSignin.hasPlayServices({ showPlayServicesUpdateDialog: true });
      // Otherwise Android reuses the previous Google account and shows no chooser.
      await GoogleSignin.signOut();
      const response = await GoogleSignin.signIn();
      if (response.type === 'cancelled') return null;
      const { idToken, user } = response.data;
      if (!idToken) throw new Error(`Google returned no idToken for ${clientIds.webClientId}`);
      return { idToken, email: user.email };
    },
  };
}
