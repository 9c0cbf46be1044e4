import type { ReactElement } from 'react';

import { useServices } from '../../contexts/ServicesContext';
import { formatRecentTime } from '../../domain/dates';
import { useToday } from '../../hooks/useToday';
import { Text } from '../common/Text';

interface Props {
  fetchedAt: Date;
}

/** Marks stored weather: `updated 09:41`, with the date when that was not today. */
export function UpdatedMarker({ fetchedAt }: Props): ReactElement {
  const { languageTag } = useServices().locale;
  const today = useToday();

  return (
    <Text variant="caption" color="foregroundMuted">
      updated {formatRecentTime(fetchedAt, today, languageTag)}
    </Text>
  );
}
