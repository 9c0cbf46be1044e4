import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useProfile } from '../../hooks/useProfile';
import { useUpdateProfile } from '../../hooks/useUpdateProfile';
import { SegmentedControl } from '../common/SegmentedControl';
import { SettingsRow } from './SettingsRow';

const UNITS = [
  { value: 'C', label: '°C' },
  { value: 'F', label: '°F' },
] as const;

export function TemperatureUnitRow(): ReactElement {
  const { tempUnit } = useProfile();
  const updateProfile = useUpdateProfile();

  return (
    <SettingsRow icon="thermometer" label="Temperature">
      <SegmentedControl
        label="Temperature unit"
        options={UNITS}
        value={tempUnit}
        onChange={(unit) => updateProfile({ tempUnit: unit })}
        style={styles.control}
      />
    </SettingsRow>
  );
}

const styles = StyleSheet.create({ control: { width: 120 } });
