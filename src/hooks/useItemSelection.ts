import { useCallback, useState } from 'react';

import { useServices } from '../contexts/ServicesContext';
import { toggleValue } from '../domain/toggleValue';
import { useCloseOnAndroidBack } from './useCloseOnAndroidBack';

interface ItemSelection {
  /** Null outside a selection. */
  selectedIds: string[] | null;
  selectItems: (itemIds: string[]) => void;
  /** Starts a selection when there is none. Its identity is stable. */
  toggleItem: (itemId: string) => void;
  endSelection: () => void;
}

export function useItemSelection(): ItemSelection {
  const { haptics } = useServices();
  const [selectedIds, setSelectedIds] = useState<string[] | null>(null);

  const toggleItem = useCallback(
    (itemId: string) => {
      haptics.play('selection');
      setSelectedIds((current) => toggleValue(current ?? [], itemId));
    },
    [haptics],
  );
  const endSelection = useCallback(() => setSelectedIds(null), []);
  useCloseOnAndroidBack(selectedIds !== null, endSelection);

  return { selectedIds, selectItems: setSelectedIds, toggleItem, endSelection };
}
