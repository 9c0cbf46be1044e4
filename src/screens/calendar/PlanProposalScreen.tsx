import type { ReactElement } from 'react';

import { DeletedState } from '../../components/common/DeletedState';
import { Screen } from '../../components/common/Screen';
import { StackHeader } from '../../components/common/StackHeader';
import { RemainingJobCount } from '../../components/paywall/RemainingJobCount';
import { PlanWorkspace } from '../../components/plan-proposal/PlanWorkspace';
import { SuggestionGate } from '../../components/suggestions/SuggestionGate';
import { useCollections } from '../../hooks/useCollections';
import type { ScreenProps } from '../../navigation/routes';

export function PlanProposalScreen({ route }: ScreenProps<'PlanProposal'>): ReactElement {
  const collectionId = route.params?.collectionId;
  const collections = useCollections();
  const trip = collections?.find(({ id }) => id === collectionId);
  const header = (
    <StackHeader title={collectionId ? 'Plan this trip' : 'Plan my week'} leading="close">
      <RemainingJobCount />
    </StackHeader>
  );

  if (collectionId && !trip) {
    return (
      <Screen>
        {header}
        {collections && <DeletedState entity="trip" />}
      </Screen>
    );
  }

  return (
    <SuggestionGate
      scope={trip ? { goal: 'trip', collectionId } : { goal: 'week' }}
      header={header}
      lockedMessage={
        trip
          ? 'Get an outfit for every day of your trip, with as little to pack as possible.'
          : "Get an outfit for every day of the week, picked for that day's weather."
      }
    >
      {(controller) => <PlanWorkspace header={header} trip={trip} controller={controller} />}
    </SuggestionGate>
  );
}
