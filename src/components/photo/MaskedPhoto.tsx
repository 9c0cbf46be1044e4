import type { ReactElement } from 'react';
import Svg, { Defs, Image, Mask, Path } from 'react-native-svg';

import type { Size } from '../../domain/canvas/geometry';
import { formatStrokePath } from '../../domain/cutoutRepair';
import type { BrushStroke } from '../../domain/entities';

export interface CutoutSources {
  photoUri: string;
  maskUri: string;
}

interface Props extends CutoutSources, Size {
  strokes: readonly BrushStroke[];
}

// The removed part stays faintly visible, so that the user can see what there is to restore.
const REMOVED_OPACITY = 0.22;
// Luminance values of the mask, not theme colors.
const STROKE_LUMINANCE = { erase: 'black', restore: 'white' };

/** Previews what the server will make of the mask and the strokes. */
export function MaskedPhoto({ photoUri, maskUri, strokes, width, height }: Props): ReactElement {
  const size = { width, height };
  const imageProps = { ...size, preserveAspectRatio: 'none' };

  return (
    <Svg {...size}>
      <Defs>
        <Mask id="cutout" maskUnits="userSpaceOnUse" x={0} y={0} {...size}>
          <Image {...imageProps} href={{ uri: maskUri }} />
          {strokes.map(({ mode, radius, points }, index) => (
            <Path
              key={index}
              testID={`${mode}-stroke`}
              d={formatStrokePath(points, size)}
              fill="none"
              stroke={STROKE_LUMINANCE[mode]}
              strokeWidth={2 * radius * width}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
          ))}
        </Mask>
      </Defs>
      <Image {...imageProps} href={{ uri: photoUri }} opacity={REMOVED_OPACITY} />
      <Image {...imageProps} href={{ uri: photoUri }} mask="url(#cutout)" />
    </Svg>
  );
}
