import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedProps, type SharedValue } from 'react-native-reanimated';
import Svg, { Circle, Path } from 'react-native-svg';

import { useTheme } from '../../contexts/ThemeContext';
import type { Point, Size } from '../../domain/canvas/geometry';
import { formatStrokePath } from '../../domain/cutoutRepair';
import type { Viewport } from '../../domain/viewport';

interface Props {
  photo: Size;
  viewport: SharedValue<Viewport>;
  activePoints: SharedValue<Point[]>;
  brushRadius: number;
  /** The photo point that the buttons paint at, or null while they are hidden. */
  cursor: Point | null;
}

const AnimatedPath = Animated.createAnimatedComponent(Path);
const AnimatedCircle = Animated.createAnimatedComponent(Circle);

const BRUSH_OPACITY = 0.7;
const CURSOR_OUTLINE_WIDTH = 2;

/** A layer of its own, because rasterizing the mask for every frame is too slow on a phone. */
export function BrushOverlay({
  photo,
  viewport,
  activePoints,
  brushRadius,
  cursor,
}: Props): ReactElement {
  const { colors } = useTheme();
  const strokeProps = useAnimatedProps(() => ({
    d: formatStrokePath(activePoints.get(), photo),
    strokeWidth: (2 * brushRadius) / viewport.get().zoom,
  }));
  const cursorProps = useAnimatedProps(() => ({
    r: brushRadius / viewport.get().zoom,
    strokeWidth: CURSOR_OUTLINE_WIDTH / viewport.get().zoom,
  }));

  return (
    <Svg {...photo} style={StyleSheet.absoluteFill}>
      <AnimatedPath
        animatedProps={strokeProps}
        fill="none"
        stroke={colors.accent}
        strokeOpacity={BRUSH_OPACITY}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      {cursor && (
        <AnimatedCircle
          animatedProps={cursorProps}
          cx={cursor.x * photo.width}
          cy={cursor.y * photo.height}
          fill={colors.accent}
          fillOpacity={BRUSH_OPACITY}
          stroke={colors.onAccent}
        />
      )}
    </Svg>
  );
}
