import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { readBody } from '../../api/client';
import { getErrorMessage } from '../../api/errorMessages';
import { useAccount } from '../../contexts/AccountContext';
import type { City } from '../../domain/entities';
import { FIELD_LIMITS } from '../../generated/vocabulary';
import { GUTTER, sizes, spacing } from '../../styles/layout';
import { Banner } from '../common/Banner';
import { OptionRow } from '../common/OptionRow';
import { SearchField } from '../common/SearchField';
import { Skeleton } from '../common/Skeleton';
import { Text } from '../common/Text';

interface Props {
  onSelect: (city: City) => void;
  /** Shown until the user types. */
  children?: ReactNode;
}

const MIN_QUERY_LENGTH = 2;

/** The content of a `list` sheet. */
export function CitySearch({ onSelect, children }: Props): ReactElement {
  const { api } = useAccount();
  const [searchText, setSearchText] = useState('');
  const query = searchText.trim().slice(0, FIELD_LIMITS.nameLength);
  const isSearching = query.length >= MIN_QUERY_LENGTH;
  const { data, error, refetch } = useQuery({
    queryKey: ['cities', query],
    queryFn: () => readBody(api.GET('/cities', { params: { query: { query } } })),
    enabled: isSearching,
    placeholderData: keepPreviousData,
  });

  function renderResults(): ReactNode {
    if (error)
      return (
        <Banner
          tone="danger"
          message={getErrorMessage(error)}
          action={{ label: 'Retry', onPress: () => refetch() }}
        />
      );
    if (!data) return <Skeleton style={styles.skeleton} />;
    if (data.cities.length === 0) {
      return (
        <Text color="foregroundMuted" align="center" style={styles.hint}>
          No city matches “{query}”. Try its local spelling or a larger town nearby.
        </Text>
      );
    }
    return data.cities.map((city) => (
      <OptionRow
        key={`${city.name},${city.lat},${city.lon}`}
        label={`${city.name}, ${city.country}`}
        onPress={() => onSelect(city)}
      />
    ));
  }

  return (
    <>
      <SearchField
        placeholder="Search for a city"
        value={searchText}
        onChangeText={setSearchText}
        style={styles.search}
      />
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.results}>
        {isSearching ? renderResults() : children}
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: GUTTER, marginBottom: spacing.sm },
  results: { paddingHorizontal: GUTTER },
  skeleton: { height: sizes.control },
  hint: { padding: spacing.xl },
});
