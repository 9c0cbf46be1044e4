import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { useServices } from '../contexts/ServicesContext';

interface DiscardGuard {
  /** Call after a successful save and before navigating away. */
  allowLeaving: () => void;
}

/** Asks before a back button, a swipe or Android's back action discards unsaved changes. */
export function useDiscardGuard(hasUnsavedChanges: boolean, onDiscard?: () => void): DiscardGuard {
  const { dialogs } = useServices();
  const navigation = useNavigation();
  const isLeavingAllowed = useRef(false);

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    const shouldLeave =
      isLeavingAllowed.current ||
      (await dialogs.confirm({
        title: 'Discard changes?',
        message: "Your changes haven't been saved.",
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        isDestructive: true,
      }));
    if (!shouldLeave) return;
    if (!isLeavingAllowed.current) onDiscard?.();
    navigation.dispatch(data.action);
  });

  return {
    allowLeaving: () => {
      isLeavingAllowed.current = true;
    },
  };
}
