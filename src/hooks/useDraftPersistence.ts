import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';

import { getErrorMessage } from '../api/errorMessages';
import { useAccount } from '../contexts/AccountContext';
import { useServices } from '../contexts/ServicesContext';
import { useShowToast } from '../contexts/ToastContext';
import { deleteDraft, storeDraft } from '../db/outfitDraftRepository';
import { findOutfitView } from '../db/outfitRepository';
import {
  createSaveMutations,
  hasUnsavedChanges,
  type OutfitDestination,
  type OutfitDraft,
} from '../domain/outfitDraft';
import { useAction } from './useAction';
import { useDiscardGuard } from './useDiscardGuard';
import type { DraftState } from './useDraftState';
import { usePlanGate } from './usePlanGate';
import { useSaveToDestination } from './useSaveToDestination';

interface DraftPersistence {
  /** Saves the outfit on this device and closes the editor. */
  save: () => void;
  isSaving: boolean;
}

/** Stores the draft after each edit, until it is saved or discarded. */
export function useDraftPersistence(
  { draft, items }: DraftState,
  destination: OutfitDestination | undefined,
): DraftPersistence {
  const account = useAccount();
  const { clock, haptics } = useServices();
  const navigation = useNavigation();
  const showToast = useShowToast();
  const gate = usePlanGate();
  const saveToDestination = useSaveToDestination(destination);
  const isClosing = useRef(false);
  const isChanged = hasUnsavedChanges(draft);

  const { allowLeaving } = useDiscardGuard(isChanged, () => {
    isClosing.current = true;
    account.database
      .write((transaction) => deleteDraft(transaction, draft.outfitId))
      .catch((error: unknown) => showToast({ message: getErrorMessage(error) }));
  });

  useEffect(() => {
    if (isClosing.current) return;
    account.database
      .write((transaction) =>
        isChanged ? storeDraft(transaction, draft) : deleteDraft(transaction, draft.outfitId),
      )
      .catch((error: unknown) => showToast({ message: getErrorMessage(error) }));
  }, [account, draft, isChanged, showToast]);

  /** An outfit that was deleted while it was being edited is saved as a new one. */
  async function resolveDraft(): Promise<OutfitDraft> {
    const isDeleted =
      draft.base !== null &&
      (await findOutfitView(account.database.reader, draft.outfitId)) === null;
    return isDeleted ? { ...draft, outfitId: account.createId(), base: null } : draft;
  }

  const saveAction = useAction(async () => {
    const savedDraft = await resolveDraft();
    const isAllowed = savedDraft.base
      ? await gate.requireEditable('outfit', savedDraft.outfitId)
      : await gate.requireOutfitSlot();
    if (!isAllowed) return;

    const metadata = { canvasRevision: account.createId(), createdAt: clock.now().toISOString() };
    // Set first, so that no draft is queued behind the transaction that deletes it.
    isClosing.current = true;
    try {
      const message = await saveToDestination(
        savedDraft.outfitId,
        async ({ mutate, transaction }) => {
          await mutate(...createSaveMutations(savedDraft, items, metadata));
          await deleteDraft(transaction, draft.outfitId);
        },
      );
      showToast({ message });
    } catch (error) {
      isClosing.current = false;
      throw error;
    }
    haptics.play('success');
    allowLeaving();
    navigation.goBack();
  });

  return { save: saveAction.run, isSaving: saveAction.isRunning };
}
