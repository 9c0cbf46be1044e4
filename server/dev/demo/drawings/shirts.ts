import { darkenFabric, type Fabric } from './fabrics.js';
import { createRectanglePath, groupLayers, mirrorLayers, mirrorPath } from './paths.js';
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
} from './primitives.js';
import {
  TORSO_FOLDS,
  drawBackNeck,
  drawCrewNeckband,
  drawLongSleeves,
  drawShirtCollar,
} from './top-parts.js';

export function drawTShirt(fabric: Fabric): string {
  return groupLayers(
    drawBackNeck(fabric),
    mirrorLayers(
      drawPanel(
        'M216,160 C276,184 330,280 376,358 Q322,408 254,428 L180,330Z',
        fabric,
        drawStitches('M366,340 Q312,390 244,410'),
        drawFolds('M222,376 Q256,320 254,230 M300,400 Q300,350 284,300', 12),
      ),
    ),
    drawPanel(
      mirrorPath(
        'M0,195 C48,195 78,160 84,108 L220,161 C210,240 204,310 222,380 C214,520 220,660 228,790 Q110,806 0,802',
      ),
      fabric,
      drawFolds(TORSO_FOLDS, 20, 0.26),
      drawStitches(
        'M-228,768 Q0,794 228,768 M-228,775 Q0,801 228,775 M-108,118 C-100,250 100,250 108,118',
      ),
    ),
    drawCrewNeckband(fabric.color),
  );
}

export function drawBoatNeckTop(fabric: Fabric): string {
  const plainFabric = { color: fabric.color };
  return groupLayers(
    drawLongSleeves(fabric, plainFabric, drawStitches('M296,816 L364,806')),
    drawBackNeck(plainFabric),
    drawPanel(
      mirrorPath(
        'M0,176 C56,176 84,150 88,108 L212,159 C202,240 196,310 208,380 C196,520 204,660 214,790 Q110,806 0,802',
      ),
      fabric,
      drawShape('M-220,90 H220 V222 H-220Z', fabric.color),
      drawFolds(TORSO_FOLDS, 20),
      drawStitches('M-102,114 C-96,216 96,216 102,114 M-214,774 Q0,800 214,774'),
    ),
    mirrorLayers(drawButtons('122,138 152,150 182,162', 6.5, BRASS)),
  );
}

export function drawShirt(fabric: Fabric): string {
  return groupLayers(
    drawLongSleeves(
      fabric,
      fabric,
      drawStitches('M288,780 L362,770'),
      drawButtons('346,798', 6, '#f6f1e6'),
    ),
    drawBackNeck(fabric),
    drawPanel(
      mirrorPath(
        'M0,180 L78,108 L212,159 C202,240 196,310 208,380 C196,520 206,660 214,770 C170,776 150,850 0,852',
      ),
      fabric,
      drawFolds(`${TORSO_FOLDS} M90,840 Q110,760 100,660`, 18),
      mirrorLayers(drawSeams('M96,158 L206,198'), drawStitches('M214,760 C166,766 146,840 0,842')),
    ),
    drawPanel(
      createRectanglePath(-17, 180, 34, 672),
      fabric,
      drawStitches('M-11,180 V850 M11,180 V850'),
    ),
    drawPanel('M62,316 H164 V416 L113,436 L62,416Z', fabric, drawStitches('M62,338 H164')),
    drawShirtCollar(fabric),
    drawButtons('0,200 0,300 0,405 0,510 0,615 0,720', 7, '#f6f1e6'),
  );
}

export function drawBowBlouse(fabric: Fabric): string {
  return groupLayers(
    drawLongSleeves(fabric, fabric, drawButtons('346,782 348,806', 5, BRASS)),
    drawBackNeck(fabric),
    drawPanel(
      mirrorPath(
        'M0,190 L76,108 L212,159 C198,240 190,310 202,380 C190,520 210,660 226,770 Q130,826 0,816',
      ),
      fabric,
      drawSheen('M-120,220 Q-130,480 -140,780 M130,220 Q110,480 130,780', 60, 0.4),
      mirrorLayers(
        drawFolds(
          'M120,150 Q116,250 96,380 M160,164 Q156,240 140,320 M150,800 Q150,640 120,500 M70,815 Q76,720 64,620',
          13,
        ),
      ),
      drawSeams('M0,200 V816'),
      drawButtons('10,470 10,560 10,650 10,740', 6, BRASS),
    ),
    drawPanel(
      'M-6,205 C-50,290 -76,400 -84,500 L-24,462 C-22,380 -6,290 8,210Z',
      fabric,
      drawFolds('M-4,220 Q-40,330 -50,460', 8),
    ),
    drawPanel(
      'M4,205 C50,280 70,360 84,450 L24,420 C24,340 6,290 -6,210Z',
      fabric,
      drawFolds('M4,220 Q40,320 50,420', 8),
    ),
    mirrorLayers(
      drawPanel('M66,92 L88,114 Q70,180 4,212 L0,180 Q56,146 66,92Z', fabric),
      drawPanel(
        'M6,196 C60,170 130,190 136,240 C136,310 60,280 6,214Z',
        fabric,
        drawFolds('M10,204 Q70,210 112,250', 12, 0.5),
      ),
    ),
    drawPanel(createRectanglePath(-17, 184, 34, 42, 12), fabric),
  );
}

export function drawTankTop(fabric: Fabric, ...details: string[]): string {
  return groupLayers(
    drawPanel(
      mirrorPath('M0,190 Q80,186 104,100 L140,110 L150,400 L0,400'),
      darkenFabric(fabric, 0.3),
    ),
    drawPanel(
      mirrorPath(
        'M0,290 C76,290 102,210 102,98 L152,108 C150,240 164,340 212,376 C186,520 186,640 216,820 Q110,840 0,836',
      ),
      fabric,
      ...details,
      drawFolds(
        'M190,560 Q120,610 30,610 M-190,640 Q-120,690 -20,684 M196,720 Q140,760 70,764 M-196,400 Q-150,440 -130,520',
      ),
      mirrorLayers(drawSeams('M0,305 C86,305 116,220 116,100 M138,106 C136,250 152,350 208,392')),
      drawStitches('M-214,800 Q0,832 214,800'),
    ),
  );
}

export function drawSportsTop(fabric: Fabric): string {
  const sidePanel = 'M150,310 C116,480 124,660 160,840 H230 V310Z';
  return drawTankTop(
    fabric,
    mirrorLayers(drawShape(sidePanel, 'currentColor', 0.35), drawStitches(sidePanel, '#fff')),
    drawLine('M60,372 l14,-14 l14,14 M60,386 l14,-14 l14,14', '#fff', 4.5, 0.9),
  );
}
