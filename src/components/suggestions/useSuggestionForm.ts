import { useState } from 'react';

import type { ItemView } from '../../db/itemRepository';
import type { Occasion } from '../../domain/entities';
import {
  createSteadyWeather,
  describeSeedProblem,
  type DayWeather,
  type SuggestRequest,
} from '../../domain/suggestions';
import { toggleValue } from '../../domain/toggleValue';
import { FIELD_LIMITS } from '../../generated/vocabulary';
import { useItemsByIds } from '../../hooks/useItems';
import { useOwnedCategories } from '../../hooks/useOwnedCategories';
import type { SuggestJobController } from '../../hooks/useSuggestJob';
import { useSuggestionForecast } from '../../hooks/useSuggestionForecast';
import { useToday } from '../../hooks/useToday';

export interface SuggestionForm {
  occasion: Occasion;
  setOccasion: (occasion: Occasion) => void;
  forecast: DayWeather | null;
  isForecastLoading: boolean;
  /** A temperature that the user chose in place of the forecast. */
  manualTemperatureC: number | null;
  setManualTemperatureC: (temperatureC: number | null) => void;
  /** Null until there is a forecast or a chosen temperature. */
  weather: DayWeather | null;
  seeds: ItemView[];
  seedIds: string[];
  setSeedIds: (itemIds: string[]) => void;
  toggleSeed: (itemId: string) => void;
  seedProblem: string | null;
  /** The inputs differ from those of the outfits on screen. */
  hasChanged: boolean;
  /** Needs `weather`, or else the temperature as its argument. */
  submit: (manualTemperatureC?: number | null) => void;
}

/** A chosen temperature is sent as equal bounds, which a forecast almost never has. */
function getManualTemperatureC(request: SuggestRequest | undefined): number | null {
  const day = request?.days[0];
  return day && day.minC === day.maxC ? day.maxC : null;
}

function getInputKey(
  occasion: Occasion,
  manualTemperatureC: number | null,
  seedIds: string[],
): string {
  return JSON.stringify([occasion, manualTemperatureC, seedIds]);
}

/** The inputs of the Suggestions screen. They start from the request of today's latest job. */
export function useSuggestionForm({ job, start }: SuggestJobController): SuggestionForm {
  const today = useToday();
  const { latitude, isLoading: isForecastLoading, getWeather } = useSuggestionForecast();
  const ownedCategories = useOwnedCategories() ?? [];
  const request = job?.request;
  const [occasion, setOccasion] = useState(request?.days[0].occasion ?? 'casual');
  const [manualTemperatureC, setManualTemperatureC] = useState(getManualTemperatureC(request));
  const [seedIds, setSeedIds] = useState(request?.seedItemIds ?? []);
  const [submittedKey, setSubmittedKey] = useState(
    getInputKey(occasion, manualTemperatureC, seedIds),
  );
  const seeds = (useItemsByIds(seedIds) ?? []).filter(({ id }) => seedIds.includes(id));
  const forecast = getWeather(today);
  const getInputWeather = (temperatureC: number | null): DayWeather | null =>
    temperatureC === null ? forecast : createSteadyWeather(temperatureC);

  return {
    occasion,
    setOccasion,
    forecast,
    isForecastLoading,
    manualTemperatureC,
    setManualTemperatureC,
    weather: getInputWeather(manualTemperatureC),
    seeds,
    seedIds,
    setSeedIds,
    toggleSeed: (itemId) =>
      setSeedIds(toggleValue(seedIds, itemId).slice(0, FIELD_LIMITS.seedItemCount)),
    seedProblem: describeSeedProblem(seeds, ownedCategories),
    hasChanged: getInputKey(occasion, manualTemperatureC, seedIds) !== submittedKey,
    submit: (temperatureC = manualTemperatureC) => {
      const weather = getInputWeather(temperatureC);
      if (!weather) return;
      setManualTemperatureC(temperatureC);
      setSubmittedKey(getInputKey(occasion, temperatureC, seedIds));
      start({ days: [{ date: today, occasion, ...weather }], latitude, seedItemIds: seedIds });
    },
  };
}
