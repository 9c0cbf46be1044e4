import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useServices } from '../../contexts/ServicesContext';
import { formatCalendarDate } from '../../domain/dates';
import type { DayWeather } from '../../domain/suggestions';
import { formatTemperatureRange } from '../../domain/temperature';
import { useProfile } from '../../hooks/useProfile';
import { createThemedStyles } from '../../styles/createThemedStyles';
import { spacing } from '../../styles/layout';
import { Text } from '../common/Text';

interface Props {
  date: string;
  weather: DayWeather | null;
  /** Follows the weather on the second line. */
  note?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  children?: ReactNode;
}

/** One day of a plan, before or after the job. */
export function DayRow({ date, weather, note, leading, trailing, children }: Props): ReactElement {
  const styles = useStyles();
  const { locale } = useServices();
  const { tempUnit } = useProfile();
  const range = weather && formatTemperatureRange(weather.minC, weather.maxC, tempUnit);
  const details = [range, weather?.isRainy && 'Rain', note].filter(Boolean).join(' · ');

  return (
    <View style={styles.row}>
      {leading}
      <View style={styles.content}>
        <View accessible>
          <Text variant="bodyStrong">
            {formatCalendarDate(date, 'shortWeekday', locale.languageTag)}
          </Text>
          <Text variant="detail" color="foregroundMuted">
            {details || 'No forecast yet'}
          </Text>
        </View>
        {children}
      </View>
      {trailing}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  content: { flex: 1, gap: spacing.xs },
}));
