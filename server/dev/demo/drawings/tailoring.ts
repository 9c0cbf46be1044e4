import { createPinstripes, darkenFabric, type Fabric } from './fabrics.js';
import { groupLayers, mirrorLayers, mirrorPath, transformLayers } from './paths.js';
import {
  BRASS,
  drawButtons,
  drawFolds,
  drawPanel,
  drawSeams,
  drawSheen,
  drawStitches,
} from './primitives.js';
import { drawBackNeck, drawBelt } from './top-parts.js';

const COAT_TRANSFORM = 'translate(0 -20) scale(.76)';

function drawTailoredSleeves(fabric: Fabric, ...details: string[]): string {
  return mirrorLayers(
    drawPanel(
      'M210,152 C262,160 282,270 300,420 C322,540 334,700 334,836 Q290,852 240,846 C234,700 220,540 196,420 L170,330Z',
      fabric,
      drawFolds(
        'M214,380 Q242,320 240,220 M226,520 Q268,530 304,496 M232,570 Q266,574 296,556 M270,620 Q280,720 276,800',
        13,
      ),
      ...details,
    ),
  );
}

function drawNotchedLapels(fabric: Fabric): string {
  return groupLayers(
    drawPanel(mirrorPath('M0,78 Q44,78 68,72 L80,114 L0,122'), darkenFabric(fabric, 0.1)),
    mirrorLayers(
      drawPanel('M68,72 Q104,110 134,190 L98,214 L58,190Z', fabric),
      drawPanel(
        'M60,180 L100,208 L152,218 Q100,370 -14,500 Q40,330 60,180Z',
        fabric,
        drawSheen('M110,220 Q70,340 10,460', 24, 0.08),
        drawStitches('M100,216 L141,225 Q94,364 -4,480'),
      ),
    ),
  );
}

function drawFlapPockets(y: number, fabric: Fabric): string {
  return mirrorLayers(
    drawPanel(`M84,${y} L192,${y - 6} L194,${y + 34} Q140,${y + 46} 88,${y + 42}Z`, fabric),
  );
}

export function drawBlazer(fabric: Fabric): string {
  return groupLayers(
    drawTailoredSleeves(fabric, drawButtons('316,770 317,792 318,814', 6, BRASS)),
    drawBackNeck(createPinstripes('#d9d2c2', '#aab0bd')),
    drawPanel(mirrorPath('M0,520 L150,520 L190,820 L0,826'), darkenFabric(fabric, 0.45)),
    mirrorLayers(
      drawPanel(
        'M76,108 L216,153 C206,240 198,310 202,380 C194,450 182,500 184,560 Q204,700 216,830 Q140,858 70,852 C20,840 -10,700 -16,500 Q50,330 76,108Z',
        fabric,
        drawSeams('M112,400 L108,650 M196,350 Q160,500 176,840'),
        drawFolds('M196,390 Q150,450 136,540 M20,540 Q90,570 160,630', 16),
      ),
    ),
    drawPanel('M106,340 L180,330 L181,350 L107,360Z', fabric),
    drawFlapPockets(660, fabric),
    drawNotchedLapels(fabric),
    drawButtons('6,526 12,630', 12, BRASS),
  );
}

function drawCoatBody(fabric: Fabric): string {
  return groupLayers(
    drawBackNeck(darkenFabric({ color: fabric.color }, 0.3)),
    drawPanel(
      mirrorPath(
        'M0,430 L76,108 L216,153 C206,240 198,310 204,380 C198,460 190,520 194,590 C220,800 250,1060 268,1290 Q130,1322 0,1316',
      ),
      fabric,
      drawFolds(
        'M150,660 Q180,980 190,1300 M-140,680 Q-160,1000 -176,1300 M50,860 Q60,1100 70,1314 M196,390 Q160,460 150,560 M-196,390 Q-160,460 -150,560',
        26,
      ),
      drawFolds('M-84,520 Q-92,920 -96,1316', 9, 0.6),
      drawSeams('M-10,490 L-84,540 L-96,1316'),
      drawStitches('M-72,546 L-84,1290 M-266,1264 Q0,1316 266,1264'),
    ),
  );
}

export function drawWoolCoat(fabric: Fabric): string {
  return transformLayers(
    COAT_TRANSFORM,
    drawTailoredSleeves(fabric, drawStitches('M238,812 Q290,818 334,802')),
    drawCoatBody(fabric),
    drawFlapPockets(810, fabric),
    drawNotchedLapels(fabric),
    mirrorLayers(drawButtons('56,570 58,700', 15, '#4a3226')),
  );
}

export function drawTrenchCoat(fabric: Fabric): string {
  return transformLayers(
    COAT_TRANSFORM,
    drawTailoredSleeves(
      fabric,
      drawPanel('M230,764 L336,754 V782 L232,792Z', fabric),
      drawButtons('300,772', 8, '#4a3226'),
    ),
    drawCoatBody(fabric),
    drawPanel(
      'M-90,130 L-210,160 L-198,350 Q-130,372 -60,366Z',
      fabric,
      drawButtons('-160,334', 10, '#4a3226'),
    ),
    mirrorLayers(
      drawPanel(
        'M104,112 L214,146 L207,170 L98,136Z',
        fabric,
        drawButtons('130,133', 7, '#4a3226'),
      ),
      drawPanel('M140,740 L164,734 L196,870 L172,876Z', fabric),
      drawButtons('62,530 62,720 64,840 84,420', 13, '#4a3226'),
    ),
    drawNotchedLapels(fabric),
    drawPanel('M30,620 L66,616 Q110,760 104,930 L84,950 L66,928 Q70,760 30,620Z', fabric),
    drawBelt(612, 200, fabric),
  );
}
