import { darkenColor, darkenFabric, type Fabric } from './fabrics.js';
import { groupLayers, mirrorPath, repeatMarkup } from './paths.js';
import {
  drawButtons,
  drawFolds,
  drawLine,
  drawPanel,
  drawSeams,
  drawShape,
  drawSheen,
  drawStitches,
} from './primitives.js';

const PLEAT_COUNT = 19;

function drawPleat(color: string, index: number): string {
  const [left, right] = [index, index + 1].map((edge) => (2 * edge) / PLEAT_COUNT - 1);
  const computeHemY = (position: number): number => 900 - 62 * position ** 2;
  const createEdge = (position: number): string =>
    `M${position * 134},150 Q${position * 215},330 ${position * 340},${computeHemY(position)}`;
  const createStrip = (start: number, end: number): string =>
    `${createEdge(start)} L${end * 340},${computeHemY(end) + 10} Q${end * 215},330 ${end * 134},150Z`;
  return groupLayers(
    drawShape(createStrip(left, right + 0.01), color),
    drawShape(createStrip(left, left + 0.035), darkenColor(color, 0.5), 0.42),
    drawShape(createStrip(right - 0.03, right), '#fff', 0.17),
    drawLine(createEdge(left), darkenColor(color, 0.5), 1.8, 0.7),
  );
}

export function drawPleatedSkirt({ color }: Fabric): string {
  return groupLayers(
    repeatMarkup(PLEAT_COUNT, (index) => drawPleat(color, index)),
    drawSheen('M-190,380 Q0,450 190,380', 110, 0.16),
    drawPanel(mirrorPath('M0,94 L128,102 L130,140 L0,140'), darkenFabric({ color }, 0.35)),
    drawPanel(
      mirrorPath('M0,116 Q70,116 130,102 L137,154 Q70,168 0,168'),
      { color },
      drawStitches('M-132,111 Q0,138 132,111 M-136,146 Q0,174 136,146'),
    ),
  );
}

export function drawWrapMiniSkirt(fabric: Fabric): string {
  return groupLayers(
    drawPanel(
      mirrorPath('M0,166 L204,178 L206,230 L0,240'),
      darkenFabric({ color: fabric.color }, 0.45),
    ),
    drawPanel(
      mirrorPath('M0,230 L214,222 C270,340 304,560 330,780 Q170,818 0,816'),
      fabric,
      drawFolds('M250,790 Q246,600 210,420', 24),
    ),
    drawPanel(
      'M-214,222 L124,230 L170,822 Q-100,836 -330,780 C-304,560 -270,340 -214,222Z',
      fabric,
      drawFolds('M-200,800 Q-190,600 -160,440 M-30,820 Q-24,700 -30,580', 24),
      drawSeams('M-112,250 L-126,370'),
      drawStitches('M112,250 L156,800 Q-100,812 -326,758'),
    ),
    drawPanel(mirrorPath('M0,200 Q120,200 206,178 L220,232 Q120,256 0,256'), fabric),
    drawButtons('92,300 99,385 106,470', 16, '#4a3226'),
  );
}
