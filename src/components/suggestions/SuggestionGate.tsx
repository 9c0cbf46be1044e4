import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';

import type { SuggestScope } from '../../db/suggestionRepository';
import { describeMissingItems } from '../../domain/suggestions';
import { useOwnedCategories } from '../../hooks/useOwnedCategories';
import { usePlan } from '../../hooks/usePlan';
import { useSuggestJob, type SuggestJobController } from '../../hooks/useSuggestJob';
import { useIsAwaitingFirstSync } from '../../hooks/useSyncStatus';
import { EmptyState } from '../common/EmptyState';
import { Screen } from '../common/Screen';
import { Illustration } from '../illustrations/Illustration';
import { MissingItemsState } from './MissingItemsState';

interface Props {
  scope: SuggestScope;
  header: ReactNode;
  /** What a subscription would give the user on this screen. */
  lockedMessage: string;
  /** Renders the whole screen once the user can ask for suggestions. */
  children: (controller: SuggestJobController) => ReactElement;
}

/** An incomplete closet is reported before the lock, because a subscription alone would not help. */
export function SuggestionGate({ scope, header, lockedMessage, children }: Props): ReactElement {
  const navigation = useNavigation();
  const plan = usePlan();
  const categories = useOwnedCategories();
  const controller = useSuggestJob(scope);
  const isAwaitingFirstSync = useIsAwaitingFirstSync();
  if (!plan || !categories || !controller || isAwaitingFirstSync) return <Screen>{header}</Screen>;

  const missingItems = describeMissingItems(categories);
  if (!missingItems && plan.isSubscriber) return children(controller);

  return (
    <Screen>
      {header}
      {missingItems ? (
        <MissingItemsState
          missingItems={missingItems}
          hasUncategorizedItems={categories.includes('other')}
        />
      ) : (
        <EmptyState
          illustration={<Illustration variant="suggestions" />}
          title="Let Pleat style you"
          message={lockedMessage}
          action={{
            label: 'Unlock with Pleat Plus',
            icon: 'lock-outline',
            onPress: () => navigation.navigate('Paywall', { reason: 'suggestions' }),
          }}
        />
      )}
    </Screen>
  );
}
