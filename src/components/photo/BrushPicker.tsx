import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../../styles/createThemedStyles';
import { radii, sizes, spacing } from '../../styles/layout';
import { FadingPressable } from '../common/FadingPressable';
import { SegmentedControl } from '../common/SegmentedControl';
import { BRUSH_SIZES, type Brush } from './useRepairSession';

interface Props {
  brush: Brush;
  onChange: (brush: Brush) => void;
}

const MODE_OPTIONS = [
  { value: 'erase', label: 'Erase' },
  { value: 'restore', label: 'Restore' },
] as const;

export function BrushPicker({ brush, onChange }: Props): ReactElement {
  const styles = useStyles();

  return (
    <View style={styles.row}>
      <SegmentedControl
        label="Brush"
        options={MODE_OPTIONS}
        value={brush.mode}
        onChange={(mode) => onChange({ ...brush, mode })}
        style={styles.modes}
      />
      <View role="radiogroup" aria-label="Brush size" style={styles.sizes}>
        {BRUSH_SIZES.map(({ label, radius }) => (
          <FadingPressable
            key={label}
            role="radio"
            aria-label={label}
            aria-checked={radius === brush.radius}
            onPress={() => onChange({ ...brush, radius })}
            style={[styles.size, radius === brush.radius && styles.selectedSize]}
          >
            <View style={[styles.dot, { width: radius, height: radius }]} />
          </FadingPressable>
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: spacing.xs,
    columnGap: spacing.sm,
  },
  modes: { flexGrow: 1 },
  sizes: { flexDirection: 'row' },
  size: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  selectedSize: { borderColor: colors.foreground },
  dot: { borderRadius: radii.full, backgroundColor: colors.foreground },
}));
