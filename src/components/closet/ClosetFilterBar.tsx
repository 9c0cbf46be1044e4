import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../../contexts/ServicesContext';
import { COLOR_LABELS, SEASON_LABELS } from '../../data/wardrobeLabels';
import type { ClosetQuery } from '../../db/closetRepository';
import type { ClosetFilter } from '../../domain/closetFilter';
import { formatMoney, formatPriceBand } from '../../domain/money';
import { COLOR_NAMES, COLOR_SWATCHES, SEASONS } from '../../generated/vocabulary';
import { useCategoryCounts, useOwnedBrands } from '../../hooks/useCloset';
import { useLabelNames } from '../../hooks/useLabels';
import { GUTTER, spacing } from '../../styles/layout';
import { Chip } from '../common/Chip';
import { ChipRow } from '../common/ChipRow';
import { SearchField } from '../common/SearchField';
import { CategoryFilterPills } from '../items/CategoryFilterPills';
import { ColorSwatch } from '../items/ColorSwatch';
import { FilterMenu } from './FilterMenu';

interface Props {
  query: ClosetQuery;
  onChange: (fields: ClosetFilter) => void;
}

const COLOR_OPTIONS = COLOR_NAMES.map((value) => ({
  value,
  label: COLOR_LABELS[value],
  leading: <ColorSwatch hex={COLOR_SWATCHES[value]} />,
}));
const SEASON_OPTIONS = SEASONS.map((value) => ({ value, label: SEASON_LABELS[value] }));

export function ClosetFilterBar({ query, onChange }: Props): ReactElement {
  const navigation = useNavigation();
  const { locale } = useServices();
  const counts = useCategoryCounts(query);
  const brands = useOwnedBrands() ?? [];
  // A selected label stays listed after it has left the last item, so that it can be deselected.
  const labels = new Set([...useLabelNames(), ...(query.labels ?? [])]);
  const priceLabel =
    query.priceBand &&
    formatPriceBand(query.priceBand, (amount) =>
      formatMoney(amount, query.mainCurrency, locale.languageTag),
    );

  return (
    <View>
      <SearchField
        placeholder="Search your closet"
        value={query.searchText ?? ''}
        onChangeText={(searchText) => onChange({ searchText })}
        style={styles.search}
      />
      <CategoryFilterPills
        category={query.category}
        counts={counts}
        onChange={(category) => onChange({ category })}
      />
      <ChipRow>
        {priceLabel && (
          <Chip
            variant="action"
            icon="close"
            label={priceLabel}
            accessibilityLabel={`Remove price filter, ${priceLabel}`}
            isSelected
            onPress={() => onChange({ priceBand: undefined })}
          />
        )}
        <FilterMenu
          title="Color"
          options={COLOR_OPTIONS}
          values={query.colorNames}
          onChange={(colorNames) => onChange({ colorNames })}
        />
        <FilterMenu
          title="Season"
          options={SEASON_OPTIONS}
          values={query.seasons}
          onChange={(seasons) => onChange({ seasons })}
        />
        <FilterMenu
          title="Brand"
          options={brands.map(({ id, name }) => ({ value: id, label: name }))}
          values={query.brandIds}
          onChange={(brandIds) => onChange({ brandIds })}
          emptyMessage="Give your items a brand, and you can filter by it here."
        />
        <FilterMenu
          title="Label"
          options={[...labels].map((label) => ({ value: label, label }))}
          values={query.labels}
          onChange={(selectedLabels) => onChange({ labels: selectedLabels })}
          emptyMessage="Add labels such as “Work” or “To repair” to your items, and you can filter by them here."
          link={
            labels.size > 0
              ? { label: 'Manage labels', onPress: () => navigation.navigate('Labels') }
              : undefined
          }
        />
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: GUTTER, marginBottom: spacing.xs },
});
