import type { ReactElement } from 'react';

import { useServices } from '../../contexts/ServicesContext';
import { formatCalendarDate, toCalendarDate } from '../../domain/dates';
import { useToday } from '../../hooks/useToday';
import { Text } from '../common/Text';

interface Props {
  fetchedAt: Date;
}

/** Marks stored weather: `updated 09:41`, with the date when that was not today. */
export function UpdatedMarker({ fetchedAt }: Props): ReactElement {
  const { languageTag } = useServices().locale;
  const date = toCalendarDate(fetchedAt);
  const dateText = date === useToday() ? '' : `${formatCalendarDate(date, 'short', languageTag)}, `;
  const timeText = fetchedAt.toLocaleTimeString(languageTag, {
    hour: '2-digit',
    minute: '2-digit',
  });

  return (
    <Text variant="caption" color="foregroundMuted">
      updated {dateText}
      {timeText}
    </Text>
  );
}
