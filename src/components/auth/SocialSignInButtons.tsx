import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useServices } from '../../contexts/ServicesContext';
import { useSocialSignIn } from '../../hooks/useSocialSignIn';
import { createThemedStyles } from '../../styles/createThemedStyles';
import { spacing } from '../../styles/layout';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { Text } from '../common/Text';

interface Props {
  onCodeSent: (email: string) => void;
}

export function SocialSignInButtons({ onCodeSent }: Props): ReactElement | null {
  const styles = useStyles();
  const { appleSignIn, googleSignIn } = useServices();
  const { runningProvider, errorMessage, signInWithApple, signInWithGoogle } =
    useSocialSignIn(onCodeSent);
  if (!appleSignIn && !googleSignIn) return null;

  return (
    <View style={styles.buttons}>
      <View style={styles.separator}>
        <View style={styles.line} />
        <Text variant="detail" color="foregroundMuted">
          or
        </Text>
        <View style={styles.line} />
      </View>
      {errorMessage && <Banner tone="danger" message={errorMessage} />}
      {appleSignIn && runningProvider !== 'apple' && (
        <appleSignIn.Button onPress={() => signInWithApple(appleSignIn)} />
      )}
      {/* Apple's button has no loading state. */}
      {runningProvider === 'apple' && (
        <Button
          variant="secondary"
          label="Continue with Apple"
          isLoading
          onPress={() => undefined}
        />
      )}
      {googleSignIn && (
        <Button
          variant="secondary"
          icon="google"
          label="Continue with Google"
          isLoading={runningProvider === 'google'}
          onPress={() => signInWithGoogle(googleSignIn)}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  buttons: { gap: spacing.sm },
  separator: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginBottom: spacing.xs,
  },
  line: { flex: 1, height: 1, backgroundColor: colors.border },
}));
