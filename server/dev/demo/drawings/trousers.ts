import { createDenim, darkenFabric, type Fabric } from './fabrics.js';
import {
  createRectanglePath,
  groupLayers,
  mirrorLayers,
  mirrorPath,
  transformLayers,
} from './paths.js';
import {
  BRASS,
  drawButtons,
  drawFolds,
  drawLine,
  drawPanel,
  drawSeams,
  drawSheen,
  drawStitches,
} from './primitives.js';

const DENIM_THREAD = '#dba75a';
const HIP = 'M0,76 Q80,76 142,66 C166,130 186,210 188,300';
const HIP_FOLDS =
  'M14,318 Q80,300 150,262 M18,346 Q80,344 140,320 M-14,320 Q-80,296 -146,276 M-20,350 Q-70,350 -126,338';

function drawWaistband(fabric: Fabric, stitchColor: string, buttonColor: string): string {
  return groupLayers(
    drawPanel(mirrorPath('M0,22 Q80,22 134,30 L136,70 L0,80'), darkenFabric(fabric, 0.35)),
    drawPanel(
      mirrorPath('M0,48 Q80,48 136,30 L144,70 Q80,88 0,88'),
      fabric,
      mirrorLayers(drawStitches('M0,54 Q80,54 138,37 M0,82 Q80,82 142,64', stitchColor)),
      drawSeams('M-16,48 V88'),
    ),
    mirrorLayers(drawPanel(createRectanglePath(74, 40, 13, 54), fabric)),
    drawButtons('2,68', 9, buttonColor),
  );
}

function drawFivePocketFront(): string {
  return groupLayers(
    mirrorLayers(
      drawSeams('M72,86 Q80,156 168,158'),
      drawStitches('M64,88 Q72,164 170,167 M57,88 Q66,172 172,174', DENIM_THREAD),
      drawButtons('156,150', 4, '#c98a4b'),
    ),
    drawSeams('M-2,88 V330'),
    drawStitches(
      'M36,90 V215 Q34,250 2,256 M44,90 V218 Q42,258 2,265 M4,265 V330 M-100,104 L-150,98 M-100,104 L-104,136',
      DENIM_THREAD,
    ),
    drawFolds(HIP_FOLDS, 9, 0.45),
  );
}

export function drawJeans(fabric: Fabric, hemWidth: number): string {
  const hemX = 52 + hemWidth;
  return groupLayers(
    drawPanel(
      mirrorPath(
        `${HIP} C190,480 ${hemX},700 ${hemX + 2},962 Q${hemX - 50},974 52,966 C44,740 28,520 0,336`,
      ),
      fabric,
      mirrorLayers(
        drawSheen('M96,200 Q110,480 108,860', 80, 0.17),
        drawStitches(`M50,948 Q110,956 ${hemX},944 M8,340 C36,520 52,740 60,950`, DENIM_THREAD),
      ),
      drawFivePocketFront(),
      drawFolds(
        'M44,610 Q100,640 160,616 M54,660 Q90,676 140,664 M-44,630 Q-100,650 -164,612 M56,890 Q110,880 156,906 M-56,870 Q-100,900 -156,894',
        10,
      ),
    ),
    drawWaistband(fabric, DENIM_THREAD, BRASS),
  );
}

export function drawDenimShorts(fabric: Fabric): string {
  const shorts = groupLayers(
    drawPanel(
      mirrorPath(`${HIP} L204,390 L24,424 L0,336`),
      fabric,
      mirrorLayers(drawSheen('M100,170 Q110,280 116,400', 70, 0.25)),
      drawFivePocketFront(),
    ),
    mirrorLayers(
      drawPanel(
        'M16,398 Q110,396 204,362 L212,402 Q120,438 24,438Z',
        createDenim('#c3d3e3'),
        drawStitches('M18,408 Q110,406 206,372', DENIM_THREAD),
      ),
    ),
    drawWaistband(fabric, DENIM_THREAD, BRASS),
  );
  return transformLayers('translate(0 60) scale(1.9)', shorts);
}

export function drawWideTrousers(fabric: Fabric): string {
  return groupLayers(
    drawPanel(
      mirrorPath(`${HIP} C200,500 220,740 232,960 Q130,980 30,966 C26,740 18,520 0,346`),
      fabric,
      mirrorLayers(
        drawSeams('M116,82 L172,200 M62,88 L70,210 M96,86 L104,170'),
        drawFolds('M66,100 Q100,520 130,968 M98,90 Q108,180 124,290', 11, 0.45),
        drawStitches('M30,934 Q130,948 230,928'),
      ),
      drawFolds(
        'M170,480 Q180,720 196,950 M-50,520 Q-66,740 -62,950 M-176,600 Q-180,780 -200,950 M8,340 Q40,330 62,296',
        18,
        0.26,
      ),
      drawSeams('M-2,88 V346'),
      drawStitches('M32,90 V225 Q30,256 0,262'),
    ),
    drawWaistband(fabric, 'currentColor', '#5b4332'),
  );
}

export function drawLeggings(fabric: Fabric): string {
  return groupLayers(
    drawPanel(
      mirrorPath(
        'M0,100 L126,100 C156,170 168,240 164,320 C158,440 140,540 138,630 C146,720 126,860 116,966 L56,968 C52,860 36,740 46,630 C36,520 14,420 0,326',
      ),
      fabric,
      mirrorLayers(
        drawSheen('M90,160 Q100,380 92,620 M92,640 Q94,760 88,920', 40, 0.18),
        drawStitches('M116,120 C150,320 120,480 46,600 M54,950 H118 M142,280 L166,286', '#9a9fae'),
        drawFolds('M50,630 Q90,650 134,634 M56,910 Q86,924 118,912', 7),
      ),
      drawSeams('M0,120 V326'),
    ),
    drawPanel(
      mirrorPath('M0,40 Q70,40 118,28 Q118,74 132,116 Q70,134 0,136'),
      fabric,
      drawLine('M70,84 l10,-10 l10,10', '#d8dbe2', 4),
    ),
  );
}
