import { createWeave, type Fabric } from './fabrics.js';
import { createEllipsePath, createRectanglePath, groupLayers, transformLayers } from './paths.js';
import {
  BRASS,
  drawButtons,
  drawFolds,
  drawLine,
  drawPanel,
  drawShape,
  drawSheen,
  drawStitches,
  drawStrap,
} from './primitives.js';

const INSOLE = { color: '#dcb78e' };
const FOOT_OUTLINE =
  'M0,90 C70,90 92,150 92,250 C92,400 126,520 124,640 C120,780 50,906 -16,910 C-84,906 -122,770 -120,650 C-118,520 -84,420 -88,260 C-90,150 -70,90 0,90Z';

function drawPair(...layers: string[]): string {
  return groupLayers(
    transformLayers('translate(-146 -26) rotate(4 0 500) scale(-1 1)', ...layers),
    transformLayers('translate(146 26) rotate(-4 0 500)', ...layers),
  );
}

function drawOpening(vampY: number): string {
  return drawPanel(
    `M0,112 C56,112 70,160 70,250 C70,380 92,${vampY - 130} 84,${vampY - 60} C70,${vampY + 20} -70,${vampY + 20} -82,${vampY - 60} C-88,${vampY - 130} -66,380 -68,260 C-70,160 -56,112 0,112Z`,
    INSOLE,
    drawFolds(`M56,130 Q80,400 76,${vampY} M-56,130 Q-76,400 -76,${vampY}`, 26, 0.55),
    drawStitches(createRectanglePath(-42, 150, 84, 230, 40)),
    drawShape(createRectanglePath(-12, 210, 24, 90), '#8a6438', 0.55),
  );
}

export function drawBalletFlats(fabric: Fabric): string {
  return drawPair(
    drawPanel(
      FOOT_OUTLINE,
      fabric,
      drawPanel('M-130,810 Q0,750 130,810 V930 H-130Z', { color: '#252226' }),
      drawSheen('M-84,660 Q-84,780 -34,880', 18, 0.4),
    ),
    drawOpening(680),
    drawStrap(
      'M0,690 C-70,650 -70,724 0,690 C70,650 70,724 0,690 L-26,744 M0,690 L28,742',
      '#252226',
      5,
    ),
  );
}

export function drawLoafers(fabric: Fabric): string {
  return drawPair(
    drawLine(FOOT_OUTLINE, '#2c1c16', 18),
    drawPanel(FOOT_OUTLINE, fabric, drawSheen('M-104,560 Q-110,740 -50,880', 12, 0.35)),
    drawOpening(540),
    drawPanel(
      'M-76,470 Q0,420 78,470 C100,640 76,846 -12,862 C-90,840 -98,640 -76,470Z',
      fabric,
      drawStitches('M-72,600 C-80,720 -66,834 -12,850 C60,834 80,720 76,600', '#d9ae86'),
      drawSheen('M-30,620 Q-40,730 -20,830', 34, 0.4),
    ),
    drawPanel('M-112,530 Q0,496 116,530 L122,596 Q0,562 -118,596Z', fabric),
    drawStrap(
      `M-44,548 H46 ${createEllipsePath(-62, 551, 18, 13)} ${createEllipsePath(64, 551, 18, 13)}`,
      BRASS,
      7,
    ),
  );
}

export function drawSandals(fabric: Fabric): string {
  const drawBuckledStrap = (y: number, halfWidth: number): string =>
    drawPanel(
      `M${-halfWidth},${y} Q0,${y - 40} ${halfWidth},${y} v92 Q0,${y + 56} ${-halfWidth},${y + 92}Z`,
      fabric,
      drawSheen(`M-90,${y + 36} Q-20,${y + 16} 50,${y + 26}`, 34, 0.25),
      drawButtons(`-14,${y + 27} -44,${y + 29}`, 4, '#3a2618'),
      drawStrap(`${createRectanglePath(30, y + 2, 46, 60, 8)} M16,${y + 30} H56`, BRASS, 6),
    );
  const footbed =
    'M0,90 C70,90 92,150 92,250 C92,400 136,540 132,680 C128,820 50,906 -36,906 C-110,900 -126,790 -122,660 C-118,520 -84,420 -88,260 C-90,150 -70,90 0,90Z';
  return drawPair(
    drawLine(footbed, '#6d4c30', 18),
    drawPanel(
      footbed,
      createWeave(INSOLE.color),
      drawFolds('M-60,240 Q0,40 60,240 M-96,790 Q0,800 100,740', 18),
      drawShape(createRectanglePath(-12, 210, 24, 90), '#8a6438', 0.55),
    ),
    drawBuckledStrap(450, 122),
    drawBuckledStrap(630, 138),
  );
}
