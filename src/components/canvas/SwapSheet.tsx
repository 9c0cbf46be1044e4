import type { ReactElement } from 'react';

import { useAccount } from '../../contexts/AccountContext';
import { listCanvasItems } from '../../db/outfitRepository';
import { useAction } from '../../hooks/useAction';
import type { PieceEditing } from '../../hooks/usePieceEditing';
import type { SheetController } from '../../hooks/useSheet';
import { ItemPickerSheet } from '../items/ItemPickerSheet';

interface Props {
  controller: SheetController;
  editing: PieceEditing;
}

/** Replaces the selected piece with another item of its category. */
export function SwapSheet({ controller, editing }: Props): ReactElement {
  const { database } = useAccount();
  const selectedItem = editing.selectedLayer?.item;
  const swap = useAction(async (itemIds: string[]) => {
    const [item] = await listCanvasItems(database.reader, itemIds);
    if (item) editing.swapSelected(item);
  });

  return (
    <ItemPickerSheet
      controller={controller}
      title={`Swap ${selectedItem?.name ?? 'piece'}`}
      category={selectedItem?.category}
      excludedItemIds={editing.layers.map(({ item }) => item.id)}
      onPick={swap.run}
    />
  );
}
