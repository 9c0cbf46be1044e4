import type { ReactElement } from 'react';
import { View } from 'react-native';

import { TONE_LABELS } from '../../data/modelOptions';
import type { ModelChoice } from '../../domain/modelPreview';
import { MODEL_TONE_COLORS, MODEL_TONES } from '../../generated/vocabulary';
import { createThemedStyles } from '../../styles/createThemedStyles';
import { radii, sizes, spacing } from '../../styles/layout';
import { FadingPressable } from '../common/FadingPressable';

interface Props {
  choice: ModelChoice;
  onChange: (choice: ModelChoice) => void;
}

export function TonePicker({ choice, onChange }: Props): ReactElement {
  const styles = useStyles();

  return (
    <View role="radiogroup" aria-label="Tone" style={styles.row}>
      {MODEL_TONES.map((tone) => (
        <FadingPressable
          key={tone}
          role="radio"
          aria-checked={tone === choice.tone}
          aria-label={TONE_LABELS[tone]}
          onPress={() => onChange({ ...choice, tone })}
          style={[styles.ring, tone === choice.tone && styles.selectedRing]}
        >
          <View style={[styles.swatch, { backgroundColor: MODEL_TONE_COLORS[tone] }]} />
        </FadingPressable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', justifyContent: 'center', gap: spacing.md },
  ring: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    padding: 3,
    borderRadius: radii.full,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  selectedRing: { borderColor: colors.foreground },
  swatch: { flex: 1, borderRadius: radii.full, borderWidth: 1, borderColor: colors.border },
}));
