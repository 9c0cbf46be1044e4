import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { getMessageForCode } from '../../api/errorMessages';
import { Banner } from '../common/Banner';

interface Props {
  style?: StyleProp<ViewStyle>;
}

/** Accompanies AI actions that are disabled because the monthly job quota is exhausted. */
export function QuotaBanner({ style }: Props): ReactElement {
  return (
    <Banner
      tone="accent"
      icon="timer-sand"
      message={getMessageForCode('quota_exhausted')}
      style={style}
    />
  );
}
