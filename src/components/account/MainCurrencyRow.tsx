import type { ReactElement } from 'react';

import { useProfile } from '../../hooks/useProfile';
import { useSheet } from '../../hooks/useSheet';
import { useUpdateProfile } from '../../hooks/useUpdateProfile';
import { CurrencySheet } from '../common/CurrencySheet';
import { SettingsRow } from './SettingsRow';

export function MainCurrencyRow(): ReactElement {
  const { mainCurrency } = useProfile();
  const updateProfile = useUpdateProfile();
  const sheet = useSheet();

  return (
    <>
      <SettingsRow
        icon="cash-multiple"
        label="Main currency"
        value={mainCurrency}
        onPress={sheet.open}
      />
      <CurrencySheet
        controller={sheet}
        value={mainCurrency}
        onChange={(currency) => updateProfile({ mainCurrency: currency })}
      />
    </>
  );
}
