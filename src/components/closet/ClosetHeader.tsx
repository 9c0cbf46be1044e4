import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { ClosetSort } from '../../domain/closetFilter';
import { useSheet } from '../../hooks/useSheet';
import { IconButton } from '../common/IconButton';
import { OptionSheet } from '../common/OptionSheet';
import { TabHeader } from '../common/TabHeader';

interface Props {
  hasItems: boolean;
  sort: ClosetSort | undefined;
  onChangeSort: (sort: ClosetSort) => void;
  onStartSelection: () => void;
}

const SORT_OPTIONS: { value: ClosetSort; label: string }[] = [
  { value: 'newest', label: 'Newest' },
  { value: 'name', label: 'Name' },
  { value: 'mostWorn', label: 'Most worn' },
  { value: 'leastWorn', label: 'Least worn' },
  { value: 'price', label: 'Highest price' },
];

export function ClosetHeader({
  hasItems,
  sort = 'newest',
  onChangeSort,
  onStartSelection,
}: Props): ReactElement {
  const navigation = useNavigation();
  const sortSheet = useSheet();

  return (
    <TabHeader title="Closet">
      {hasItems && (
        <IconButton
          icon="checkbox-marked-circle-outline"
          label="Select items"
          onPress={onStartSelection}
        />
      )}
      {hasItems && <IconButton icon="sort" label="Sort" onPress={sortSheet.open} />}
      <IconButton
        icon="cog-outline"
        label="Settings"
        onPress={() => navigation.navigate('Settings')}
      />
      <OptionSheet
        controller={sortSheet}
        title="Sort by"
        options={SORT_OPTIONS.map(({ value, label }) => ({
          label,
          isSelected: value === sort,
          onPress: () => onChangeSort(value),
        }))}
      />
    </TabHeader>
  );
}
