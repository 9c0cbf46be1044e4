import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { useServices } from '../../contexts/ServicesContext';
import { isTripBetween, type Trip } from '../../domain/collections';
import { formatCalendarDate } from '../../domain/dates';
import { getLastForecastDate } from '../../domain/weather';
import { useForecast } from '../../hooks/useForecasts';
import { useProfile } from '../../hooks/useProfile';
import { useToday } from '../../hooks/useToday';
import { createThemedStyles } from '../../styles/createThemedStyles';
import { radii, spacing } from '../../styles/layout';
import { Text } from '../common/Text';
import { UpdatedMarker } from '../weather/UpdatedMarker';
import { WeatherAttribution } from '../weather/WeatherAttribution';
import { WeatherChip } from '../weather/WeatherChip';

interface Props {
  trip: Trip;
}

/** The destination's weather on the days of the trip that the forecast reaches. */
export function TripForecast({ trip }: Props): ReactElement | null {
  const styles = useStyles();
  const { languageTag } = useServices().locale;
  const { tempUnit } = useProfile();
  const today = useToday();
  const isInForecast = isTripBetween(trip, today, getLastForecastDate(today));
  const forecast = useForecast(isInForecast ? trip.destination : null);
  const days = [...(forecast?.daysByDate.values() ?? [])].filter(({ date }) =>
    isTripBetween(trip, date, date),
  );
  if (days.length === 0) return null;

  return (
    <View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.days}
      >
        {days.map((day) => (
          <View key={day.date} accessible style={styles.day}>
            <Text variant="captionStrong">
              {formatCalendarDate(day.date, 'shortWeekday', languageTag)}
            </Text>
            <WeatherChip day={day} unit={tempUnit} />
          </View>
        ))}
      </ScrollView>
      <View style={styles.footer}>
        <WeatherAttribution />
        {forecast?.staleSince && <UpdatedMarker fetchedAt={forecast.staleSince} />}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  days: { gap: spacing.sm },
  day: {
    gap: spacing.xs,
    padding: spacing.md,
    borderRadius: radii.md,
    backgroundColor: colors.surface,
  },
  footer: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
}));
