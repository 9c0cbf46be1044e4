import type { ReactElement } from 'react';

import { formatTemperatureRange } from '../../domain/temperature';
import { FIELD_LIMITS } from '../../generated/vocabulary';
import { useProfile } from '../../hooks/useProfile';
import { useSheet } from '../../hooks/useSheet';
import { Chip } from '../common/Chip';
import { ChipRow } from '../common/ChipRow';
import { ItemPickerSheet } from '../items/ItemPickerSheet';
import { OccasionChip } from './OccasionChip';
import { TemperatureSheet } from './TemperatureSheet';
import type { SuggestionForm } from './useSuggestionForm';

interface Props {
  form: SuggestionForm;
}

export function SuggestionInputs({ form }: Props): ReactElement {
  const { tempUnit } = useProfile();
  const temperatureSheet = useSheet();
  const itemSheet = useSheet();
  const { weather, forecast, manualTemperatureC, seeds } = form;
  const range = weather && formatTemperatureRange(weather.minC, weather.maxC, tempUnit);
  const temperatureLabel = range && (manualTemperatureC === null ? `${range} today` : range);

  return (
    <>
      <ChipRow>
        <OccasionChip
          isProminent
          title="Occasion"
          occasion={form.occasion}
          onChange={form.setOccasion}
        />
        <Chip
          variant="action"
          icon={weather?.isRainy ? 'weather-rainy' : 'thermometer'}
          label={temperatureLabel ?? 'Temperature'}
          accessibilityLabel={`Temperature, ${temperatureLabel ?? 'not set'}`}
          isSelected={weather !== null}
          onPress={temperatureSheet.open}
        />
        <Chip
          variant="action"
          icon={seeds.length > 0 ? 'pin' : 'plus'}
          label={seeds.length > 0 ? `Keeping ${seeds.length}` : 'Start from an item'}
          isSelected={seeds.length > 0}
          onPress={itemSheet.open}
        />
      </ChipRow>
      <TemperatureSheet
        controller={temperatureSheet}
        title="Temperature"
        initialC={weather?.maxC}
        onConfirm={form.setManualTemperatureC}
        onUseForecast={forecast ? () => form.setManualTemperatureC(null) : undefined}
      />
      <ItemPickerSheet
        controller={itemSheet}
        title="Start from an item"
        maxCount={FIELD_LIMITS.seedItemCount}
        initialIds={form.seedIds}
        onPick={form.setSeedIds}
      />
    </>
  );
}
