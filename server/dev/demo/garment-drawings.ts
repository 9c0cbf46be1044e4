import type { DemoGarmentKey } from './demo-garments.js';
import {
  drawBeanie,
  drawPendantNecklace,
  drawScarf,
  drawStrawHat,
  drawSunglasses,
} from './drawings/accessories.js';
import { drawBackpack, drawHandbag, drawQuiltedClutch, drawTote } from './drawings/bags.js';
import {
  drawKnitDress,
  drawShiftDress,
  drawSlipDress,
  drawSummerDress,
} from './drawings/dresses.js';
import {
  createBretonStripes,
  createCableKnit,
  createCheck,
  createDenim,
  createFloral,
  createHerringbone,
  createJersey,
  createPinstripes,
  createRib,
  createWeave,
} from './drawings/fabrics.js';
import { drawBikerJacket, drawDenimJacket, drawPuffer } from './drawings/jackets.js';
import {
  drawCardigan,
  drawCrewNeckSweater,
  drawHoodie,
  drawRollNeckSweater,
} from './drawings/knitwear.js';
import {
  drawBoatNeckTop,
  drawBowBlouse,
  drawShirt,
  drawSportsTop,
  drawTShirt,
  drawTankTop,
} from './drawings/shirts.js';
import {
  drawChelseaBoots,
  drawCourtSneakers,
  drawPumps,
  drawRunningShoes,
} from './drawings/side-view-shoes.js';
import { drawPleatedSkirt, drawWrapMiniSkirt } from './drawings/skirts.js';
import { drawBlazer, drawTrenchCoat, drawWoolCoat } from './drawings/tailoring.js';
import { drawBalletFlats, drawLoafers, drawSandals } from './drawings/top-view-shoes.js';
import { drawDenimShorts, drawJeans, drawLeggings, drawWideTrousers } from './drawings/trousers.js';

/** The SVG markup of each demo garment. */
export const GARMENT_DRAWINGS: Record<DemoGarmentKey, string> = {
  whiteTee: drawTShirt({ color: '#fbfaf6' }),
  terracottaTee: drawTShirt(createJersey('#cc7049')),
  bretonTop: drawBoatNeckTop(createBretonStripes('#f7f2e4', '#24355a')),
  stripedShirt: drawShirt(createPinstripes('#b4cdea', '#f6f9fd')),
  flannelShirt: drawShirt(createCheck('#3f6b52', '#1c2947', '#e3c565')),
  silkBlouse: drawBowBlouse({ color: '#f6e9d6' }),
  cableSweater: drawCrewNeckSweater(createCableKnit('#f1e6cf')),
  rollNeck: drawRollNeckSweater(createJersey('#9a6540')),
  hoodie: drawHoodie(createJersey('#bdbdbf')),
  ribTank: drawTankTop(createRib('#2d2b2f')),
  runningTop: drawSportsTop(createWeave('#ec9c9a')),
  blueJeans: drawJeans(createDenim('#41699a'), 128),
  blackJeans: drawJeans(createDenim('#202024'), 96),
  woolTrousers: drawWideTrousers(createHerringbone('#6c6d73')),
  linenTrousers: drawWideTrousers(createWeave('#dfcdae')),
  denimShorts: drawDenimShorts(createDenim('#7a9ec6')),
  pleatedSkirt: drawPleatedSkirt({ color: '#cf9636' }),
  checkSkirt: drawWrapMiniSkirt(createCheck('#cdb38d', '#5d4030', '#9a2f2f')),
  leggings: drawLeggings({ color: '#2f3853' }),
  floralDress: drawSummerDress(createFloral('#c4453a', '#fbf1df', '#f0b9a0')),
  slipDress: drawSlipDress({ color: '#19694c' }),
  knitDress: drawKnitDress(createRib('#7c2a3d', 14)),
  blackDress: drawShiftDress({ color: '#2c2a2f' }),
  bikerJacket: drawBikerJacket({ color: '#2b292d' }),
  denimJacket: drawDenimJacket(createDenim('#6288b5')),
  blazer: drawBlazer(createHerringbone('#293a60')),
  cardigan: drawCardigan(createJersey('#e5b0b2')),
  camelCoat: drawWoolCoat(createHerringbone('#c4955e')),
  trenchCoat: drawTrenchCoat({ color: '#d8c5a1' }),
  puffer: drawPuffer({ color: '#646b42' }),
  whiteSneakers: drawCourtSneakers({ color: '#fbfaf6' }),
  runningShoes: drawRunningShoes(createWeave('#7f9db8', 10)),
  chelseaBoots: drawChelseaBoots({ color: '#7b4a2c' }),
  pumps: drawPumps({ color: '#262328' }),
  loafers: drawLoafers({ color: '#6b2630' }),
  balletFlats: drawBalletFlats({ color: '#ecd3b8' }),
  sandals: drawSandals({ color: '#965c34' }),
  handbag: drawHandbag({ color: '#ad6535' }),
  tote: drawTote(createWeave('#eee2c8')),
  backpack: drawBackpack(createWeave('#44604f')),
  clutch: drawQuiltedClutch({ color: '#302c32' }),
  strawHat: drawStrawHat(createWeave('#e6ca92', 12)),
  beanie: drawBeanie({ color: '#cf7434' }),
  scarf: drawScarf(createCheck('#ac3a36', '#1f2c48', '#edcf7c')),
  sunglasses: drawSunglasses({ color: '#4d2b18' }),
  necklace: drawPendantNecklace({ color: '#e0b654' }),
};
