import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { getMessageForCode } from '../../api/errorMessages';
import { EmailForm } from '../../components/auth/EmailForm';
import { SocialSignInButtons } from '../../components/auth/SocialSignInButtons';
import { Banner } from '../../components/common/Banner';
import { FormScreen } from '../../components/common/FormScreen';
import { Text } from '../../components/common/Text';
import { PleatMark } from '../../components/illustrations/PleatMark';
import { SignInHero } from '../../components/illustrations/SignInHero';
import { useSession } from '../../contexts/SessionContext';
import type { ScreenProps } from '../../navigation/routes';
import { spacing } from '../../styles/layout';
import { fontScaleLimits } from '../../styles/typography';

interface Props extends ScreenProps<'SignIn'> {
  footer?: ReactNode;
}

const HERO_HEIGHT_FRACTION = 0.31;

export function SignInScreen({ navigation, footer }: Props): ReactElement {
  const { state } = useSession();
  const heroHeight = useWindowDimensions().height * HERO_HEIGHT_FRACTION;
  const endReason = state.status === 'signedOut' ? state.endReason : null;
  const initialEmail = state.status === 'signedOut' ? state.email : undefined;

  function showCodeScreen(email: string): void {
    navigation.navigate('SignInCode', { email });
  }

  return (
    <FormScreen isCentered>
      <SignInHero height={heroHeight} />
      <View style={styles.headline}>
        <View style={styles.brand}>
          <PleatMark size={28} />
          <Text variant="section">Pleat</Text>
        </View>
        <Text role="heading" variant="display" maxFontSizeMultiplier={fontScaleLimits.compact}>
          Know what to wear, from what you own.
        </Text>
      </View>
      {endReason && <Banner tone="accent" message={getMessageForCode(endReason)} />}
      <EmailForm initialEmail={initialEmail} onCodeSent={showCodeScreen} />
      <SocialSignInButtons onCodeSent={showCodeScreen} />
      {footer}
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  // The width breaks the headline after its comma at the default text size.
  headline: { gap: spacing.sm, maxWidth: 350 },
  brand: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
