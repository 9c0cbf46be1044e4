import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';

import { getErrorMessage } from '../../api/errorMessages';
import { useSignIn } from '../../hooks/useSignIn';
import { spacing } from '../../styles/layout';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { ControlledTextField } from '../common/ControlledTextField';

interface Props {
  initialEmail?: string;
  onCodeSent: (email: string) => void;
}

const emailFormSchema = z.object({
  email: z
    .string()
    .trim()
    .toLowerCase()
    .pipe(z.email('Enter an e-mail address like name@example.com.')),
});

export function EmailForm({ initialEmail = '', onCodeSent }: Props): ReactElement {
  const { requestCode } = useSignIn();
  const { control, formState, handleSubmit, setError } = useForm({
    resolver: zodResolver(emailFormSchema),
    defaultValues: { email: initialEmail },
  });
  const requestError = formState.errors.root?.message;

  const submitForm = handleSubmit(async ({ email }) => {
    try {
      await requestCode(email);
      onCodeSent(email);
    } catch (error) {
      setError('root', { message: getErrorMessage(error) });
    }
  });

  return (
    <View style={styles.form}>
      <ControlledTextField
        control={control}
        name="email"
        label="E-mail address"
        placeholder="E-mail address"
        isLabelHidden
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
        onSubmitEditing={() => submitForm()}
      />
      {requestError && <Banner tone="danger" message={requestError} />}
      <Button
        label={requestError ? 'Retry' : 'Send me a code'}
        isLoading={formState.isSubmitting}
        onPress={() => submitForm()}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.md },
});
