import type { ReactElement } from 'react';

import { getErrorMessage } from '../src/api/errorMessages';
import { Chip } from '../src/components/common/Chip';
import { ChipRow } from '../src/components/common/ChipRow';
import { Field } from '../src/components/common/Field';
import { useServices } from '../src/contexts/ServicesContext';
import { useShowToast } from '../src/contexts/ToastContext';
import { useSignIn } from '../src/hooks/useSignIn';

// The dev server seeds these accounts.
const TEST_LOGINS = [
  { label: 'Free account', email: 'free@pleat.test' },
  { label: 'Demo closet', email: 'plus@pleat.test' },
];

/** Signs in through the real API, with the code that the dev server's mail sender recorded. */
export function TestLogins(): ReactElement {
  const { apiUrl, fetch } = useServices();
  const { requestCode, verifyCode } = useSignIn();
  const showToast = useShowToast();

  async function signIn(email: string): Promise<void> {
    try {
      await requestCode(email);
      const response = await fetch(`${apiUrl}/dev/mail/latest?email=${encodeURIComponent(email)}`);
      const { code } = await response.json();
      await verifyCode(email, code);
    } catch (error) {
      showToast({ message: getErrorMessage(error) });
    }
  }

  return (
    <Field label="Test logins">
      <ChipRow layout="wrap">
        {TEST_LOGINS.map(({ label, email }) => (
          <Chip key={email} variant="action" label={label} onPress={() => signIn(email)} />
        ))}
      </ChipRow>
    </Field>
  );
}
