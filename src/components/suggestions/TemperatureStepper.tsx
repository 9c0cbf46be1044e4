import type { ReactElement } from 'react';
import { View } from 'react-native';

import { formatTemperature, stepTemperature } from '../../domain/temperature';
import { useProfile } from '../../hooks/useProfile';
import { createThemedStyles } from '../../styles/createThemedStyles';
import { radii, spacing } from '../../styles/layout';
import { Chip } from '../common/Chip';
import { ChipRow } from '../common/ChipRow';
import { IconButton } from '../common/IconButton';
import { Text } from '../common/Text';

interface Props {
  temperatureC: number;
  onChange: (temperatureC: number) => void;
}

const PRESETS = [
  { label: 'Freezing', temperatureC: -5 },
  { label: 'Cold', temperatureC: 5 },
  { label: 'Cool', temperatureC: 12 },
  { label: 'Mild', temperatureC: 18 },
  { label: 'Warm', temperatureC: 24 },
  { label: 'Hot', temperatureC: 30 },
];

export function TemperatureStepper({ temperatureC, onChange }: Props): ReactElement {
  const styles = useStyles();
  const { tempUnit } = useProfile();

  return (
    <View style={styles.column}>
      <View style={styles.stepper}>
        <IconButton
          icon="minus"
          label="Colder"
          onPress={() => onChange(stepTemperature(temperatureC, -1))}
          style={styles.stepButton}
        />
        <Text variant="display" align="center" aria-live="polite" style={styles.value}>
          {formatTemperature(temperatureC, tempUnit)}
        </Text>
        <IconButton
          icon="plus"
          label="Warmer"
          onPress={() => onChange(stepTemperature(temperatureC, 1))}
          style={styles.stepButton}
        />
      </View>
      <ChipRow layout="wrap">
        {PRESETS.map((preset) => (
          <Chip
            key={preset.label}
            variant="radio"
            label={preset.label}
            isSelected={preset.temperatureC === temperatureC}
            onPress={() => onChange(preset.temperatureC)}
          />
        ))}
      </ChipRow>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  column: { gap: spacing.lg },
  stepper: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
  stepButton: { borderRadius: radii.full, backgroundColor: colors.surface },
  value: { minWidth: 140, paddingHorizontal: spacing.md },
}));
