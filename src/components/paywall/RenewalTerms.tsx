import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useServices } from '../../contexts/ServicesContext';
import { LegalLinks } from '../account/LegalLinks';
import { Text } from '../common/Text';

interface Props {
  monthlyJobLimit: number | undefined;
}

export function RenewalTerms({ monthlyJobLimit }: Props): ReactElement {
  const { storeName } = useServices().billing;

  return (
    <View>
      <Text variant="caption" color="foregroundMuted" align="center">
        {monthlyJobLimit !== undefined && `${monthlyJobLimit} AI jobs a month. `}
        Renews automatically until you cancel in {storeName}. Subscribing is optional.
      </Text>
      <LegalLinks />
    </View>
  );
}
