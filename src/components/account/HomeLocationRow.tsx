import type { ReactElement } from 'react';

import { useHomeLocation } from '../../hooks/useHomeLocation';
import { useSheet } from '../../hooks/useSheet';
import { HomeLocationSheet } from '../weather/HomeLocationSheet';
import { SettingsRow } from './SettingsRow';

export function HomeLocationRow(): ReactElement {
  const { location } = useHomeLocation();
  const sheet = useSheet();

  return (
    <>
      <SettingsRow
        icon="map-marker-outline"
        label="Weather location"
        value={location?.name ?? 'Not set'}
        onPress={sheet.open}
      />
      <HomeLocationSheet controller={sheet} />
    </>
  );
}
