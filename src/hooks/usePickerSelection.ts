import { useState } from 'react';

import type { SheetController } from './useSheet';

export interface PickerOptions {
  controller: SheetController;
  /** 1 picks on the first tap. A larger count adds check marks and a confirm button. */
  maxCount?: number;
  /** Checked each time the sheet opens. */
  initialIds?: readonly string[];
  /** Runs after the sheet has closed. */
  onPick: (ids: string[]) => void;
}

interface PickerSelection {
  /** Undefined for a single choice. */
  selectedIds: readonly string[] | undefined;
  toggle: (id: string) => void;
  confirm: () => void;
}

export function usePickerSelection({
  controller,
  maxCount = 1,
  initialIds = [],
  onPick,
}: PickerOptions): PickerSelection {
  const [editedIds, setEditedIds] = useState<string[] | null>(null);
  const [wasOpen, setWasOpen] = useState(controller.isOpen);
  const selectedIds = editedIds ?? initialIds;

  if (controller.isOpen !== wasOpen) {
    setWasOpen(controller.isOpen);
    if (controller.isOpen) setEditedIds(null);
  }

  function toggle(id: string): void {
    if (maxCount === 1) controller.closeThen(() => onPick([id]));
    else if (selectedIds.includes(id))
      setEditedIds(selectedIds.filter((selectedId) => selectedId !== id));
    else if (selectedIds.length < maxCount) setEditedIds([...selectedIds, id]);
  }

  return {
    selectedIds: maxCount === 1 ? undefined : selectedIds,
    toggle,
    confirm: () => controller.closeThen(() => onPick([...selectedIds])),
  };
}
