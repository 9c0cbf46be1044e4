import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { WEATHER_CONDITIONS } from '../../data/weatherConditions';
import type { WeatherDay } from '../../domain/entities';
import { formatDegrees, type TemperatureUnit } from '../../domain/temperature';
import { getWeatherCondition } from '../../domain/weather';
import { spacing } from '../../styles/layout';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';

type Weather = Pick<WeatherDay, 'code' | 'maxC' | 'minC'>;

interface Props {
  day: Weather;
  unit: TemperatureUnit;
  /** `compact` fits a day of the month view: `8/3`. `full` reads `8°/3°, rain`. */
  size?: 'compact' | 'full';
}

export function describeWeather({ code, maxC, minC }: Weather, unit: TemperatureUnit): string {
  const { label } = WEATHER_CONDITIONS[getWeatherCondition(code)];
  return `${formatDegrees(maxC, unit)}°/${formatDegrees(minC, unit)}°, ${label}`;
}

export function WeatherChip({ day, unit, size = 'full' }: Props): ReactElement {
  const { icon } = WEATHER_CONDITIONS[getWeatherCondition(day.code)];

  return size === 'compact' ? (
    <View testID="weather-chip" style={styles.compactChip}>
      <Icon name={icon} size={12} color="foregroundMuted" />
      <Text
        variant="caption"
        color="foregroundMuted"
        allowFontScaling={false}
        style={styles.compactText}
      >
        {formatDegrees(day.maxC, unit)}/{formatDegrees(day.minC, unit)}
      </Text>
    </View>
  ) : (
    <View style={styles.fullChip}>
      <Icon name={icon} size={18} color="foregroundMuted" />
      <Text variant="detail" color="foregroundMuted" style={styles.fullText}>
        {describeWeather(day, unit)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  compactChip: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: 1,
    // Reaches over the day's border, so that `20/14` stays on one line at 320 pt.
    marginHorizontal: -spacing.xxs,
  },
  compactText: { fontSize: 11, lineHeight: 14, letterSpacing: -0.3 },
  fullChip: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  fullText: { flexShrink: 1 },
});
