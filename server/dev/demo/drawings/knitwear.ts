import { createJersey, createRib, darkenColor, darkenFabric, type Fabric } from './fabrics.js';
import {
  createEllipsePath,
  createRectanglePath,
  groupLayers,
  mirrorLayers,
  mirrorPath,
} from './paths.js';
import {
  drawButtons,
  drawFolds,
  drawLine,
  drawPanel,
  drawSeams,
  drawStitches,
  drawStrap,
} from './primitives.js';
import { TORSO_FOLDS, drawBackNeck, drawLongSleeves, drawRibbedHem } from './top-parts.js';

const SWEATER_SIDE = 'L212,159 C204,240 198,310 210,380 C208,500 224,660 204,742 Q100,760 0,756';

function drawSweaterBody(fabric: Fabric): string {
  return groupLayers(
    drawLongSleeves(fabric, createRib(fabric.color, 10)),
    drawBackNeck(createJersey(fabric.color)),
    drawRibbedHem(fabric.color),
    drawPanel(
      mirrorPath(`M0,195 C48,195 78,160 84,108 ${SWEATER_SIDE}`),
      fabric,
      drawFolds(`${TORSO_FOLDS} M20,756 Q26,720 16,680 M130,752 Q150,720 150,690`, 20),
    ),
  );
}

export function drawCrewNeckSweater(fabric: Fabric): string {
  const neckband = 'M0,176 C42,176 64,146 68,96 L104,112 C100,184 60,216 0,216';
  return drawSweaterBody(fabric) + drawPanel(mirrorPath(neckband), createRib(fabric.color, 10));
}

export function drawRollNeck(color: string): string {
  return groupLayers(
    drawPanel(
      mirrorPath('M0,40 L72,36 C82,70 80,110 94,150 Q70,212 0,212'),
      createRib(color, 10),
      drawFolds('M-84,130 Q0,186 84,130 M-60,90 Q-10,116 50,100', 12),
    ),
    drawPanel(createEllipsePath(0, 38, 72, 17), createRib(darkenColor(color, 0.35), 10)),
  );
}

export function drawRollNeckSweater(fabric: Fabric): string {
  return drawSweaterBody(fabric) + drawRollNeck(fabric.color);
}

export function drawHoodie(fabric: Fabric): string {
  return groupLayers(
    drawSweaterBody(fabric),
    drawPanel(
      mirrorPath('M0,530 L104,530 Q116,610 162,636 L156,732 L0,740'),
      fabric,
      mirrorLayers(drawStitches('M0,539 H92 Q104,618 153,644 L148,724 L0,731')),
    ),
    drawPanel(
      mirrorPath('M0,22 C70,22 120,50 126,120 L0,230'),
      darkenFabric(fabric, 0.3),
      drawSeams('M0,22 V220'),
    ),
    mirrorLayers(
      drawPanel(
        'M0,20 C90,16 150,70 152,140 C140,200 60,240 -8,244 L-4,216 C60,180 100,130 88,84 Q70,44 0,44',
        fabric,
        drawStitches('M10,232 C80,190 122,130 108,78 Q90,40 40,32'),
        drawFolds('M140,120 Q126,180 60,218', 9),
      ),
    ),
    drawStrap('M36,218 C44,280 30,330 42,400 M-36,218 C-46,280 -38,320 -50,380', '#f6f2ea', 7),
    drawLine('M42,400 l3,18 M-50,380 l-3,18', '#8d9096', 8),
  );
}

export function drawCardigan(fabric: Fabric): string {
  const ribFabric = createRib(fabric.color, 9);
  return groupLayers(
    drawLongSleeves(fabric, ribFabric),
    drawBackNeck(fabric),
    drawRibbedHem(fabric.color),
    drawPanel(mirrorPath(`M0,420 L84,108 ${SWEATER_SIDE}`), fabric, drawFolds(TORSO_FOLDS, 20)),
    mirrorLayers(
      drawPanel(createRectanglePath(66, 590, 108, 120, 10), fabric),
      drawPanel(createRectanglePath(64, 582, 112, 28), ribFabric),
      drawPanel(
        'M68,102 L102,114 C86,230 50,340 20,430 V818 H-20 V420 C20,320 56,220 68,102Z',
        ribFabric,
      ),
    ),
    drawButtons('0,445 0,555 0,665 0,775', 13, '#7a5236'),
  );
}
