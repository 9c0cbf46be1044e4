import type { ReactElement } from 'react';
import { View } from 'react-native';

import { FIGURE_OPTIONS } from '../../data/modelOptions';
import type { ModelChoice } from '../../domain/modelPreview';
import { MODEL_FIGURES } from '../../generated/vocabulary';
import { createThemedStyles } from '../../styles/createThemedStyles';
import { radii, spacing } from '../../styles/layout';
import { fontScaleLimits } from '../../styles/typography';
import { FadingPressable } from '../common/FadingPressable';
import { SelectionMark } from '../common/SelectionMark';
import { Text } from '../common/Text';
import { FigurePicture } from './FigurePicture';

interface Props {
  choice: ModelChoice;
  onChange: (choice: ModelChoice) => void;
}

const PICTURE_HEIGHT = 150;

export function FigureGrid({ choice, onChange }: Props): ReactElement {
  const styles = useStyles();

  return (
    <View role="radiogroup" aria-label="Figure" style={styles.grid}>
      {MODEL_FIGURES.map((figure) => (
        <FadingPressable
          key={figure}
          role="radio"
          aria-checked={figure === choice.figure}
          aria-label={FIGURE_OPTIONS[figure].label}
          onPress={() => onChange({ ...choice, figure })}
          style={styles.tile}
        >
          <FigurePicture figure={figure} tone={choice.tone} style={styles.picture} />
          <Text
            variant="captionStrong"
            color="onTile"
            align="center"
            maxFontSizeMultiplier={fontScaleLimits.compact}
          >
            {FIGURE_OPTIONS[figure].label}
          </Text>
          {figure === choice.figure && <SelectionMark />}
        </FadingPressable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexBasis: '30%',
    flexGrow: 1,
    paddingVertical: spacing.xs,
    borderRadius: radii.md,
    backgroundColor: colors.tile,
  },
  picture: { height: PICTURE_HEIGHT, width: PICTURE_HEIGHT / 2, alignSelf: 'center' },
}));
