import type { ComponentType } from 'react';

// Each `requestCredential` resolves to null when the user cancels.

export interface AppleSignIn {
  /** App Review requires Apple's own button. */
  Button: ComponentType<{ onPress: () => void }>;
  requestCredential(nonce: string): Promise<{ idToken: string; authorizationCode: string } | null>;
}

export interface GoogleSignIn {
  requestCredential(): Promise<{ idToken: string; email: string } | null>;
}
