import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useServices } from '../../contexts/ServicesContext';
import { isDayWorn, type CalendarDay } from '../../db/calendarRepository';
import { CANVAS_ASPECT_RATIO } from '../../domain/canvas/geometry';
import { formatCalendarDate, parseCalendarDate } from '../../domain/dates';
import type { TemperatureUnit } from '../../domain/temperature';
import type { CalendarDayWeather } from '../../hooks/useCalendarWeather';
import { createThemedStyles } from '../../styles/createThemedStyles';
import { radii, spacing } from '../../styles/layout';
import { fontScaleLimits } from '../../styles/typography';
import { FadingPressable } from '../common/FadingPressable';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { OutfitImage } from '../outfits/OutfitImage';
import { describeWeather, WeatherChip } from '../weather/WeatherChip';

interface Props {
  date: string;
  day: CalendarDay | undefined;
  weather: CalendarDayWeather | undefined;
  unit: TemperatureUnit;
  isToday: boolean;
  isSelected: boolean;
  onPress: (date: string) => void;
}

const WORN_MARK_SIZE = 16;
const MAX_PICTURE_WIDTH = 64;

export function DayCell({
  date,
  day,
  weather,
  unit,
  isToday,
  isSelected,
  onPress,
}: Props): ReactElement {
  const styles = useStyles();
  const { languageTag } = useServices().locale;
  const isWorn = day !== undefined && isDayWorn(day);
  const labelParts = [
    formatCalendarDate(date, 'longWeekday', languageTag),
    isToday && 'today',
    day?.outfit?.name,
    isWorn && 'worn',
    weather && describeWeather(weather, unit),
    weather?.destinationName,
  ];

  return (
    <FadingPressable
      aria-label={labelParts.filter(Boolean).join(', ')}
      aria-selected={isSelected}
      onPress={() => onPress(date)}
      style={[styles.cell, isToday && styles.today, isSelected && styles.selected]}
    >
      <View style={styles.heading}>
        <Text
          variant={isToday ? 'labelStrong' : 'detail'}
          maxFontSizeMultiplier={fontScaleLimits.compact}
        >
          {parseCalendarDate(date).getDate()}
        </Text>
        {weather?.destinationName && <Icon name="bag-suitcase" size={12} color="foregroundMuted" />}
      </View>
      <View style={[styles.picture, day?.outfit === null && styles.deletedOutfit]}>
        {day?.outfit && <OutfitImage outfit={day.outfit} style={styles.outfit} />}
        {day?.outfit === null && <Icon name="hanger" size={18} color="onTile" />}
        {isWorn && (
          <View style={styles.wornMark}>
            <Icon name="check-bold" size={10} color="background" />
          </View>
        )}
      </View>
      {weather && <WeatherChip day={weather} unit={unit} size="compact" />}
    </FadingPressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  cell: {
    flex: 1,
    alignItems: 'center',
    gap: 1,
    paddingVertical: 1,
    borderRadius: radii.md,
    borderWidth: 1.5,
    borderColor: 'transparent',
  },
  today: { backgroundColor: colors.accentSoft },
  selected: { borderColor: colors.foreground },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.xxs },
  picture: { width: '86%', maxWidth: MAX_PICTURE_WIDTH, aspectRatio: CANVAS_ASPECT_RATIO },
  outfit: { borderRadius: radii.sm },
  deletedOutfit: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.sm,
    backgroundColor: colors.tile,
  },
  wornMark: {
    position: 'absolute',
    top: -spacing.xxs,
    right: -spacing.xs,
    width: WORN_MARK_SIZE,
    height: WORN_MARK_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.success,
  },
}));
