import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { ClosetFilter } from '../../domain/closetFilter';
import { EmptyState } from '../common/EmptyState';
import { Illustration } from '../illustrations/Illustration';

interface Props {
  /** From `describeMissingItems`. */
  missingItems: string;
  /** An import without categories stores its items under Other, which may hold the missing ones. */
  hasUncategorizedItems: boolean;
}

export function MissingItemsState({ missingItems, hasUncategorizedItems }: Props): ReactElement {
  const navigation = useNavigation();
  const hint = hasUncategorizedItems ? ' Items under Other count once you set their category.' : '';

  function openCloset(): void {
    const filter: ClosetFilter = hasUncategorizedItems ? { category: 'other' } : {};
    navigation.navigate(
      'Tabs',
      { screen: 'ClosetTab', params: { screen: 'Closet', params: { filter } } },
      { pop: true },
    );
  }

  return (
    <EmptyState
      illustration={<Illustration variant="closet" />}
      title="Add more items to get suggestions"
      message={`Your closet still needs ${missingItems}.${hint}`}
      action={{
        label: hasUncategorizedItems ? 'Sort your items' : 'Go to your closet',
        onPress: openCloset,
      }}
    />
  );
}
