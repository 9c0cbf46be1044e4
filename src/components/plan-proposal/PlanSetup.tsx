import { useState, type ReactElement, type ReactNode } from 'react';

import type { Occasion } from '../../domain/entities';
import { createSteadyWeather } from '../../domain/suggestions';
import { formatTemperature } from '../../domain/temperature';
import { formatCount } from '../../domain/text';
import { useProfile } from '../../hooks/useProfile';
import { useSheet } from '../../hooks/useSheet';
import type { SuggestJobController } from '../../hooks/useSuggestJob';
import { Button } from '../common/Button';
import { Chip } from '../common/Chip';
import { ChipRow } from '../common/ChipRow';
import { Screen } from '../common/Screen';
import { OccasionChip } from '../suggestions/OccasionChip';
import { SuggestionNotice } from '../suggestions/SuggestionNotice';
import { TemperatureSheet } from '../suggestions/TemperatureSheet';
import { DayList } from './DayList';
import { DayRow } from './DayRow';
import { PlannedDayRow } from './PlannedDayRow';
import type { PeriodDay, PlanPeriod } from './usePlanPeriod';

interface Props {
  header: ReactNode;
  period: PlanPeriod;
  controller: SuggestJobController;
}

/** The days to plan, with the occasion of each and a temperature for those without a forecast. */
export function PlanSetup({ header, period, controller }: Props): ReactElement {
  const { tempUnit } = useProfile();
  const temperatureSheet = useSheet();
  const [commonOccasion, setCommonOccasion] = useState<Occasion>('casual');
  const [occasionsByDate, setOccasionsByDate] = useState<Partial<Record<string, Occasion>>>({});
  const [expectedC, setExpectedC] = useState<number | null>(null);

  const openDays = period.days.filter(({ plannedOutfit }) => !plannedOutfit);
  const hasDayWithoutForecast = openDays.some(({ forecast }) => !forecast);
  const needsTemperature = hasDayWithoutForecast && expectedC === null;
  const expectedWeather = expectedC === null ? null : createSteadyWeather(expectedC);
  const getOccasion = (date: string): Occasion => occasionsByDate[date] ?? commonOccasion;

  function changeAllOccasions(occasion: Occasion): void {
    setCommonOccasion(occasion);
    setOccasionsByDate({});
  }

  function startJob(): void {
    const days = openDays.flatMap(({ date, forecast }) => {
      const weather = forecast ?? expectedWeather;
      return weather ? [{ date, occasion: getOccasion(date), ...weather }] : [];
    });
    controller.start({ days, latitude: period.latitude });
  }

  function renderDay({ date, forecast, plannedOutfit }: PeriodDay): ReactElement {
    if (plannedOutfit) {
      return <PlannedDayRow key={date} date={date} weather={forecast} outfit={plannedOutfit} />;
    }
    const occasionChip = (
      <OccasionChip
        title="Occasion for this day"
        occasion={getOccasion(date)}
        onChange={(occasion) => setOccasionsByDate({ ...occasionsByDate, [date]: occasion })}
      />
    );
    return (
      <DayRow
        key={date}
        date={date}
        weather={forecast ?? expectedWeather}
        trailing={occasionChip}
      />
    );
  }

  const footer = needsTemperature ? (
    <Button
      icon="thermometer"
      label="Set the temperature"
      isLoading={period.isForecastLoading}
      onPress={temperatureSheet.open}
    />
  ) : (
    <Button
      icon="creation"
      label={controller.errorMessage ? 'Retry' : `Plan ${formatCount(openDays.length, 'day')}`}
      isLoading={controller.isPending}
      isDisabled={!controller.canStart}
      onPress={startJob}
    />
  );

  return (
    <Screen footer={footer}>
      {header}
      <SuggestionNotice controller={controller} />
      <DayList
        period={period}
        description={
          period.trip
            ? 'An outfit for every open day, from as few pieces as possible. This uses one AI job.'
            : 'An outfit for every open day, picked for its weather. This uses one AI job.'
        }
      >
        <ChipRow layout="wrap">
          <OccasionChip
            isProminent
            title="Occasion for all days"
            labelPrefix="All days: "
            occasion={commonOccasion}
            onChange={changeAllOccasions}
          />
          {hasDayWithoutForecast && (
            <Chip
              variant="action"
              icon="thermometer"
              label={
                expectedC === null
                  ? 'Expected temperature'
                  : `${formatTemperature(expectedC, tempUnit)} expected`
              }
              isSelected={expectedC !== null}
              onPress={temperatureSheet.open}
            />
          )}
        </ChipRow>
        {period.days.map(renderDay)}
      </DayList>
      <TemperatureSheet
        controller={temperatureSheet}
        title="How warm will it be?"
        initialC={expectedC ?? undefined}
        onConfirm={setExpectedC}
      />
    </Screen>
  );
}
