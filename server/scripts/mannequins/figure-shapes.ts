import type { ModelFigure } from '../../src/wardrobe/vocabulary.js';
import type { MorphWeights } from './body-mesh.js';

export interface FigureShape {
  morphWeights: MorphWeights;
  /** Angle between the upper arm and the vertical; a larger body needs more clearance. */
  armAngleDegrees: number;
}

const GIRTH_MEASURES = ['bust', 'underbust', 'waist', 'hips', 'thigh', 'calf', 'upperarm'];

/** `size` is 0 for the average body, negative for a slimmer one and positive for a larger one. */
function createMorphWeights(sex: 'female' | 'male', size: number): MorphWeights {
  const girthWeights = GIRTH_MEASURES.map((measure): [string, number] => [
    `measure-${measure}-circ-${size < 0 ? 'decr' : 'incr'}`,
    Math.abs(size) * (size < 0 ? 0.15 : 0.6),
  ]);
  return {
    [`african-${sex}-young`]: 1 / 3,
    [`asian-${sex}-young`]: 1 / 3,
    [`caucasian-${sex}-young`]: 1 / 3,
    [`universal-${sex}-young-averagemuscle-${size < 0 ? 'min' : 'max'}weight`]: Math.abs(size),
    ...Object.fromEntries(girthWeights),
    'breast-point-decr': sex === 'female' ? 0.5 : 0,
    'nipple-point-decr': 1,
  };
}

export const FIGURE_SHAPES: Record<ModelFigure, FigureShape> = {
  feminineSmall: { morphWeights: createMorphWeights('female', -0.4), armAngleDegrees: 13 },
  feminineMedium: { morphWeights: createMorphWeights('female', 0.35), armAngleDegrees: 15 },
  feminineLarge: { morphWeights: createMorphWeights('female', 1.45), armAngleDegrees: 22 },
  masculineSmall: { morphWeights: createMorphWeights('male', -0.4), armAngleDegrees: 11 },
  masculineMedium: { morphWeights: createMorphWeights('male', 0.25), armAngleDegrees: 13 },
  masculineLarge: { morphWeights: createMorphWeights('male', 1.5), armAngleDegrees: 19 },
};
