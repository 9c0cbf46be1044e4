import { createJersey, createRib, darkenColor, darkenFabric, type Fabric } from './fabrics.js';
import {
  createEllipsePath,
  createRectanglePath,
  groupLayers,
  mirrorLayers,
  mirrorPath,
  repeatMarkup,
  transformLayers,
} from './paths.js';
import {
  BRASS,
  drawButtons,
  drawFolds,
  drawLine,
  drawPanel,
  drawSeams,
  drawShape,
  drawSheen,
  drawStitches,
  drawStrap,
} from './primitives.js';

export function drawStrawHat(fabric: Fabric): string {
  const brimRings = repeatMarkup(11, (index) =>
    createEllipsePath(0, 570 + index * 2, 230 + index * 20, 84 + index * 10),
  );
  const crownRings = repeatMarkup(
    11,
    (index) => `M-220,${310 + index * 22} Q0,${390 + index * 24} 220,${310 + index * 22}`,
  );
  return groupLayers(
    drawPanel(
      createEllipsePath(0, 592, 450, 194),
      fabric,
      drawLine(brimRings, 'currentColor', 2, 0.35),
      drawFolds('M100,690 Q300,650 260,500', 50),
    ),
    drawPanel(
      mirrorPath('M0,300 C60,270 150,280 172,340 Q204,450 212,580 Q150,664 0,664'),
      fabric,
      drawLine(crownRings, 'currentColor', 2, 0.3),
      drawFolds('M-120,324 Q0,400 120,324 M150,370 Q110,420 130,500', 24),
      drawPanel('M-220,490 Q0,660 220,490 V700 H-220Z', createRib('#27252a', 6)),
    ),
    drawPanel('M110,562 L146,548 L152,628 L116,642Z', { color: '#27252a' }),
  );
}

export function drawBeanie({ color }: Fabric): string {
  const ribs = repeatMarkup(
    15,
    (index) => `M${(index - 7) * 6},190 Q${(index - 7) * 42},260 ${(index - 7) * 38},640`,
  );
  return groupLayers(
    drawPanel(
      mirrorPath('M0,190 C190,190 280,370 278,640 L0,640'),
      createJersey(color),
      drawFolds(ribs, 11, 0.5),
    ),
    drawPanel(
      mirrorPath('M0,570 Q170,570 286,592 Q304,700 288,810 Q160,796 0,796'),
      createRib(color, 28),
      drawSheen('M-260,650 Q0,620 260,650', 50, 0.15),
    ),
    drawPanel(
      createRectanglePath(100, 650, 92, 84, 6),
      { color: '#f1e8d4' },
      drawStitches(createRectanglePath(108, 658, 76, 68)),
      drawLine('M124,706 l16,-28 l10,16 l6,-8 l12,20Z', '#6d4c30', 4),
    ),
  );
}

export function drawScarf(fabric: Fabric): string {
  const drawEnd = (transform: string, length: number): string =>
    transformLayers(
      transform,
      drawStrap(
        repeatMarkup(
          13,
          (index) =>
            `M${index * 15 - 90},${length - 6} q${(index % 3) * 4 - 4},30 ${(index % 4) * 3 - 4},66`,
        ),
        fabric.color,
        5,
      ),
      drawPanel(
        `M-66,0 H66 Q100,200 98,${length} H-98 Q-100,200 -66,0Z`,
        fabric,
        drawFolds(`M-20,20 Q-44,200 -36,${length} M30,20 Q50,160 44,${length - 80}`, 18, 0.45),
      ),
    );
  return groupLayers(
    drawPanel(
      'M-180,140 C-140,40 140,40 180,140 L110,230 C90,150 -90,150 -110,230Z',
      darkenFabric(fabric, 0.2),
    ),
    drawEnd('translate(70 320) rotate(-7)', 480),
    drawEnd('translate(-56 320) rotate(5)', 570),
    drawPanel(
      'M-176,130 C-110,290 110,290 176,130 C270,250 170,424 0,426 C-170,424 -270,250 -176,130Z',
      fabric,
      drawFolds('M-196,200 Q-20,430 190,220 M-180,290 Q0,450 160,320', 20, 0.55),
    ),
  );
}

export function drawSunglasses(fabric: Fabric): string {
  const mottling = repeatMarkup(46, (index) =>
    drawShape(
      createEllipsePath(
        30 + ((index * 97) % 410),
        400 + ((index * 61) % 280),
        12 + (index % 4) * 5,
        7 + (index % 3) * 4,
      ),
      '#c07c2c',
      0.45,
    ),
  );
  return mirrorLayers(
    drawStrap('M414,430 L290,290 Q250,256 210,300', darkenColor(fabric.color, 0.2), 20),
    drawPanel(
      'M-2,446 Q30,446 70,420 C160,384 330,390 440,410 V470 Q410,480 404,530 C390,650 310,684 220,680 C110,676 66,600 48,520 Q36,486 -2,488Z',
      fabric,
      mottling,
    ),
    drawPanel(
      'M92,460 C150,420 310,420 366,452 C390,560 340,652 224,648 C120,644 66,520 92,460Z',
      { color: '#39443c' },
      drawLine('M250,410 L130,620', '#fff', 44, 0.12),
      drawLine('M306,410 L176,640', '#fff', 14, 0.12),
    ),
    drawButtons('402,436 422,438', 5, BRASS),
  );
}

export function drawPendantNecklace({ color }: Fabric): string {
  const chains =
    'M0,700 C-330,480 -300,130 0,130 C300,130 330,480 0,700 M-220,260 C-250,640 250,640 220,260';
  return groupLayers(
    drawLine(chains, darkenColor(color, 0.3), 8),
    `<g stroke-dasharray="8 16">${drawStrap(chains, color, 10)}</g>`,
    drawButtons('0,552 -72,540 72,540', 19, '#f8f2e6'),
    drawStrap(createEllipsePath(0, 712, 12, 18), color, 6),
    drawPanel(
      createEllipsePath(0, 800, 76, 76),
      { color },
      drawSeams(
        createEllipsePath(0, 800, 60, 60) +
          repeatMarkup(
            12,
            (index) =>
              `M0,800 l${Math.round(46 * Math.cos((index * Math.PI) / 6))},${Math.round(46 * Math.sin((index * Math.PI) / 6))}`,
          ),
      ),
      drawSheen('M-56,820 Q-56,746 14,740', 18, 0.6),
    ),
  );
}
