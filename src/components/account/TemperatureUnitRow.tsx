import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useProfile } from '../../hooks/useProfile';
import { useUpdateProfile } from '../../hooks/useUpdateProfile';
import { createThemedStyles } from '../../styles/createThemedStyles';
import { spacing } from '../../styles/layout';
import { SegmentedControl } from '../common/SegmentedControl';
import { Text } from '../common/Text';

const UNITS = [
  { value: 'C', label: '°C' },
  { value: 'F', label: '°F' },
] as const;

export function TemperatureUnitRow(): ReactElement {
  const styles = useStyles();
  const { tempUnit } = useProfile();
  const updateProfile = useUpdateProfile();

  return (
    <View style={styles.row}>
      <Text style={styles.label}>Temperature</Text>
      <SegmentedControl
        label="Temperature unit"
        options={UNITS}
        value={tempUnit}
        onChange={(unit) => updateProfile({ tempUnit: unit })}
        style={styles.control}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingVertical: spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  label: { flex: 1 },
  control: { width: 120 },
}));
