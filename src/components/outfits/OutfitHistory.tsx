import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { useServices } from '../../contexts/ServicesContext';
import { formatCalendarDate } from '../../domain/dates';
import { usePlannedDates, useWornDates } from '../../hooks/useOutfits';
import { useToday } from '../../hooks/useToday';
import { SectionHeader } from '../common/SectionHeader';
import { Text } from '../common/Text';
import { ValueRow } from '../common/ValueRow';

interface Props {
  outfitId: string;
}

const COLLAPSED_ROW_COUNT = 4;

export function OutfitHistory({ outfitId }: Props): ReactElement {
  const { locale } = useServices();
  const [isExpanded, setIsExpanded] = useState(false);
  const wornDates = useWornDates(outfitId);
  const plannedDates = usePlannedDates(outfitId, useToday())?.filter(
    (date) => !wornDates?.includes(date),
  );

  const rows = [
    ...(plannedDates ?? []).map((date) => ({ date, status: 'Planned' })).reverse(),
    ...(wornDates ?? []).map((date) => ({ date, status: 'Worn' })),
  ];
  const visibleRows = isExpanded ? rows : rows.slice(0, COLLAPSED_ROW_COUNT);
  const toggleAction = {
    label: isExpanded ? 'Show less' : 'See all',
    onPress: () => setIsExpanded(!isExpanded),
  };

  return (
    <View>
      <SectionHeader
        title="Wear history"
        action={rows.length > COLLAPSED_ROW_COUNT ? toggleAction : undefined}
      />
      {wornDates && plannedDates && rows.length === 0 && (
        <Text color="foregroundMuted">Not worn yet. Plan it for a day and mark it worn.</Text>
      )}
      {visibleRows.map(({ date, status }, index) => (
        <ValueRow
          key={date}
          label={status}
          value={formatCalendarDate(date, 'long', locale.languageTag)}
          hasDivider={index < visibleRows.length - 1}
        />
      ))}
    </View>
  );
}
