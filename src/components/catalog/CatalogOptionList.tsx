import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { searchCatalogOptions, type CatalogKind, type CatalogOption } from '../../domain/catalog';
import { createThemedStyles } from '../../styles/createThemedStyles';
import { GUTTER, spacing } from '../../styles/layout';
import { OptionRow } from '../common/OptionRow';
import { SearchField } from '../common/SearchField';
import { Text } from '../common/Text';
import { CatalogOptionRow } from './CatalogOptionRow';

interface Props {
  kind: CatalogKind;
  options: CatalogOption[];
  selectedIds: string[];
  /** No further option can be selected. */
  isFull: boolean;
  onToggle: (optionId: string) => void;
  onRequest: (name: string) => void;
}

export function CatalogOptionList({
  kind,
  options,
  selectedIds,
  isFull,
  onToggle,
  onRequest,
}: Props): ReactElement {
  const styles = useStyles();
  const [searchText, setSearchText] = useState('');
  // Rows keep their position while the list is open.
  const [initialIds] = useState(selectedIds);
  const isListedFirst = (option: CatalogOption): boolean =>
    initialIds.includes(option.id) || option.status !== 'approved';
  const orderedOptions = [
    ...options.filter(isListedFirst),
    ...options.filter((option) => !isListedFirst(option)),
  ];

  return (
    <>
      <SearchField
        placeholder={`Search ${kind}s`}
        value={searchText}
        onChangeText={setSearchText}
        style={styles.search}
      />
      <FlashList
        data={searchCatalogOptions(orderedOptions, searchText)}
        keyExtractor={(option) => option.id}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        renderItem={({ item: option }) => {
          const isSelected = selectedIds.includes(option.id);
          return (
            <CatalogOptionRow
              option={option}
              isSelected={isSelected}
              isDisabled={isFull && !isSelected}
              onPress={onToggle}
            />
          );
        }}
        ListEmptyComponent={
          <Text color="foregroundMuted" align="center" style={styles.noResults}>
            {searchText
              ? `No ${kind} matches “${searchText.trim()}”.`
              : `The list of ${kind}s arrives once you're online.`}
          </Text>
        }
      />
      <View style={styles.request}>
        <OptionRow
          icon="plus"
          label="Can't find it? Request"
          isDisabled={isFull}
          onPress={() => onRequest(searchText.trim())}
        />
      </View>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  search: { marginHorizontal: GUTTER, marginBottom: spacing.sm },
  noResults: { padding: spacing.xl },
  request: {
    paddingHorizontal: GUTTER,
    paddingTop: spacing.xs,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
}));
