import { darkenFabric, type Fabric } from './fabrics.js';
import { drawRollNeck } from './knitwear.js';
import { groupLayers, mirrorLayers, mirrorPath, repeatMarkup, transformLayers } from './paths.js';
import {
  drawButtons,
  drawFolds,
  drawPanel,
  drawSeams,
  drawSheen,
  drawStitches,
  drawStrap,
} from './primitives.js';
import { drawBelt, drawLongSleeves } from './top-parts.js';

export function drawSummerDress(fabric: Fabric): string {
  const gathers = repeatMarkup(11, (index) => {
    const position = index - 5;
    return `M${position * 44},${760 - Math.abs(position) * 4} Q${position * 50},850 ${position * 57},960`;
  });
  return groupLayers(
    drawPanel(
      mirrorPath('M0,66 L62,46 L80,220 L0,220'),
      darkenFabric({ color: fabric.color }, 0.35),
    ),
    mirrorLayers(
      drawPanel(
        'M126,60 C180,60 222,130 226,196 Q196,222 150,226 L110,170Z',
        fabric,
        drawFolds('M140,74 Q170,130 176,220 M150,72 Q196,120 206,206', 8),
      ),
    ),
    drawPanel(
      mirrorPath(
        'M0,740 L244,720 Q286,820 306,922 Q280,950 240,942 Q210,970 166,958 Q130,980 86,966 Q44,984 0,970',
      ),
      fabric,
      drawFolds(gathers, 13, 0.5),
    ),
    drawPanel(
      mirrorPath('M0,350 L104,346 C170,440 220,600 252,740 Q130,786 0,782'),
      fabric,
      mirrorLayers(
        drawFolds(
          'M26,370 Q44,560 50,780 M60,366 Q110,540 134,770 M88,364 Q166,520 204,750',
          16,
          0.45,
        ),
      ),
    ),
    drawPanel(
      mirrorPath('M0,196 Q46,130 62,44 L132,62 C122,120 122,170 134,206 Q122,290 102,356 L0,362'),
      fabric,
      drawSeams('M0,196 V360'),
      mirrorLayers(drawFolds('M56,350 Q70,300 70,240', 10)),
    ),
    drawPanel(mirrorPath('M0,346 L104,340 L108,366 L0,374'), { color: fabric.color }),
    drawButtons('0,216 0,256 0,296 0,332', 5.5, '#f6f1e6'),
  );
}

export function drawSlipDress(fabric: Fabric): string {
  return groupLayers(
    mirrorLayers(drawStrap('M84,160 L72,24 Q68,16 64,26 L56,190', fabric.color, 4)),
    drawPanel(mirrorPath('M0,186 L100,170 L100,260 L0,260'), darkenFabric(fabric, 0.4)),
    drawPanel(
      mirrorPath(
        'M0,212 Q56,200 84,142 Q102,186 124,214 C122,280 100,330 100,380 C104,440 138,480 140,560 C146,700 186,840 224,944 Q190,972 140,960 Q100,986 56,970 Q26,982 0,976',
      ),
      fabric,
      drawSheen('M-60,250 Q-50,400 -84,620 M60,430 Q90,640 110,940', 44, 0.34),
      drawSheen(
        'M-70,560 Q-90,760 -124,950 M14,600 Q10,800 20,970 M-76,196 Q0,290 76,196 M110,660 Q130,800 180,950',
        14,
        0.24,
      ),
      drawFolds('M-84,160 Q0,316 84,160 M-96,220 Q0,356 96,220 M100,390 Q30,440 -70,460', 10, 0.55),
      drawFolds(
        'M40,560 Q50,780 60,975 M-30,600 Q-44,800 -56,975 M-110,620 Q-124,800 -146,962 M100,700 Q120,840 142,962',
        22,
        0.6,
      ),
    ),
  );
}

export function drawKnitDress(fabric: Fabric): string {
  const dress = groupLayers(
    drawLongSleeves(fabric, fabric),
    drawPanel(
      mirrorPath(
        'M0,150 L84,108 L212,159 C200,240 192,310 198,380 C190,460 160,520 162,590 C170,680 214,740 216,860 L206,1420 Q100,1440 0,1436',
      ),
      fabric,
      drawSheen('M-90,640 Q-110,1000 -90,1380 M-100,220 Q-110,340 -70,520', 70, 0.12),
      drawFolds(
        'M190,380 Q130,440 100,560 M-190,390 Q-140,450 -110,560 M60,620 Q130,900 110,1300 M-40,620 Q-70,760 -60,960',
        22,
      ),
      drawSeams('M-208,1360 Q0,1390 208,1360'),
    ),
    drawRollNeck(fabric.color),
    drawBelt(570, 166, { color: '#35241e' }),
  );
  return transformLayers('scale(.68)', dress);
}

export function drawShiftDress(fabric: Fabric): string {
  return groupLayers(
    drawPanel(mirrorPath('M0,70 Q50,70 76,44 L90,160 L0,160'), darkenFabric(fabric, 0.35)),
    drawPanel(
      mirrorPath('M0,420 L118,414 C180,520 226,740 262,924 Q200,958 130,950 Q70,972 0,962'),
      fabric,
      mirrorLayers(
        drawFolds('M58,430 Q100,680 128,952 M100,470 Q160,700 200,940', 22, 0.6),
        drawSeams('M58,430 L74,540'),
      ),
      drawFolds('M0,520 Q6,740 0,960', 16, 0.5),
    ),
    drawPanel(
      mirrorPath(
        'M0,128 C50,128 72,96 76,42 L152,64 C136,140 134,200 156,246 Q140,340 116,426 L0,432',
      ),
      fabric,
      mirrorLayers(
        drawSeams('M138,170 C70,220 66,320 58,430'),
        drawSheen('M70,150 Q96,250 70,390', 34, 0.14),
      ),
      drawStitches('M-86,46 C-80,170 80,170 86,46', '#777'),
    ),
    transformLayers('translate(0 418) scale(.66)', drawBelt(0, 182, { color: '#a9713f' })),
  );
}
