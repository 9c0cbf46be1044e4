import { useScrollToTop } from '@react-navigation/native';
import { useRef, useState, type ReactElement } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { DayDetails } from '../../components/calendar/DayDetails';
import { DayOutfitPicker } from '../../components/calendar/DayOutfitPicker';
import { MonthGrid } from '../../components/calendar/MonthGrid';
import { MonthSwiper } from '../../components/calendar/MonthSwiper';
import { TodayCard } from '../../components/calendar/TodayCard';
import { UpcomingOutfits } from '../../components/calendar/UpcomingOutfits';
import { WeatherBar } from '../../components/calendar/WeatherBar';
import { Chip } from '../../components/common/Chip';
import { IconButton } from '../../components/common/IconButton';
import { Screen } from '../../components/common/Screen';
import { Sheet } from '../../components/common/Sheet';
import { Skeleton } from '../../components/common/Skeleton';
import { TabHeader } from '../../components/common/TabHeader';
import { Text } from '../../components/common/Text';
import { WeatherAttribution } from '../../components/weather/WeatherAttribution';
import { useServices } from '../../contexts/ServicesContext';
import { formatMonthTitle, getMonthStart, shiftMonth } from '../../domain/calendar';
import { formatCalendarDate } from '../../domain/dates';
import { useCalendarDay } from '../../hooks/useCalendarDays';
import { useCalendarWeather } from '../../hooks/useCalendarWeather';
import { useIsTablet } from '../../hooks/useIsTablet';
import { useSheet } from '../../hooks/useSheet';
import { useToday } from '../../hooks/useToday';
import type { ScreenProps } from '../../navigation/routes';
import { createThemedStyles } from '../../styles/createThemedStyles';
import { spacing } from '../../styles/layout';

export function CalendarScreen({ navigation }: ScreenProps<'Calendar'>): ReactElement {
  const styles = useStyles();
  const { languageTag } = useServices().locale;
  const isTablet = useIsTablet();
  const { width, height } = useWindowDimensions();
  const today = useToday();
  const weather = useCalendarWeather();
  const daySheet = useSheet();
  const outfitPicker = useSheet();
  const scrollViewRef = useRef<ScrollView>(null);
  useScrollToTop(scrollViewRef);
  // Both follow today, across midnight too, until the user chooses otherwise.
  const [monthOverride, setMonthOverride] = useState<string | null>(null);
  const [dateOverride, setDateOverride] = useState<string | null>(null);

  const currentMonth = getMonthStart(today);
  const monthStart = monthOverride ?? currentMonth;
  const selectedDate = dateOverride ?? today;
  const selectedDay = useCalendarDay(selectedDate);
  const selectedWeather = weather.getDayWeather(selectedDate);
  const selectedTitle = formatCalendarDate(selectedDate, 'longWeekday', languageTag);
  const currentDay = useCalendarDay(today);

  function changeMonth(monthCount: number): void {
    const nextMonth = shiftMonth(monthStart, monthCount);
    setMonthOverride(nextMonth === currentMonth ? null : nextMonth);
  }

  function openDay(date: string): void {
    setDateOverride(date);
    if (!isTablet) daySheet.open();
  }

  function returnToToday(): void {
    setMonthOverride(null);
    setDateOverride(null);
  }

  function planToday(): void {
    setDateOverride(null);
    outfitPicker.open();
  }

  const runAfterClosingDay = (action: () => void): void =>
    isTablet ? action() : daySheet.closeThen(action);
  const dayDetails = selectedDay ? (
    <DayDetails
      day={selectedDay}
      weather={selectedWeather}
      onChooseOutfit={() => runAfterClosingDay(outfitPicker.open)}
      onOpenOutfit={(outfitId) =>
        runAfterClosingDay(() => navigation.navigate('Outfit', { outfitId }))
      }
    />
  ) : (
    <Skeleton style={styles.daySkeleton} />
  );

  return (
    <Screen>
      <View style={styles.columns}>
        <View style={styles.month}>
          <TabHeader title={formatMonthTitle(monthStart, today, languageTag)}>
            <IconButton
              icon="chevron-left"
              label="Previous month"
              onPress={() => changeMonth(-1)}
            />
            <IconButton icon="chevron-right" label="Next month" onPress={() => changeMonth(1)} />
          </TabHeader>
          <ScrollView ref={scrollViewRef} keyboardShouldPersistTaps="handled">
            <WeatherBar weather={weather}>
              {monthStart === currentMonth ? (
                <Chip
                  variant="action"
                  icon="creation"
                  label="Plan my week"
                  onPress={() => navigation.navigate('PlanProposal')}
                />
              ) : (
                <Chip
                  variant="action"
                  icon="calendar-today"
                  label="Today"
                  accessibilityLabel="Go to today"
                  onPress={returnToToday}
                />
              )}
            </WeatherBar>
            <MonthSwiper onSwipe={changeMonth}>
              <MonthGrid
                monthStart={monthStart}
                weather={weather}
                selectedDate={isTablet ? selectedDate : null}
                onPressDay={openDay}
              />
            </MonthSwiper>
            {weather.hasForecast && <WeatherAttribution />}
            {isTablet && height > width && (
              <UpcomingOutfits monthStart={monthStart} onPressDay={openDay} />
            )}
          </ScrollView>
          {!isTablet && currentDay && (
            <TodayCard
              day={currentDay}
              weather={weather.getDayWeather(today)}
              onOpen={() => openDay(today)}
              onChooseOutfit={planToday}
            />
          )}
        </View>
        {isTablet && (
          <View style={styles.panel}>
            <ScrollView contentContainerStyle={styles.panelContent}>
              <Text role="heading" variant="section">
                {selectedTitle}
              </Text>
              {dayDetails}
            </ScrollView>
          </View>
        )}
      </View>
      <Sheet controller={daySheet} title={selectedTitle}>
        {dayDetails}
      </Sheet>
      <DayOutfitPicker
        controller={outfitPicker}
        date={selectedDate}
        weather={selectedWeather}
        onAssigned={() => openDay(selectedDate)}
      />
    </Screen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  columns: { flex: 1, flexDirection: 'row' },
  month: { flex: 1 },
  panel: { width: '36%', maxWidth: 380, borderLeftWidth: 1, borderColor: colors.border },
  daySkeleton: { height: 240 },
  panelContent: { gap: spacing.xs, padding: spacing.lg },
}));
