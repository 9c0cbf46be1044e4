import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { EmptyState } from '../common/EmptyState';
import { Illustration } from '../illustrations/Illustration';

export function ItemNotFound(): ReactElement {
  const navigation = useNavigation();

  return (
    <EmptyState
      illustration={<Illustration variant="closet" />}
      title="This item was deleted"
      action={{ label: 'Go back', onPress: () => navigation.goBack() }}
    />
  );
}
