import type { ReactElement } from 'react';

import { Chip } from '../src/components/common/Chip';
import { ChipRow } from '../src/components/common/ChipRow';
import { Field } from '../src/components/common/Field';
import { useServices } from '../src/contexts/ServicesContext';
import { useSession } from '../src/contexts/SessionContext';
import { useShowToast } from '../src/contexts/ToastContext';

// The dev server seeds these accounts.
const TEST_LOGINS = [
  { label: 'Free account', email: 'free@pleat.test' },
  { label: 'Demo closet', email: 'plus@pleat.test' },
];

/** Signs in without a code, through a route that only the dev server has. */
export function TestLogins(): ReactElement {
  const { apiUrl, fetch } = useServices();
  const { startSession } = useSession();
  const showToast = useShowToast();

  async function signIn(email: string): Promise<void> {
    try {
      const response = await fetch(`${apiUrl}/dev/session`, {
        method: 'POST',
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify({ email }),
      });
      if (!response.ok) throw new Error(`status ${response.status}`);
      await startSession(await response.json());
    } catch (error) {
      showToast({ message: `POST ${apiUrl}/dev/session failed: ${error}` });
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
