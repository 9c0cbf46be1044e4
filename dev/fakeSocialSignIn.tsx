import type { ReactElement } from 'react';

import { FadingPressable } from '../src/components/common/FadingPressable';
import { Icon } from '../src/components/common/Icon';
import { Text } from '../src/components/common/Text';
import type { AppleSignIn, GoogleSignIn } from '../src/services/SocialSignIn';
import { createThemedStyles } from '../src/styles/createThemedStyles';
import { radii, sizes, spacing } from '../src/styles/layout';

// The ID tokens are query strings that only the dev server accepts.
const APPLE_EMAIL = 'apple@pleat.test';
const GOOGLE_EMAIL = 'google@pleat.test';

/** Looks like the system button, which exists only on iOS. */
function FakeAppleButton({ onPress }: { onPress: () => void }): ReactElement {
  const styles = useStyles();
  return (
    <FadingPressable aria-label="Continue with Apple" onPress={onPress} style={styles.button}>
      <Icon name="apple" size={20} color="background" />
      <Text variant="bodyStrong" color="background" maxFontSizeMultiplier={1}>
        Continue with Apple
      </Text>
    </FadingPressable>
  );
}

export const fakeAppleSignIn: AppleSignIn = {
  Button: FakeAppleButton,
  requestCredential: async (nonce) => ({
    idToken: new URLSearchParams({ email: APPLE_EMAIL, nonce }).toString(),
    authorizationCode: 'fake-code',
  }),
};

export const fakeGoogleSignIn: GoogleSignIn = {
  requestCredential: async () => ({
    idToken: new URLSearchParams({ email: GOOGLE_EMAIL }).toString(),
    email: GOOGLE_EMAIL,
  }),
};

const useStyles = createThemedStyles((colors) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    height: sizes.control,
    borderRadius: radii.md,
    backgroundColor: colors.foreground,
  },
}));
