import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Illustration } from '../illustrations/Illustration';
import { EmptyState } from './EmptyState';

const ILLUSTRATIONS = {
  item: 'closet',
  outfit: 'outfits',
  collection: 'collections',
  trip: 'collections',
} as const;

interface Props {
  entity: keyof typeof ILLUSTRATIONS;
}

/** The content of a screen whose row no longer exists. */
export function DeletedState({ entity }: Props): ReactElement {
  const navigation = useNavigation();

  return (
    <EmptyState
      illustration={<Illustration variant={ILLUSTRATIONS[entity]} />}
      title={`This ${entity} was deleted`}
      action={{ label: 'Go back', onPress: () => navigation.goBack() }}
    />
  );
}
