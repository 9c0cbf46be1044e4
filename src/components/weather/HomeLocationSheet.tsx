import type { ReactElement } from 'react';

import { useServices } from '../../contexts/ServicesContext';
import type { City } from '../../domain/entities';
import { useAction } from '../../hooks/useAction';
import { useHomeLocation } from '../../hooks/useHomeLocation';
import type { SheetController } from '../../hooks/useSheet';
import { useUpdateProfile } from '../../hooks/useUpdateProfile';
import { Banner } from '../common/Banner';
import { OptionRow } from '../common/OptionRow';
import { Sheet } from '../common/Sheet';
import { CitySearch } from './CitySearch';

interface Props {
  controller: SheetController;
}

export function HomeLocationSheet({ controller }: Props): ReactElement {
  const { systemSettings } = useServices();
  const { location, source, permission, isPositionUnavailable, requestPosition } =
    useHomeLocation();
  const updateProfile = useUpdateProfile();
  const openSystemSettings = useAction(() => systemSettings.open());

  const selectDevice = useAction(async () => {
    if (!(await requestPosition())) return;
    updateProfile({ homeCity: null, homeLat: null, homeLon: null });
    controller.close();
  });

  function selectCity({ name, lat, lon }: City): void {
    updateProfile({ homeCity: name, homeLat: lat, homeLon: lon });
    controller.close();
  }

  return (
    <Sheet controller={controller} title="Weather location" layout="list">
      <CitySearch onSelect={selectCity}>
        {source === 'city' && location && (
          <OptionRow
            icon="map-marker-outline"
            label={location.name}
            isSelected
            onPress={controller.close}
          />
        )}
        <OptionRow
          icon="crosshairs-gps"
          label="Use my current location"
          description={
            selectDevice.isRunning
              ? 'Finding your position…'
              : 'Only an approximate position leaves this device.'
          }
          isSelected={source === 'device' && Boolean(location)}
          onPress={() => selectDevice.run()}
        />
        {(permission === 'denied' || isPositionUnavailable) && (
          <Banner
            icon="map-marker-off-outline"
            message={
              isPositionUnavailable
                ? "Your position isn't available. Turn on location services, or search for a city."
                : "Pleat isn't allowed to use your location. Allow it, or search for a city."
            }
            action={{ label: 'Open settings', onPress: () => openSystemSettings.run() }}
          />
        )}
      </CitySearch>
    </Sheet>
  );
}
