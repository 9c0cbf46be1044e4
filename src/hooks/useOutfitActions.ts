import { StackActions, useNavigation } from '@react-navigation/native';

import { useAccount } from '../contexts/AccountContext';
import { useServices } from '../contexts/ServicesContext';
import { useShowToast } from '../contexts/ToastContext';
import { deleteDraft } from '../db/outfitDraftRepository';
import type { OutfitView } from '../db/outfitRepository';
import { formatCalendarDate } from '../domain/dates';
import { createCopyDraft, createSaveMutations } from '../domain/outfitDraft';
import { useAction } from './useAction';
import { useAssignOutfit } from './useAssignOutfit';
import { usePlanGate } from './usePlanGate';

export interface OutfitActions {
  edit: () => void;
  duplicate: () => void;
  plan: (date: string) => void;
  /** Asks first, and closes the screen afterwards. */
  remove: () => void;
}

export function useOutfitActions(outfit: OutfitView): OutfitActions {
  const account = useAccount();
  const { clock, dialogs, locale } = useServices();
  const navigation = useNavigation();
  const showToast = useShowToast();
  const gate = usePlanGate();
  const assignOutfit = useAssignOutfit();

  const edit = useAction(async () => {
    if (await gate.requireEditable('outfit', outfit.id))
      navigation.navigate('OutfitEditor', { outfitId: outfit.id });
  });

  const duplicate = useAction(async () => {
    if (!(await gate.requireOutfitSlot())) return;
    const copy = createCopyDraft(outfit, account.createId());
    await account.mutate(
      ...createSaveMutations(copy, outfit.items, {
        canvasRevision: account.createId(),
        createdAt: clock.now().toISOString(),
      }),
    );
    navigation.dispatch(StackActions.replace('Outfit', { outfitId: copy.outfitId }));
    showToast({ message: 'Outfit duplicated' });
  });

  const plan = useAction(async (date: string) => {
    if (!(await assignOutfit({ date, outfitId: outfit.id }))) return;
    showToast({
      message: `Planned for ${formatCalendarDate(date, 'longWeekday', locale.languageTag)}`,
    });
  });

  const remove = useAction(async () => {
    const isConfirmed = await dialogs.confirm({
      title: `Delete “${outfit.name}”?`,
      message:
        'It is also removed from your calendar and collections. Its items and their wear counts stay.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await account.edit(async ({ mutate, transaction }) => {
      await mutate({ type: 'outfit.delete', rowId: outfit.id, args: {} });
      await deleteDraft(transaction, outfit.id);
    });
    navigation.goBack();
    showToast({ message: 'Outfit deleted' });
  });

  return { edit: edit.run, duplicate: duplicate.run, plan: plan.run, remove: remove.run };
}
