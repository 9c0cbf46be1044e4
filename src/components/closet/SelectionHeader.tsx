import type { ReactElement } from 'react';

import { useAccount } from '../../contexts/AccountContext';
import { listClosetItemIds, type ClosetQuery } from '../../db/closetRepository';
import { useAction } from '../../hooks/useAction';
import { Button } from '../common/Button';
import { IconButton } from '../common/IconButton';
import { TabHeader } from '../common/TabHeader';

interface Props {
  selectedCount: number;
  /** "Select all" selects its matches. */
  query: ClosetQuery;
  onSelect: (itemIds: string[]) => void;
  onClose: () => void;
}

export function SelectionHeader({ selectedCount, query, onSelect, onClose }: Props): ReactElement {
  const { database } = useAccount();
  const selectAll = useAction(async () =>
    onSelect(await listClosetItemIds(database.reader, query)),
  );

  return (
    <TabHeader title={`${selectedCount} selected`}>
      <Button
        label="All"
        accessibilityLabel="Select all"
        variant="text"
        size="compact"
        onPress={() => selectAll.run()}
      />
      <IconButton icon="close" label="Cancel selection" onPress={onClose} />
    </TabHeader>
  );
}
