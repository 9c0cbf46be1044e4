import type { ReactElement } from 'react';

import { useHomeLocation } from '../../hooks/useHomeLocation';
import { useSheet } from '../../hooks/useSheet';
import { ValueRow } from '../common/ValueRow';
import { HomeLocationSheet } from '../weather/HomeLocationSheet';

export function HomeLocationRow(): ReactElement {
  const { location } = useHomeLocation();
  const sheet = useSheet();

  return (
    <>
      <ValueRow label="Weather location" value={location?.name ?? 'Not set'} onPress={sheet.open} />
      <HomeLocationSheet controller={sheet} />
    </>
  );
}
