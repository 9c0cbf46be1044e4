import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CompactFontScale } from '../../contexts/FontScaleContext';
import type { CalendarWeather } from '../../hooks/useCalendarWeather';
import { useSheet } from '../../hooks/useSheet';
import { GUTTER, sizes, spacing } from '../../styles/layout';
import { Banner } from '../common/Banner';
import { FadingPressable } from '../common/FadingPressable';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { HomeLocationSheet } from '../weather/HomeLocationSheet';
import { UpdatedMarker } from '../weather/UpdatedMarker';

interface Props {
  weather: CalendarWeather;
  /** The action at the end of the row. */
  children: ReactNode;
}

/** Names the forecast's location, or says why there is no forecast. */
export function WeatherBar({ weather: { home, homeForecast }, children }: Props): ReactElement {
  const locationSheet = useSheet();
  const hasFailed = Boolean(homeForecast?.error) && homeForecast?.daysByDate.size === 0;

  return (
    <View style={styles.bar}>
      <CompactFontScale>
        <View style={styles.row}>
          {home && (
            <FadingPressable
              aria-label={`Weather location, ${home.name}`}
              onPress={locationSheet.open}
              style={styles.location}
            >
              <Icon name="map-marker-outline" size={16} color="foregroundMuted" />
              <View style={styles.locationTexts}>
                <Text variant="detail" color="foregroundMuted" numberOfLines={1}>
                  {home.name}
                </Text>
                {homeForecast?.staleSince && <UpdatedMarker fetchedAt={homeForecast.staleSince} />}
              </View>
            </FadingPressable>
          )}
          {children}
        </View>
      </CompactFontScale>
      {home === null && (
        <Banner
          tone="accent"
          icon="weather-partly-cloudy"
          message="Set a location to see the weather for your plans."
          action={{ label: 'Settings', onPress: locationSheet.open }}
          style={styles.banner}
        />
      )}
      {homeForecast && hasFailed && (
        <Banner
          icon="cloud-off-outline"
          message="The forecast isn't available right now."
          action={{ label: 'Retry', onPress: homeForecast.retry }}
          style={styles.banner}
        />
      )}
      <HomeLocationSheet controller={locationSheet} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: GUTTER, paddingBottom: spacing.xs },
  banner: { marginVertical: spacing.xs },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.sm,
  },
  location: {
    flexGrow: 1,
    flexBasis: 96,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
  },
  locationTexts: { flexShrink: 1 },
});
