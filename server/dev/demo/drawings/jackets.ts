import { createRib, darkenColor, darkenFabric, type Fabric } from './fabrics.js';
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
  SILVER,
  drawButtons,
  drawFolds,
  drawLine,
  drawPanel,
  drawSeams,
  drawSheen,
  drawStitches,
  drawStrap,
  drawZipper,
} from './primitives.js';
import { drawBackNeck, drawLongSleeves, drawShirtCollar } from './top-parts.js';

const JACKET_SIDE = 'L214,158 C204,240 198,310 210,380 L200,690 Q100,706 0,704';

export function drawDenimJacket(fabric: Fabric): string {
  const thread = '#dba75a';
  return groupLayers(
    drawLongSleeves(fabric, fabric, drawStitches('M288,780 L362,770 M298,822 L364,812', thread)),
    drawBackNeck(fabric),
    drawPanel(
      mirrorPath(`M0,180 L78,108 ${JACKET_SIDE}`),
      fabric,
      mirrorLayers(
        drawSheen('M110,180 Q124,420 104,680', 80, 0.2),
        drawSeams('M22,282 H204 M80,350 L92,700 M146,350 L124,700 M176,520 L166,630'),
        drawStitches('M22,274 H204 M87,410 L99,700 M134,410 L117,700 M22,200 V700', thread),
      ),
      drawFolds('M200,400 Q170,470 160,520 M-200,560 Q-150,640 -60,660'),
      drawSeams('M-16,190 V700'),
    ),
    mirrorLayers(
      drawPanel(
        'M60,300 H166 L160,400 L113,420 L66,400Z',
        fabric,
        drawStitches('M68,330 L73,394 L113,411 L153,394 L158,330', thread),
      ),
      drawPanel(
        'M56,286 H170 V326 L113,350 L56,326Z',
        fabric,
        drawStitches('M63,293 H163 V321 L113,342 L63,321Z', thread),
      ),
      drawButtons('113,324', 9, '#c98a4b'),
    ),
    drawPanel(
      mirrorPath('M0,690 L202,680 L202,730 Q100,744 0,742'),
      fabric,
      drawStitches('M-200,688 Q0,708 200,688 M-200,722 Q0,746 200,722', thread),
    ),
    drawShirtCollar(fabric, thread),
    drawButtons('2,220 2,340 2,465 2,590 2,716', 10, '#c98a4b'),
  );
}

export function drawBikerJacket(fabric: Fabric): string {
  return groupLayers(
    drawLongSleeves(fabric, fabric),
    mirrorLayers(
      drawSheen('M244,200 Q284,310 296,450 M310,540 Q336,630 340,730', 16, 0.3),
      drawZipper('M326,690 L338,824'),
    ),
    drawBackNeck({ color: '#5a2a30' }),
    drawPanel(
      mirrorPath(`M0,330 L78,108 ${JACKET_SIDE}`),
      fabric,
      drawSheen('M-130,330 Q-150,480 -120,680 M130,380 Q110,520 140,680', 50, 0.22),
      drawSheen(
        'M-180,400 Q-160,470 -164,540 M40,480 Q60,560 40,660 M120,640 Q160,630 190,590',
        10,
        0.25,
      ),
      mirrorLayers(drawSeams('M200,330 C140,400 120,540 122,700')),
      drawZipper('M160,500 L150,620') +
        drawZipper('M-160,500 L-150,620') +
        drawZipper('M84,440 L170,400'),
    ),
    drawPanel(mirrorPath('M0,76 Q44,76 70,70 L80,112 L0,124'), fabric),
    mirrorLayers(
      drawPanel(
        'M70,70 Q112,100 166,196 L100,226 L54,190Z',
        fabric,
        drawSheen('M84,96 Q116,140 140,190', 12, 0.25),
      ),
    ),
    drawPanel(
      'M-58,180 L-172,250 L-50,420 L14,320Z',
      fabric,
      drawSheen('M-140,256 Q-90,300 -50,380', 16, 0.25),
    ),
    drawPanel(
      'M58,180 L182,256 L-62,450 Q10,320 58,180Z',
      fabric,
      drawSheen('M150,256 Q60,310 -20,400', 18, 0.28),
    ),
    drawZipper('M-62,450 L-52,690'),
    drawPanel(mirrorPath('M0,690 L202,680 L202,732 Q100,746 0,744'), fabric),
    drawStrap(`${createRectanglePath(-78, 690, 50, 52, 8)} M-58,716 H-24`, SILVER, 5),
    drawButtons('154,256 -146,254 140,192 -140,192 30,718 66,717 102,715', 7, SILVER),
  );
}

export function drawPuffer(fabric: Fabric): string {
  const drawBaffle = (path: string, sheenPath: string): string =>
    drawPanel(path, fabric, drawSheen(sheenPath, 36, 0.3));
  const sleeve = repeatMarkup(6, (index) =>
    transformLayers(
      `translate(${350 - index * 12 - index ** 2 * 2.6} ${730 - index * 96}) rotate(${-6 - index ** 2 * 1.2})`,
      drawBaffle(createRectanglePath(-62, -62, 124, 124, 38), 'M-50,0 Q0,10 50,0'),
    ),
  );
  const body = repeatMarkup(5, (index) => {
    const y = 710 - index * 108;
    return drawPanel(
      createRectanglePath(-6, y, 248, 124, 32),
      fabric,
      drawSheen(`M10,${y + 56} Q120,${y + 66} 230,${y + 52}`, 40, 0.28),
      drawFolds(
        repeatMarkup(
          4,
          (fold) =>
            `M${46 + fold * 48},${y + 124} Q${50 + fold * 48},${y + 104} ${42 + fold * 50},${y + 82}`,
        ),
        6,
      ),
    );
  });
  return groupLayers(
    mirrorLayers(
      drawPanel(
        createRectanglePath(314, 770, 84, 62, 12),
        createRib(darkenColor(fabric.color, 0.3)),
      ),
      sleeve,
      body,
      drawBaffle(
        'M-4,150 L90,122 Q190,144 250,196 Q262,250 236,292 Q110,306 -4,298Z',
        'M20,226 Q120,216 220,226',
      ),
      drawZipper('M176,590 L186,700', BRASS),
    ),
    drawPanel(createEllipsePath(0, 76, 98, 34), darkenFabric(fabric, 0.45)),
    mirrorLayers(
      drawBaffle('M0,104 Q70,100 98,66 Q122,110 112,156 Q70,196 0,198Z', 'M10,150 Q60,146 104,116'),
    ),
    drawLine('M0,104 V830', darkenColor(fabric.color, 0.3), 22),
    drawZipper('M0,108 L0,832', BRASS),
  );
}
