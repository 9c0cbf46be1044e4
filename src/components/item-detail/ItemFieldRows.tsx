import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../../contexts/ServicesContext';
import { COLOR_LABELS, GARMENT_TYPE_LABELS, SEASON_LABELS } from '../../data/wardrobeLabels';
import type { ItemView } from '../../db/itemRepository';
import { formatCalendarDate } from '../../domain/dates';
import { formatMoney } from '../../domain/money';
import { useCatalog } from '../../hooks/useCatalog';
import { spacing } from '../../styles/layout';
import { ValueRow } from '../common/ValueRow';
import { ColorSwatch } from '../items/ColorSwatch';

/** One row for each field that has a value. */
export function ItemFieldRows({ item }: { item: ItemView }): ReactElement {
  const { languageTag } = useServices().locale;
  const catalog = useCatalog();

  const swatches = (
    <View style={styles.swatches}>
      {item.colors.map((hex) => (
        <ColorSwatch key={hex} hex={hex} />
      ))}
    </View>
  );
  const rows = [
    {
      label: item.colors.length > 1 ? 'Colors' : 'Color',
      value: [...new Set(item.colorNames)].map((name) => COLOR_LABELS[name]).join(', '),
      accessory: swatches,
    },
    {
      label: 'Seasons',
      value: item.seasons.map((season) => SEASON_LABELS[season]).join(', ') || 'All year',
    },
    { label: 'Type', value: item.garmentType ? GARMENT_TYPE_LABELS[item.garmentType] : '' },
    { label: 'Brand', value: catalog.formatNames(item.brandId ? [item.brandId] : []) },
    { label: 'Materials', value: catalog.formatNames(item.materialIds) },
    {
      label: 'Price',
      value: item.price === null ? '' : formatMoney(Number(item.price), item.currency, languageTag),
    },
    {
      label: 'Purchased',
      value: item.purchaseDate ? formatCalendarDate(item.purchaseDate, 'long', languageTag) : '',
    },
    { label: 'Labels', value: item.labels.join(', ') },
  ].filter((row) => row.value !== '');

  return (
    <View>
      {rows.map((row, index) => (
        <ValueRow key={row.label} {...row} hasDivider={index < rows.length - 1} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  swatches: { flexDirection: 'row', gap: spacing.xs },
});
