import { darkenColor, darkenFabric, type Fabric } from './fabrics.js';
import {
  createEllipsePath,
  createRectanglePath,
  groupLayers,
  mirrorLayers,
  mirrorPath,
  repeatMarkup,
} from './paths.js';
import {
  BRASS,
  drawButtons,
  drawFolds,
  drawLine,
  drawPanel,
  drawSheen,
  drawStitches,
  drawStrap,
  drawZipper,
} from './primitives.js';

export function drawHandbag(fabric: Fabric): string {
  return groupLayers(
    drawStrap('M-140,400 C-150,110 150,110 140,400', fabric.color, 26),
    drawStitches('M-140,400 C-150,110 150,110 140,400', '#f0d2a6'),
    drawPanel(
      mirrorPath('M0,380 L280,380 C310,500 340,660 340,770 Q336,826 280,828 L0,832'),
      fabric,
      mirrorLayers(
        drawStitches('M272,400 C300,520 324,660 324,768 Q320,810 276,812 L0,816', '#f0d2a6'),
        drawFolds('M300,800 Q280,700 270,600', 22),
      ),
      drawSheen('M-260,720 Q-60,760 200,730', 60, 0.18),
    ),
    drawPanel(
      mirrorPath('M0,368 L262,368 Q286,370 290,400 L304,540 Q300,600 230,614 L0,650'),
      fabric,
      mirrorLayers(drawStitches('M274,384 L289,540 Q286,588 228,599 L0,634', '#f0d2a6')),
      drawSheen('M-260,440 Q-40,410 240,440', 54, 0.3),
    ),
    mirrorLayers(drawStrap(createEllipsePath(140, 378, 20, 22), BRASS, 7)),
    drawPanel(createRectanglePath(-46, 596, 92, 76, 14), { color: '#e2bb60' }),
    drawStrap('M-20,634 H20', BRASS, 13),
  );
}

export function drawTote(fabric: Fabric): string {
  const trim = { color: '#8d5a35' };
  return groupLayers(
    drawStrap('M-110,400 C-130,40 150,40 130,400', darkenColor(trim.color, 0.25), 22),
    drawPanel(mirrorPath('M0,372 L326,392 L300,460 L0,460'), darkenFabric(fabric, 0.35)),
    drawPanel(
      mirrorPath('M0,414 Q180,414 330,392 L282,870 Q276,900 240,902 L0,908'),
      fabric,
      drawFolds(
        'M290,440 Q240,620 250,790 M-286,450 Q-230,600 -246,790 M-40,470 Q-10,600 -30,740',
        24,
      ),
      drawStitches('M-326,424 Q0,468 326,424'),
      drawPanel(
        'M-320,780 Q0,800 320,780 V920 H-320Z',
        trim,
        drawStitches('M-320,794 Q0,814 320,794', '#f0d2a6'),
      ),
      drawPanel(createRectanglePath(-116, 540, 232, 190), fabric, drawStitches('M-116,562 H116')),
    ),
    drawStrap('M-130,780 V420 C-140,60 140,60 130,420 V780', trim.color, 26),
    mirrorLayers(drawButtons('130,450 130,490', 7, BRASS)),
  );
}

export function drawBackpack(fabric: Fabric): string {
  const leather = { color: '#9a6239' };
  return groupLayers(
    drawStrap('M-60,200 C-64,70 64,70 60,200', leather.color, 20),
    mirrorLayers(
      drawStrap('M180,230 C330,340 340,660 270,840', darkenColor(fabric.color, 0.25), 36),
    ),
    drawPanel(
      mirrorPath('M0,180 C170,180 240,220 252,380 L278,810 Q276,890 200,894 L0,900'),
      fabric,
      mirrorLayers(drawFolds('M246,440 Q210,600 240,800', 22)),
      drawPanel('M-290,820 Q0,846 290,820 V910 H-290Z', leather),
    ),
    drawPanel(
      createRectanglePath(-180, 590, 360, 210, 28),
      fabric,
      drawZipper('M-150,636 L152,636', BRASS),
      drawStitches(createRectanglePath(-169, 601, 338, 188, 20), '#d9d2b8'),
    ),
    drawPanel(
      mirrorPath('M0,170 C170,170 236,200 246,320 Q250,450 180,464 L0,474'),
      fabric,
      drawSheen('M-190,260 Q0,220 190,260', 60, 0.16),
      mirrorLayers(drawStitches('M232,300 Q238,438 176,450 L0,460', '#d9d2b8')),
    ),
    mirrorLayers(
      drawPanel(createRectanglePath(96, 330, 38, 226, 14), leather),
      drawStrap(`${createRectanglePath(90, 462, 50, 44, 6)} M115,462 V490`, BRASS, 5),
      drawButtons('115,356', 6, BRASS),
    ),
  );
}

export function drawQuiltedClutch(fabric: Fabric): string {
  const quilting = drawFolds(
    repeatMarkup(12, (index) => {
      const x = index * 96 - 720;
      return `M${x},380 Q${x + 210},590 ${x + 420},800 M${-x},380 Q${-x - 210},590 ${-x - 420},800`;
    }),
    12,
    0.8,
  );
  const chain = 'M-290,430 C-330,110 330,110 290,430';
  return groupLayers(
    drawLine(chain, '#9a7628', 8),
    `<g stroke-dasharray="8 17">${drawStrap(chain, '#e2bb60', 12)}</g>`,
    drawPanel(createRectanglePath(-350, 420, 700, 370, 40), fabric, quilting),
    drawPanel(
      mirrorPath('M0,410 L320,410 Q354,412 354,450 L354,600 Q350,640 300,650 L0,690'),
      fabric,
      drawSheen('M-320,480 Q0,450 320,480', 70, 0.26),
      quilting,
    ),
    drawButtons('0,668', 34, '#e2bb60'),
  );
}
