import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement, type ReactNode } from 'react';

import { useShowToast } from '../../contexts/ToastContext';
import { listDistinctItems } from '../../domain/collections';
import {
  getSelectedOption,
  listAllowedOptions,
  type OptionIndexes,
} from '../../domain/planProposal';
import type { DayProposal } from '../../domain/suggestions';
import { formatCount } from '../../domain/text';
import { toggleValue } from '../../domain/toggleValue';
import { useAction } from '../../hooks/useAction';
import { useItemsByIds } from '../../hooks/useItems';
import { useSaveSuggestions } from '../../hooks/useSaveSuggestions';
import { Button } from '../common/Button';
import { Screen } from '../common/Screen';
import { DayList } from './DayList';
import { DayRow } from './DayRow';
import { PlannedDayRow } from './PlannedDayRow';
import { ProposedDayRow } from './ProposedDayRow';
import type { PeriodDay, PlanPeriod } from './usePlanPeriod';

interface Props {
  header: ReactNode;
  period: PlanPeriod;
  /** The proposals for the days of the period that are still open. */
  proposals: readonly DayProposal[];
  onStartOver: () => void;
}

export function PlanReview({ header, period, proposals, onStartOver }: Props): ReactElement {
  const navigation = useNavigation();
  const showToast = useShowToast();
  const { savePlan } = useSaveSuggestions();
  const [optionIndexes, setOptionIndexes] = useState<OptionIndexes>({});
  const [skippedDates, setSkippedDates] = useState<string[]>([]);
  const optionItemIds = proposals.flatMap(({ options }) =>
    options.flatMap(({ itemIds }) => itemIds),
  );
  const items = useItemsByIds([...new Set(optionItemIds)]);

  const selectedOutfits = proposals.flatMap((day) => {
    const option = getSelectedOption(day, optionIndexes);
    return option && !skippedDates.includes(day.date) ? [{ day, itemIds: option.itemIds }] : [];
  });
  const plannedOutfits = period.days.flatMap(({ plannedOutfit }) => plannedOutfit ?? []);
  const itemCount = new Set([
    ...selectedOutfits.flatMap(({ itemIds }) => itemIds),
    ...listDistinctItems(plannedOutfits).map(({ id }) => id),
  ]).size;

  const accept = useAction(async () => {
    const plannedOutfitIds = plannedOutfits.map(({ id }) => id);
    const plannedCount = await savePlan(
      selectedOutfits,
      period.trip && { collectionId: period.trip.id, plannedOutfitIds },
    );
    const listNote = period.trip ? ', and the packing list is ready' : '';
    showToast({ message: `${formatCount(plannedCount, 'day')} planned${listNote}` });
    navigation.goBack();
  });

  if (!items) return <Screen>{header}</Screen>;

  const renderDay = ({ date, forecast, plannedOutfit }: PeriodDay): ReactElement => {
    if (plannedOutfit) {
      return <PlannedDayRow key={date} date={date} weather={forecast} outfit={plannedOutfit} />;
    }
    const proposal = proposals.find((day) => day.date === date);
    const selectedOption = proposal && getSelectedOption(proposal, optionIndexes);
    if (!proposal || !selectedOption) {
      const note = proposal ? 'Left open, so that no top is worn two days running' : 'Left open';
      return <DayRow key={date} date={date} weather={forecast} note={note} />;
    }
    return (
      <ProposedDayRow
        key={date}
        proposal={proposal}
        selectedOption={selectedOption}
        allowedOptions={listAllowedOptions(proposal, proposals, optionIndexes, items)}
        items={items}
        isSkipped={skippedDates.includes(date)}
        onSelect={(option) =>
          setOptionIndexes({ ...optionIndexes, [date]: proposal.options.indexOf(option) })
        }
        onToggleSkipped={() => setSkippedDates(toggleValue(skippedDates, date))}
      />
    );
  };

  const dayCount = formatCount(selectedOutfits.length, 'day');
  const footer = (
    <Button
      label={`Add ${dayCount} to calendar`}
      isLoading={accept.isRunning}
      isDisabled={selectedOutfits.length === 0}
      onPress={() => accept.run()}
    />
  );

  return (
    <Screen footer={footer}>
      {header}
      <DayList
        period={period}
        description={
          period.trip
            ? `${formatCount(itemCount, 'item')} to pack for ${formatCount(selectedOutfits.length + plannedOutfits.length, 'day')}. They go on your packing list.`
            : 'Change or skip any day before you add it.'
        }
      >
        {period.days.map(renderDay)}
        <Button variant="text" icon="refresh" label="Start over" onPress={onStartOver} />
      </DayList>
    </Screen>
  );
}
