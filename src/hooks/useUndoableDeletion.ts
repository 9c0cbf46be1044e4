import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';

import { getErrorMessage } from '../api/errorMessages';
import { useAccount } from '../contexts/AccountContext';
import { useShowToast, useVisibleToast, type Toast } from '../contexts/ToastContext';
import { formatCount } from '../domain/text';

interface UndoableDeletion {
  /** The items that the screen must omit, because they are deleted or about to be. */
  hiddenItemIds: string[];
  deleteItems: (itemIds: string[]) => void;
  /** Ends the undo period and writes the pending deletion. */
  commit: () => Promise<void>;
}

/**
 * The server cannot restore a deleted item, so the deletion is written only when its Undo toast
 * disappears, the screen loses focus or the app leaves the foreground.
 */
export function useUndoableDeletion(): UndoableDeletion {
  const account = useAccount();
  const showToast = useShowToast();
  const visibleToast = useVisibleToast();
  const pendingIds = useRef<string[]>([]);
  const [hiddenItemIds, setHiddenItemIds] = useState<string[]>([]);
  const [undoToast, setUndoToast] = useState<Toast | null>(null);

  const revealItems = useCallback((itemIds: string[]) => {
    setHiddenItemIds((current) => current.filter((id) => !itemIds.includes(id)));
  }, []);

  const writeDeletion = useCallback(async () => {
    const itemIds = pendingIds.current.splice(0);
    if (itemIds.length === 0) return;
    try {
      await account.mutate(
        ...itemIds.map((rowId) => ({ type: 'item.delete' as const, rowId, args: {} })),
      );
    } catch (error) {
      revealItems(itemIds);
      showToast({ message: getErrorMessage(error) });
    }
  }, [account, revealItems, showToast]);

  const commit = useCallback(() => {
    if (pendingIds.current.length > 0) showToast(null);
    return writeDeletion();
  }, [showToast, writeDeletion]);

  useEffect(() => {
    if (visibleToast !== undoToast) void writeDeletion();
  }, [visibleToast, undoToast, writeDeletion]);

  useFocusEffect(
    useCallback(() => {
      const subscription = AppState.addEventListener('change', () => void commit());
      return () => {
        subscription.remove();
        void commit();
      };
    }, [commit]),
  );

  function deleteItems(itemIds: string[]): void {
    void writeDeletion();
    const toast = {
      message: `${formatCount(itemIds.length, 'item')} deleted`,
      action: { label: 'Undo', onPress: () => revealItems(pendingIds.current.splice(0)) },
    };
    pendingIds.current = [...itemIds];
    setHiddenItemIds((current) => [...current, ...itemIds]);
    setUndoToast(toast);
    showToast(toast);
  }

  return { hiddenItemIds, deleteItems, commit };
}
