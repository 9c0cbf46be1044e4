import type { ReactElement } from 'react';

import type { City } from '../../domain/entities';
import { useSheet } from '../../hooks/useSheet';
import { SelectField } from '../common/SelectField';
import { Sheet } from '../common/Sheet';
import { CitySearch } from '../weather/CitySearch';

interface Props {
  value: City | null;
  onChange: (city: City | null) => void;
}

export function DestinationField({ value, onChange }: Props): ReactElement {
  const sheet = useSheet();

  function selectCity(city: City): void {
    onChange(city);
    sheet.close();
  }

  return (
    <>
      <SelectField
        label="Destination"
        hint="The calendar shows its weather on the days of the trip."
        placeholder="Add a city"
        icon="map-marker-outline"
        value={value && `${value.name}, ${value.country}`}
        onPress={sheet.open}
        onClear={() => onChange(null)}
      />
      <Sheet controller={sheet} title="Destination" layout="list">
        <CitySearch onSelect={selectCity} />
      </Sheet>
    </>
  );
}
