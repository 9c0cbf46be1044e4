import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { useSheet } from '../../hooks/useSheet';
import { Chip } from '../common/Chip';
import { ControlledTextField } from '../common/ControlledTextField';
import { CurrencySheet } from '../common/CurrencySheet';
import type { ItemFormState } from './RequiredFields';

export function PriceField({ form: { control } }: { form: ItemFormState }): ReactElement {
  const { field: currency } = useController({ control, name: 'currency' });
  const currencySheet = useSheet();

  function openCurrencySheet(): void {
    Keyboard.dismiss();
    currencySheet.open();
  }

  return (
    <>
      <ControlledTextField
        control={control}
        name="price"
        label="Price"
        placeholder="What you paid"
        inputMode="decimal"
        returnKeyType="done"
        trailing={
          <Chip
            variant="dropdown"
            label={currency.value}
            accessibilityLabel={`Currency, ${currency.value}`}
            onPress={openCurrencySheet}
          />
        }
      />
      <CurrencySheet
        controller={currencySheet}
        value={currency.value}
        onChange={currency.onChange}
      />
    </>
  );
}
