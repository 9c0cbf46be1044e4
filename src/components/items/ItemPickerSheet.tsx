import type { ReactElement } from 'react';

import { usePickerSelection, type PickerOptions } from '../../hooks/usePickerSelection';
import { Button } from '../common/Button';
import { Sheet } from '../common/Sheet';
import { ItemPickerGrid, type ItemRestriction } from './ItemPickerGrid';

interface Props extends PickerOptions, ItemRestriction {
  title: string;
}

export function ItemPickerSheet({
  title,
  category,
  excludedItemIds,
  ...options
}: Props): ReactElement {
  const { selectedIds, toggle, confirm } = usePickerSelection(options);
  const footer = selectedIds && (
    <Button
      label={
        selectedIds.length > 0 ? `Done (${selectedIds.length} of ${options.maxCount})` : 'Done'
      }
      onPress={confirm}
    />
  );

  return (
    <Sheet controller={options.controller} title={title} layout="list" footer={footer}>
      <ItemPickerGrid
        category={category}
        excludedItemIds={excludedItemIds}
        selectedIds={selectedIds}
        onPress={toggle}
      />
    </Sheet>
  );
}
