import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useServices } from '../../contexts/ServicesContext';
import { buildMonthWeeks } from '../../domain/calendar';
import { formatCalendarDate } from '../../domain/dates';
import { useMonthDays } from '../../hooks/useCalendarDays';
import type { CalendarWeather } from '../../hooks/useCalendarWeather';
import { useProfile } from '../../hooks/useProfile';
import { useToday } from '../../hooks/useToday';
import { createThemedStyles } from '../../styles/createThemedStyles';
import { spacing } from '../../styles/layout';
import { fontScaleLimits } from '../../styles/typography';
import { Text } from '../common/Text';
import { DayCell } from './DayCell';

interface Props {
  monthStart: string;
  weather: CalendarWeather;
  selectedDate: string | null;
  onPressDay: (date: string) => void;
}

export function MonthGrid({ monthStart, weather, selectedDate, onPressDay }: Props): ReactElement {
  const styles = useStyles();
  const { firstWeekday, languageTag } = useServices().locale;
  const { tempUnit } = useProfile();
  const today = useToday();
  const days = useMonthDays(monthStart);
  const weeks = buildMonthWeeks(monthStart, firstWeekday);
  // The second week of a month is always complete.
  const [, completeWeek] = weeks;

  return (
    <View style={styles.grid}>
      <View aria-hidden style={styles.weekdays}>
        {completeWeek.map((date) => (
          <Text
            key={date}
            variant="caption"
            color="foregroundMuted"
            align="center"
            maxFontSizeMultiplier={fontScaleLimits.compact}
            style={styles.column}
          >
            {date && formatCalendarDate(date, { weekday: 'narrow' }, languageTag)}
          </Text>
        ))}
      </View>
      {weeks.map((week, weekIndex) => (
        <View key={weekIndex} style={styles.week}>
          {week.map((date, weekdayIndex) => (
            <View key={weekdayIndex} style={styles.column}>
              {date && (
                <DayCell
                  date={date}
                  day={days?.find((day) => day.date === date)}
                  weather={weather.getDayWeather(date)}
                  unit={tempUnit}
                  isToday={date === today}
                  isSelected={date === selectedDate}
                  onPress={onPressDay}
                />
              )}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // Narrower than the gutter, so that a day is 44 pt wide on a 320 pt screen.
  grid: { paddingHorizontal: 6 },
  weekdays: { flexDirection: 'row', paddingBottom: spacing.xs },
  week: { flexDirection: 'row', paddingVertical: 1, borderTopWidth: 1, borderColor: colors.border },
  column: { flex: 1 },
}));
