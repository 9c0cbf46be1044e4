import type { ReactElement } from 'react';

import { useProfile } from '../../hooks/useProfile';
import { useSheet } from '../../hooks/useSheet';
import { useUpdateProfile } from '../../hooks/useUpdateProfile';
import { CurrencySheet } from '../common/CurrencySheet';
import { ValueRow } from '../common/ValueRow';

export function MainCurrencyRow(): ReactElement {
  const { mainCurrency } = useProfile();
  const updateProfile = useUpdateProfile();
  const sheet = useSheet();

  return (
    <>
      <ValueRow label="Main currency" value={mainCurrency} onPress={sheet.open} />
      <CurrencySheet
        controller={sheet}
        value={mainCurrency}
        onChange={(currency) => updateProfile({ mainCurrency: currency })}
      />
    </>
  );
}
