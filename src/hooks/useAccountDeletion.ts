import { useMutation } from '@tanstack/react-query';

import { readBody } from '../api/client';
import { useAccount } from '../contexts/AccountContext';
import { useServices } from '../contexts/ServicesContext';
import { useSession } from '../contexts/SessionContext';

const APPLE_ACCOUNT_URL = 'https://account.apple.com/account/manage';

interface AccountDeletion {
  isRunning: boolean;
  error: Error | null;
  /** Asks for confirmation first. */
  requestDeletion(): Promise<void>;
}

export function useAccountDeletion(): AccountDeletion {
  const { api, syncEngine } = useAccount();
  const { endSession } = useSession();
  const { dialogs, links } = useServices();

  async function offerAppleRevocation(): Promise<void> {
    const shouldOpen = await dialogs.confirm({
      title: 'Remove Pleat from your Apple Account',
      message:
        "Your account is deleted, but we couldn't tell Apple. You can remove Pleat yourself under Sign in with Apple.",
      confirmLabel: 'Open Apple Account',
      cancelLabel: 'Not now',
    });
    if (shouldOpen) await links.openUrl(APPLE_ACCOUNT_URL);
  }

  const { mutate, isPending, error } = useMutation({
    mutationFn: async () => {
      const { needsManualAppleRevocation } = await readBody(api.DELETE('/account'));
      await endSession('account_deleted');
      if (needsManualAppleRevocation) await offerAppleRevocation();
    },
    // The deletion may have succeeded although its response was lost. A sync detects that.
    onError: () => syncEngine.requestSync(),
  });

  async function requestDeletion(): Promise<void> {
    const isConfirmed = await dialogs.confirm({
      title: 'Delete your account?',
      message: "Your closet and photos will be gone for good. This can't be undone.",
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) mutate();
  }

  return { isRunning: isPending, error, requestDeletion };
}
