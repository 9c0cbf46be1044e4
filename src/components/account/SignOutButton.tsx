import type { ReactElement } from 'react';

import { useServices } from '../../contexts/ServicesContext';
import { useSession } from '../../contexts/SessionContext';
import { formatCount } from '../../domain/text';
import { useAction } from '../../hooks/useAction';
import { useUnsentChangeCount } from '../../hooks/useUnsentChangeCount';
import { Button } from '../common/Button';

export function SignOutButton(): ReactElement {
  const { dialogs } = useServices();
  const { signOut } = useSession();
  const unsentChangeCount = useUnsentChangeCount();

  const confirmSignOut = useAction(async () => {
    const hasUnsentChanges = unsentChangeCount > 0;
    const isConfirmed = await dialogs.confirm({
      title: hasUnsentChanges
        ? `${formatCount(unsentChangeCount, 'change')} not uploaded`
        : 'Sign out?',
      message: hasUnsentChanges
        ? 'Your latest work stays only on this device until you sign in here again.'
        : 'Your closet is saved to your account.',
      confirmLabel: 'Sign out',
      isDestructive: hasUnsentChanges,
    });
    if (isConfirmed) await signOut();
  });

  return (
    <Button
      variant="secondary"
      icon="logout"
      label="Sign out"
      onPress={() => confirmSignOut.run()}
    />
  );
}
