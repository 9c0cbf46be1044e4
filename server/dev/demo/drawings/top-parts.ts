import { createRib, darkenFabric, type Fabric } from './fabrics.js';
import { createRectanglePath, groupLayers, mirrorLayers, mirrorPath } from './paths.js';
import {
  BRASS,
  drawFolds,
  drawLine,
  drawPanel,
  drawSeams,
  drawShape,
  drawStitches,
  drawStrap,
} from './primitives.js';

export const TORSO_FOLDS = `M200,370 Q150,420 128,540 M-202,380 Q-160,450 -150,600 M190,560 Q150,660 60,720
  M-190,640 Q-140,710 -70,735 M-130,190 Q-150,260 -142,340`;

/** The inside of the back neck, with the brand's label. */
export function drawBackNeck(fabric: Fabric): string {
  return drawPanel(
    mirrorPath('M0,120 Q50,120 80,104 L96,130 L60,330 L30,520 L0,520'),
    darkenFabric(fabric),
    drawSeams('M-80,124 Q0,156 80,124'),
    drawShape(createRectanglePath(-19, 146, 38, 18), '#f4efe4'),
    drawLine('M-10,155 H10', '#8a8172', 3),
  );
}

export function drawCrewNeckband(color: string): string {
  const outline = 'M0,186 C42,186 70,156 74,104 L98,112 C94,178 56,210 0,210';
  return drawPanel(mirrorPath(outline), createRib(color, 6));
}

export function drawLongSleeves(
  fabric: Fabric,
  cuffFabric: Fabric,
  ...cuffDetails: string[]
): string {
  return mirrorLayers(
    drawPanel('M284,745 L362,735 L364,822 Q332,834 298,832Z', cuffFabric, ...cuffDetails),
    drawPanel(
      'M208,158 C268,180 294,290 318,420 C344,540 380,690 366,756 Q326,772 284,768 C258,710 238,540 204,420 L170,330Z',
      fabric,
      drawFolds(
        `M212,370 Q240,330 246,240 M232,490 Q280,500 322,470 M244,540 Q280,540 310,520
        M300,765 Q286,700 284,630 M338,762 Q346,710 330,660`,
        13,
      ),
    ),
  );
}

export function drawShirtCollar(fabric: Fabric, stitchColor?: string): string {
  return groupLayers(
    drawPanel(mirrorPath('M0,76 Q44,76 66,70 L78,112 L0,128'), darkenFabric(fabric, 0.1)),
    mirrorLayers(
      drawPanel(
        'M66,70 C84,84 96,104 106,126 Q104,190 78,238 Q34,212 2,182 C40,150 62,116 66,70Z',
        fabric,
        drawStitches('M98,122 Q96,184 75,226 Q40,204 12,178', stitchColor),
      ),
    ),
  );
}

export function drawRibbedHem(color: string): string {
  return drawPanel(mirrorPath('M0,720 L196,715 L192,806 Q100,820 0,818'), createRib(color, 11));
}

export function drawBelt(y: number, halfWidth: number, fabric: Fabric): string {
  return groupLayers(
    drawPanel(
      createRectanglePath(-halfWidth, y - 19, 2 * halfWidth, 38, 6),
      fabric,
      drawStitches(`M${-halfWidth},${y - 12} H${halfWidth} M${-halfWidth},${y + 12} H${halfWidth}`),
    ),
    drawStrap(`${createRectanglePath(-26, y - 24, 52, 48, 8)} M-4,${y} H28`, BRASS, 5),
  );
}
