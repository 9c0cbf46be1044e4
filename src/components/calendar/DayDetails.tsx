import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { CalendarDay } from '../../db/calendarRepository';
import type { CalendarDayWeather } from '../../hooks/useCalendarWeather';
import { useProfile } from '../../hooks/useProfile';
import { spacing } from '../../styles/layout';
import { Button } from '../common/Button';
import { Text } from '../common/Text';
import { Illustration } from '../illustrations/Illustration';
import { UpdatedMarker } from '../weather/UpdatedMarker';
import { WeatherChip } from '../weather/WeatherChip';
import { PlannedOutfit } from './PlannedOutfit';
import { WornItems } from './WornItems';

interface Props {
  day: CalendarDay;
  weather: CalendarDayWeather | undefined;
  onChooseOutfit: () => void;
  onOpenOutfit: (outfitId: string) => void;
}

/** The content of the Day sheet on a phone, and of the panel beside the month on a tablet. */
export function DayDetails({ day, weather, onChooseOutfit, onOpenOutfit }: Props): ReactElement {
  const { tempUnit } = useProfile();
  const hasOtherWearRecords = !day.isOutfitWorn && day.wornItemIds.length > 0;

  return (
    <View style={styles.details}>
      {weather && (
        <View>
          <View style={styles.weather}>
            <WeatherChip day={weather} unit={tempUnit} />
            {weather.destinationName && (
              <Text variant="detail" color="foregroundMuted">
                in {weather.destinationName}
              </Text>
            )}
          </View>
          {weather.staleSince && <UpdatedMarker fetchedAt={weather.staleSince} />}
        </View>
      )}
      {hasOtherWearRecords && <WornItems date={day.date} itemIds={day.wornItemIds} />}
      {day.outfit && (
        <PlannedOutfit
          day={day}
          outfit={day.outfit}
          weather={weather}
          onChange={onChooseOutfit}
          onOpen={onOpenOutfit}
        />
      )}
      {!day.outfit && !hasOtherWearRecords && (
        <View style={styles.empty}>
          <Illustration variant="calendar" maxWidth={160} />
          <Text color="foregroundMuted" align="center">
            Nothing is planned for this day.
          </Text>
        </View>
      )}
      {!day.outfit && <Button label="Choose an outfit" icon="plus" onPress={onChooseOutfit} />}
    </View>
  );
}

const styles = StyleSheet.create({
  details: { gap: spacing.md },
  weather: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.xs },
  empty: { alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
});
