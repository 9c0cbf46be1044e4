import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { useTheme } from '../../contexts/ThemeContext';
import { createThemedStyles } from '../../styles/createThemedStyles';
import { radii, spacing } from '../../styles/layout';
import { ProgressBar } from '../common/ProgressBar';
import { Text } from '../common/Text';

interface Props {
  /** From 0 to 1. The server counts one step per piece and one for dressing the figure. */
  progress: number;
  hasStarted: boolean;
  pieceCount: number;
}

function describeStep(doneStepCount: number, { hasStarted, pieceCount }: Props): string {
  if (!hasStarted) return 'Getting your pieces ready';
  if (doneStepCount >= pieceCount) return 'Dressing the model';
  return `Cutting out piece ${doneStepCount + 1} of ${pieceCount}`;
}

export function PreviewProgress(props: Props): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const stepCount = props.pieceCount + 1;
  const doneStepCount = Math.round(props.progress * stepCount);

  return (
    <View style={styles.panel}>
      <View style={styles.row}>
        <ActivityIndicator aria-hidden color={colors.foregroundMuted} />
        <Text variant="labelStrong" aria-live="polite" style={styles.step}>
          {describeStep(doneStepCount, props)}
        </Text>
      </View>
      <ProgressBar label="Preview progress" value={doneStepCount} max={stepCount} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    bottom: spacing.md,
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.md,
    backgroundColor: colors.background,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  step: { flex: 1 },
}));
