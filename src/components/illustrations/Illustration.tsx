import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '../../contexts/ThemeContext';
import { useScaledWindowHeight } from '../../hooks/useScaledWindowHeight';
import type { IllustrationLayer } from './illustrationLayers';
import { ILLUSTRATION_VARIANTS, type IllustrationVariant } from './illustrationVariants';

interface Props {
  variant: IllustrationVariant;
  maxWidth?: number;
}

const VIEW_BOX = { width: 200, height: 160 };
// On a short phone and with large text the art shrinks, so that the action below it stays in view.
const WIDTH_PER_WINDOW_HEIGHT = 0.25;
const BACKDROP_PATH = 'M24 92C16 48 56 12 104 12s84 30 78 76s-40 64-86 64s-66-24-72-60Z';

/** Decorative line art, hidden from screen readers. */
export function Illustration({ variant, maxWidth = 220 }: Props): ReactElement {
  const { colors } = useTheme();
  const windowHeight = useScaledWindowHeight();
  const width = Math.min(maxWidth, windowHeight * WIDTH_PER_WINDOW_HEIGHT);
  const fillColors = {
    paper: colors.background,
    accent: colors.illustrationAccent,
    ink: colors.foreground,
  };

  return (
    <View aria-hidden>
      <Svg
        width={width}
        height={(width * VIEW_BOX.height) / VIEW_BOX.width}
        viewBox={`0 0 ${VIEW_BOX.width} ${VIEW_BOX.height}`}
      >
        <Path d={BACKDROP_PATH} fill={colors.accentSoft} />
        {ILLUSTRATION_VARIANTS[variant].map(({ path, fill, isDashed }: IllustrationLayer) => (
          <Path
            key={path}
            d={path}
            fill={fill ? fillColors[fill] : 'none'}
            stroke={colors.foreground}
            strokeWidth={2.4}
            strokeLinecap="round"
            strokeLinejoin="round"
            strokeDasharray={isDashed ? [3, 5] : undefined}
          />
        ))}
      </Svg>
    </View>
  );
}
