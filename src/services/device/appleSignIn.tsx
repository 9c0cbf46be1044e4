import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle,
  AppleAuthenticationButtonType,
  AppleAuthenticationScope,
  signInAsync,
} from 'expo-apple-authentication';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useTheme } from '../../contexts/ThemeContext';
import { radii, sizes } from '../../styles/layout';
import type { AppleSignIn } from '../SocialSignIn';

function SystemAppleButton({ onPress }: { onPress: () => void }): ReactElement {
  const { isDark } = useTheme();
  return (
    <AppleAuthenticationButton
      buttonType={AppleAuthenticationButtonType.CONTINUE}
      buttonStyle={
        isDark ? AppleAuthenticationButtonStyle.WHITE : AppleAuthenticationButtonStyle.BLACK
      }
      cornerRadius={radii.md}
      onPress={onPress}
      style={styles.button}
    />
  );
}

function isCancellation(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'ERR_REQUEST_CANCELED';
}

/** Works only on iOS. */
export const appleSignIn: AppleSignIn = {
  Button: SystemAppleButton,
  async requestCredential(nonce) {
    try {
      const { identityToken, authorizationCode } = await signInAsync({
        requestedScopes: [AppleAuthenticationScope.EMAIL],
        nonce,
      });
      if (!identityToken || !authorizationCode) {
        throw new Error('Apple returned no identityToken or no authorizationCode');
      }
      return { idToken: identityToken, authorizationCode };
    } catch (error) {
      if (isCancellation(error)) return null;
      throw error;
    }
  },
};

const styles = StyleSheet.create({ button: { height: sizes.control } });
