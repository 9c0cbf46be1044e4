import { createRib, darkenFabric, type Fabric } from './fabrics.js';
import { createEllipsePath, groupLayers, repeatMarkup, transformLayers } from './paths.js';
import {
  SILVER,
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

function drawPair(shoe: string): string {
  return (
    transformLayers('translate(70 -90) scale(.93)', shoe) +
    transformLayers('translate(-40 50)', shoe)
  );
}

function drawLaces(color: string): string {
  return repeatMarkup(6, (index) => {
    const x = -34 + index * 36;
    const y = 478 + index * 19;
    return (
      drawButtons(`${x},${y + 22}`, 6, SILVER) +
      drawStrap(`M${x},${y + 22} Q${x + 10},${y - 6} ${x + 32},${y - 16}`, color, 8)
    );
  });
}

function drawSneakerUpper(fabric: Fabric, accentColor: string, ...details: string[]): string {
  return groupLayers(
    drawPanel('M-340,440 Q-220,420 -80,440 L-100,540 H-320Z', darkenFabric(fabric, 0.4)),
    drawPanel('M-110,470 Q-96,404 -50,396 Q-24,400 -6,440 L190,560 L0,580Z', fabric),
    drawPanel(
      'M-368,670 C-386,590 -366,500 -346,428 Q-316,420 -290,450 C-240,506 -150,506 -104,452 Q-80,436 -52,446 C40,500 130,550 210,570 C300,586 378,600 382,676Z',
      fabric,
      ...details,
      drawPanel('M-390,410 L-300,420 L-262,490 Q-310,530 -390,526Z', { color: accentColor }),
      drawSeams(
        'M-96,470 Q-90,510 -50,528 L150,622 Q180,600 196,566 M150,622 Q150,650 130,680 M-376,560 Q-250,560 -216,680',
      ),
      drawStitches(
        'M-86,468 Q-80,504 -46,519 L146,610 M-376,571 Q-258,571 -228,680 M270,580 Q236,620 240,680',
      ),
      drawSheen('M200,590 Q300,596 360,636', 18, 0.35),
    ),
    drawLaces('#faf8f2'),
  );
}

export function drawCourtSneakers(fabric: Fabric): string {
  const perforations = repeatMarkup(15, (index) =>
    drawShape(
      createEllipsePath(
        -130 + (index % 3) * 52 - Math.floor(index / 3) * 10,
        556 + (index % 3) * 10 + Math.floor(index / 3) * 19,
        3.4,
        3.4,
      ),
      'currentColor',
    ),
  );
  return drawPair(
    drawSneakerUpper(fabric, '#3f7d4e', perforations) +
      drawPanel(
        'M-376,660 Q0,684 386,658 Q400,700 376,722 Q0,744 -368,730 Q-386,700 -376,660Z',
        { color: '#f4eddc' },
        drawStitches('M-378,678 Q0,702 390,675'),
        drawLine('M-376,728 Q0,742 386,719', '#c69a63', 18),
      ),
  );
}

export function drawRunningShoes(fabric: Fabric): string {
  const overlay = drawShape(
    'M-300,540 Q-140,560 40,680 H-30 Q-160,590 -300,540Z M-220,520 Q-60,550 120,680 H76 Q-70,570 -220,520Z',
    '#fff',
    0.92,
  );
  return drawPair(
    drawSneakerUpper(fabric, '#e8785a', overlay) +
      drawPanel(
        'M-378,626 C-200,620 0,690 200,672 Q320,664 386,640 Q404,670 370,698 Q280,752 120,754 H-340 Q-424,740 -378,626Z',
        { color: '#f8f6f0' },
        drawFolds('M-380,680 Q-200,670 -20,716 M40,716 Q200,726 350,680', 10),
        drawLine('M-400,752 H120 Q280,750 384,690', '#e8785a', 22),
      ),
  );
}

export function drawChelseaBoots(fabric: Fabric): string {
  const soleFabric = { color: '#2c221e' };
  const boot = groupLayers(
    drawStrap('M-270,290 L-284,214 Q-270,196 -256,214 L-246,290', '#c9a15a', 14),
    drawPanel(createEllipsePath(-160, 272, 126, 22), darkenFabric(fabric, 0.6)),
    drawPanel(
      'M-286,272 Q-160,312 -34,272 C-36,380 -26,480 30,540 C110,610 220,626 290,648 Q346,670 342,734 L160,764 L-300,730 C-330,620 -276,520 -278,440Z',
      fabric,
      drawPanel('M-222,280 H-98 L-108,480 Q-160,556 -208,480Z', createRib('#2e2320', 8)),
      drawStitches('M-233,290 L-218,486 Q-160,576 -98,486 L-87,290', '#d2a679'),
      drawSeams('M-158,520 Q-150,620 -130,730'),
      drawSheen(
        'M90,610 Q210,650 310,672 M-62,320 Q-60,450 -10,540 M-270,560 Q-290,630 -276,700',
        18,
        0.3,
      ),
      drawFolds('M20,540 Q-10,570 -50,578 M80,584 Q60,620 24,640', 10),
    ),
    drawPanel(
      'M-304,730 H-130 L-134,806 H-294Z',
      soleFabric,
      drawLine('M-304,764 H-130 M-304,782 H-130', '#8a6848', 2),
    ),
    drawPanel(
      'M-308,712 Q-100,716 20,736 Q200,744 352,722 Q362,750 344,766 Q180,802 30,786 Q-60,756 -130,752 H-308Z',
      soleFabric,
      drawStitches('M-304,724 Q-100,728 20,748 Q200,756 352,734', '#d2a679'),
    ),
  );
  return drawPair(boot);
}

export function drawPumps(fabric: Fabric): string {
  const pump = groupLayers(
    drawPanel(
      'M-316,440 L-212,486 C-256,540 -264,660 -264,790 H-286 C-286,640 -300,540 -316,440Z',
      fabric,
      drawSheen('M-286,500 Q-276,620 -275,760', 8, 0.35),
    ),
    drawPanel('M-280,296 C-170,330 -40,540 170,668 L60,720 L-270,420Z', { color: '#e2bd98' }),
    drawPanel(
      'M-282,292 C-226,400 -110,500 -20,630 Q50,700 168,664 C240,704 320,734 372,772 Q240,800 70,790 C-30,780 -70,640 -150,554 C-210,500 -290,500 -316,456 C-336,400 -316,336 -282,292Z',
      fabric,
      drawSheen(
        'M-290,330 Q-310,400 -280,450 M130,700 Q230,724 320,762 M-220,440 Q-120,520 -50,650',
        14,
        0.45,
      ),
      drawLine('M372,774 Q240,800 70,790 C-30,780 -70,640 -150,554', '#b98d5e', 11),
    ),
  );
  return drawPair(pump);
}
