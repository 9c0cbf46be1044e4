import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement, type ReactNode } from 'react';

import type { Collection } from '../../domain/entities';
import type { SuggestJobController } from '../../hooks/useSuggestJob';
import { EmptyState } from '../common/EmptyState';
import { Screen } from '../common/Screen';
import { Illustration } from '../illustrations/Illustration';
import { PlanReview } from './PlanReview';
import { PlanSetup } from './PlanSetup';
import { usePlanPeriod } from './usePlanPeriod';

interface Props {
  header: ReactNode;
  trip: Collection | undefined;
  controller: SuggestJobController;
}

/** Selects the step of planning: nothing to plan, the setup, or the review of a finished job. */
export function PlanWorkspace({ header, trip, controller }: Props): ReactElement {
  const navigation = useNavigation();
  const period = usePlanPeriod(trip);
  const [discardedJobId, setDiscardedJobId] = useState<string | null>(null);
  if (!period) return <Screen>{header}</Screen>;

  const openDates = period.days.filter((day) => !day.plannedOutfit).map(({ date }) => date);
  if (openDates.length === 0) {
    return (
      <Screen>
        {header}
        {trip && period.days.length === 0 ? (
          <EmptyState
            illustration={<Illustration variant="collections" />}
            title={trip.startDate ? 'This trip is over' : 'When is this trip?'}
            message="Give it upcoming dates to plan an outfit for each day."
            action={{
              label: 'Set the dates',
              onPress: () => navigation.navigate('CollectionForm', { collectionId: trip.id }),
            }}
          />
        ) : (
          <EmptyState
            illustration={<Illustration variant="calendar" />}
            title="Every day is planned"
            message="Remove an outfit from a day in the calendar to get a new one for it."
            action={{ label: 'Done', onPress: () => navigation.goBack() }}
          />
        )}
      </Screen>
    );
  }

  const { job } = controller;
  const proposals = (controller.proposals ?? []).filter(({ date }) => openDates.includes(date));
  if (!job || job.id === discardedJobId || proposals.length === 0) {
    return <PlanSetup header={header} period={period} controller={controller} />;
  }
  return (
    <PlanReview
      key={job.id}
      header={header}
      period={period}
      proposals={proposals}
      onStartOver={() => setDiscardedJobId(job.id)}
    />
  );
}
