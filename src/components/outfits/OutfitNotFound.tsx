import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { EmptyState } from '../common/EmptyState';
import { Illustration } from '../illustrations/Illustration';

export function OutfitNotFound(): ReactElement {
  const navigation = useNavigation();

  return (
    <EmptyState
      illustration={<Illustration variant="outfits" />}
      title="This outfit was deleted"
      action={{ label: 'Go back', onPress: () => navigation.goBack() }}
    />
  );
}
