import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CodeInput } from '../../components/auth/CodeInput';
import { Banner } from '../../components/common/Banner';
import { Button } from '../../components/common/Button';
import { FormScreen } from '../../components/common/FormScreen';
import { StackHeader } from '../../components/common/StackHeader';
import { Text } from '../../components/common/Text';
import { CODE_LENGTH, useCodeEntry } from '../../hooks/useCodeEntry';
import type { ScreenProps } from '../../navigation/routes';
import { spacing } from '../../styles/layout';
import { fontScaleLimits } from '../../styles/typography';

export function SignInCodeScreen({ route }: ScreenProps<'SignInCode'>): ReactElement {
  const { email } = route.params;
  const { code, notice, pendingRequest, changeCode, submitCode, resendCode } = useCodeEntry(email);

  return (
    <FormScreen
      header={<StackHeader />}
      footer={
        <Button
          label={notice?.kind === 'verifyFailed' ? 'Retry' : 'Sign in'}
          isLoading={pendingRequest === 'verify'}
          isDisabled={code.length < CODE_LENGTH || pendingRequest === 'resend'}
          onPress={submitCode}
        />
      }
    >
      <View style={styles.texts}>
        <Text role="heading" variant="title" maxFontSizeMultiplier={fontScaleLimits.compact}>
          Check your inbox
        </Text>
        <Text color="foregroundMuted">
          Enter the {CODE_LENGTH}-digit code we sent to <Text variant="bodyStrong">{email}</Text>.
          It works for 10 minutes.
        </Text>
      </View>
      <CodeInput
        value={code}
        error={notice?.kind === 'invalidCode' ? notice.message : undefined}
        onChange={changeCode}
      />
      {notice && notice.kind !== 'invalidCode' && (
        <Banner tone={notice.kind === 'resent' ? 'accent' : 'danger'} message={notice.message} />
      )}
      <Button
        variant="text"
        icon="email-outline"
        label="Send a new code"
        isLoading={pendingRequest === 'resend'}
        isDisabled={pendingRequest === 'verify'}
        onPress={resendCode}
      />
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  texts: { gap: spacing.sm, marginBottom: spacing.sm },
});
