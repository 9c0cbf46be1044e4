import { useNavigation } from '@react-navigation/native';

import { getMessageForCode } from '../api/errorMessages';
import { useAccount } from '../contexts/AccountContext';
import { useServices } from '../contexts/ServicesContext';
import { useShowToast } from '../contexts/ToastContext';
import { isRowReadOnly, readPlan } from '../db/planRepository';
import type { Plan } from '../domain/plan';
import type { PaywallReason } from '../navigation/routes';
import { waitForFocus } from '../navigation/waitForFocus';

/** Each check opens the Paywall when necessary, and resolves true when the action may continue. */
interface PlanGate {
  requireItemSlot(): Promise<boolean>;
  requireOutfitSlot(): Promise<boolean>;
  requireEditable(entity: 'item' | 'outfit', rowId: string): Promise<boolean>;
  /** Also false, with a toast, when a subscriber has no job left this month. */
  requireAiJob(reason: PaywallReason): Promise<boolean>;
}

export function usePlanGate(): PlanGate {
  const navigation = useNavigation();
  const { database } = useAccount();
  const { clock } = useServices();
  const showToast = useShowToast();

  const readCurrentPlan = (): Promise<Plan> => readPlan(database.reader, clock.now());

  async function requireAllowed(
    reason: PaywallReason,
    isAllowed: () => Promise<boolean>,
  ): Promise<boolean> {
    if (await isAllowed()) return true;
    navigation.navigate('Paywall', { reason });
    await waitForFocus(navigation);
    return isAllowed();
  }

  return {
    requireItemSlot: () =>
      requireAllowed('itemLimit', async () => (await readCurrentPlan()).remainingItemCount > 0),
    requireOutfitSlot: () =>
      requireAllowed('outfitLimit', async () => (await readCurrentPlan()).remainingOutfitCount > 0),
    requireEditable: (entity, rowId) =>
      requireAllowed(
        'readOnly',
        async () => !(await isRowReadOnly(database.reader, entity, rowId, clock.now())),
      ),
    async requireAiJob(reason) {
      if (!(await requireAllowed(reason, async () => (await readCurrentPlan()).isSubscriber)))
        return false;
      const hasRemainingJob = (await readCurrentPlan()).remainingJobCount > 0;
      if (!hasRemainingJob) showToast({ message: getMessageForCode('quota_exhausted') });
      return hasRemainingJob;
    },
  };
}
