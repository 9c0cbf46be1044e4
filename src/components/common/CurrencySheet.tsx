import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useServices } from '../../contexts/ServicesContext';
import { CURRENCY_NAMES } from '../../data/currencies';
import { normalizeSearchText } from '../../domain/text';
import type { SheetController } from '../../hooks/useSheet';
import { GUTTER, spacing } from '../../styles/layout';
import { OptionRow } from './OptionRow';
import { SearchField } from './SearchField';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface CurrencyChoice {
  /** An ISO 4217 code. */
  value: string;
  onChange: (currency: string) => void;
}

interface Props extends CurrencyChoice {
  controller: SheetController;
}

const COMMON_CURRENCIES = ['USD', 'EUR', 'GBP'];

export function CurrencySheet({ controller, value, onChange }: Props): ReactElement {
  function selectCurrency(currency: string): void {
    onChange(currency);
    controller.close();
  }

  return (
    <Sheet controller={controller} title="Currency" layout="list">
      <CurrencyList value={value} onChange={selectCurrency} />
    </Sheet>
  );
}

function CurrencyList({ value, onChange }: CurrencyChoice): ReactElement {
  const { locale } = useServices();
  const [searchText, setSearchText] = useState('');
  const query = normalizeSearchText(searchText);
  const currencies = [
    ...new Set([value, locale.currency, ...COMMON_CURRENCIES, ...Object.keys(CURRENCY_NAMES)]),
  ].filter((code) => normalizeSearchText(`${code} ${CURRENCY_NAMES[code] ?? ''}`).includes(query));

  return (
    <>
      <SearchField
        placeholder="Search currencies"
        value={searchText}
        onChangeText={setSearchText}
        style={styles.search}
      />
      <FlashList
        data={currencies}
        keyExtractor={(code) => code}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
        ListEmptyComponent={
          <Text color="foregroundMuted" align="center" style={styles.empty}>
            No currency matches. Try its three-letter code.
          </Text>
        }
        renderItem={({ item: code }) => (
          <OptionRow
            label={CURRENCY_NAMES[code] ?? code}
            description={code}
            isSelected={code === value}
            onPress={() => onChange(code)}
          />
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: GUTTER, marginBottom: spacing.sm },
  content: { paddingHorizontal: GUTTER },
  empty: { paddingVertical: spacing.xl },
});
