import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { PaywallReason } from '../../navigation/routes';
import { Banner } from '../common/Banner';

interface Props {
  message: string;
  reason: PaywallReason;
}

/** States a limit of the free plan, with a button that opens the Paywall. */
export function PaywallBanner({ message, reason }: Props): ReactElement {
  const navigation = useNavigation();

  return (
    <Banner
      tone="accent"
      icon="lock-outline"
      message={message}
      action={{ label: 'Get Plus', onPress: () => navigation.navigate('Paywall', { reason }) }}
    />
  );
}
