import type { ReactElement } from 'react';

import type { AddSource } from '../../hooks/useAddItems';
import { FloatingActionMenu } from '../common/FloatingActionMenu';
import { ADD_SOURCES } from './addSources';

interface Props {
  hasItemSlot: boolean;
  onPickSource: (source: AddSource) => void;
  /** Called in place of opening the menu while the closet is full. */
  onRequestSlot: () => void;
}

/** One component serves both states, because a sync can change `hasItemSlot` during a press. */
export function AddItemButton({ hasItemSlot, onPickSource, onRequestSlot }: Props): ReactElement {
  const actions = ADD_SOURCES.map(({ source, label, icon }) => ({
    label,
    icon,
    onPress: () => onPickSource(source),
  }));
  return (
    <FloatingActionMenu
      label="Add item"
      actions={actions.reverse()}
      onPressLock={hasItemSlot ? undefined : onRequestSlot}
    />
  );
}
