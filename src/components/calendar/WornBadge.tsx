import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { Badge } from '../common/Badge';

interface Props {
  style?: StyleProp<ViewStyle>;
}

export function WornBadge({ style }: Props): ReactElement {
  return (
    <Badge label="Worn" tone="neutral" icon="check-circle" iconColor="success" style={style} />
  );
}
