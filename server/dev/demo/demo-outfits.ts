import type { Outfit } from '../../src/modules/outfits/outfit.schemas.js';
import type { DemoGarmentKey } from './demo-garments.js';

type Placement = [x: number, y: number, scale: number, rotation?: number];

export interface DemoOutfit extends Pick<Outfit, 'name' | 'occasion' | 'background'> {
  temperatureRangeC: [min: number, max: number];
  /** From back to front. */
  pieces: [DemoGarmentKey, ...Placement][];
}

const TOP: Placement = [0.3, 0.215, 0.92];
const TANK_TOP: Placement = [0.3, 0.215, 0.86];
const TROUSERS: Placement = [0.3, 0.655, 1.6];
const MIDI_SKIRT: Placement = [0.31, 0.59, 1.24];
const MINI_SKIRT: Placement = [0.3, 0.49, 0.76];
const DRESS: Placement = [0.33, 0.49, 2.2];
const JACKET: Placement = [0.715, 0.27, 0.98];
const COAT: Placement = [0.74, 0.32, 1.46];
const ACCESSORY: Placement = [0.75, 0.2, 0.62];
const BAG: Placement = [0.76, 0.6, 0.56];
const BAG_UNDER_COAT: Placement = [0.78, 0.675, 0.48];
const SHOES: Placement = [0.73, 0.85, 0.7];
const SMALL_SHOES: Placement = [0.74, 0.85, 0.56, 10];

function createColorBackground(value: string): Outfit['background'] {
  return { type: 'color', value };
}

function createGradientBackground(topColor: string, bottomColor: string): Outfit['background'] {
  return { type: 'gradient', value: `${topColor},${bottomColor}` };
}

/** In order of creation. */
export const DEMO_OUTFITS = {
  beachDay: {
    name: 'Beach day',
    occasion: 'casual',
    temperatureRangeC: [24, 35],
    background: createGradientBackground('#dcecf2', '#fbefd5'),
    pieces: [
      ['denimShorts', 0.3, 0.53, 0.78],
      ['terracottaTee', 0.31, 0.25, 1.02],
      ['strawHat', 0.78, 0.17, 0.7, 10],
      ['tote', 0.75, 0.55, 0.84],
      ['sandals', 0.33, 0.83, 0.62, -12],
      ['sunglasses', 0.72, 0.85, 0.5, -8],
    ],
  },
  morningRun: {
    name: 'Morning run',
    occasion: 'sport',
    temperatureRangeC: [6, 18],
    background: createColorBackground('#dfe7f2'),
    pieces: [
      ['hoodie', 0.69, 0.33, 1.04],
      ['leggings', ...TROUSERS],
      ['runningTop', ...TANK_TOP],
      ['runningShoes', 0.7, 0.78, 0.84],
    ],
  },
  terraceLunch: {
    name: 'Lunch on the terrace',
    occasion: 'casual',
    temperatureRangeC: [20, 32],
    background: createColorBackground('#e3ead9'),
    pieces: [
      ['floralDress', 0.36, 0.49, 1.94],
      ['strawHat', 0.78, 0.17, 0.68, 10],
      ['tote', 0.8, 0.48, 0.6],
      ['sandals', 0.82, 0.83, 0.56, 10],
    ],
  },
  oldTown: {
    name: 'Old town stroll',
    occasion: 'travel',
    temperatureRangeC: [15, 25],
    background: createColorBackground('#f6e3d7'),
    pieces: [
      ['denimJacket', ...JACKET],
      ['linenTrousers', ...TROUSERS],
      ['ribTank', ...TANK_TOP],
      ['sunglasses', 0.74, 0.6, 0.48, -8],
      ['whiteSneakers', 0.73, 0.82, 0.78],
    ],
  },
  clientMeeting: {
    name: 'Client meeting',
    occasion: 'work',
    temperatureRangeC: [10, 20],
    background: createColorBackground('#f2f0e8'),
    pieces: [
      ['blazer', ...JACKET],
      ['woolTrousers', ...TROUSERS],
      ['stripedShirt', ...TOP],
      ['handbag', ...BAG],
      ['loafers', ...SMALL_SHOES],
    ],
  },
  operaNight: {
    name: 'Night at the opera',
    occasion: 'formal',
    temperatureRangeC: [2, 18],
    background: createGradientBackground('#ece5f0', '#f7e6e2'),
    pieces: [
      ['camelCoat', ...COAT],
      ['blackDress', 0.32, 0.47, 1.9],
      ['clutch', ...BAG_UNDER_COAT],
      ['pumps', 0.76, 0.87, 0.58],
    ],
  },
  sundayMarket: {
    name: 'Sunday market',
    occasion: 'casual',
    temperatureRangeC: [-10, 6],
    background: createColorBackground('#e9e4d8'),
    pieces: [
      ['puffer', ...JACKET],
      ['blackJeans', ...TROUSERS],
      ['cableSweater', ...TOP],
      ['scarf', 0.62, 0.59, 0.66, 6],
      ['beanie', 0.83, 0.58, 0.36, 8],
      ['chelseaBoots', 0.74, 0.85, 0.6],
    ],
  },
  bookshop: {
    name: 'Coffee and books',
    occasion: 'casual',
    temperatureRangeC: [8, 18],
    background: createGradientBackground('#fdf3e3', '#f3dfdc'),
    pieces: [
      ['cardigan', ...JACKET],
      ['checkSkirt', ...MINI_SKIRT],
      ['silkBlouse', ...TOP],
      ['handbag', 0.74, 0.67, 0.64],
      ['balletFlats', 0.32, 0.8, 0.64, -12],
    ],
  },
  winterOffice: {
    name: 'Winter workday',
    occasion: 'work',
    temperatureRangeC: [-4, 10],
    background: createColorBackground('#f4e6dc'),
    pieces: [
      ['camelCoat', ...COAT],
      ['knitDress', ...DRESS],
      ['handbag', ...BAG_UNDER_COAT],
      ['chelseaBoots', 0.72, 0.875, 0.5],
    ],
  },
  birthdayDinner: {
    name: 'Birthday dinner',
    occasion: 'party',
    temperatureRangeC: [16, 28],
    background: createColorBackground('#e3ead9'),
    pieces: [
      ['slipDress', ...DRESS],
      ['necklace', ...ACCESSORY],
      ['clutch', 0.75, 0.52, 0.62],
      ['pumps', ...SHOES],
    ],
  },
  cityBreak: {
    name: 'City break',
    occasion: 'travel',
    temperatureRangeC: [9, 18],
    background: createColorBackground('#dfe7f2'),
    pieces: [
      ['trenchCoat', ...COAT],
      ['blueJeans', ...TROUSERS],
      ['bretonTop', ...TOP],
      ['backpack', 0.78, 0.68, 0.54],
      ['whiteSneakers', 0.71, 0.88, 0.7],
    ],
  },
  mondayOffice: {
    name: 'Monday office',
    occasion: 'work',
    temperatureRangeC: [0, 12],
    background: createGradientBackground('#fdf1d2', '#f1dfd6'),
    pieces: [
      ['camelCoat', ...COAT],
      ['blueJeans', ...TROUSERS],
      ['rollNeck', ...TOP],
      ['handbag', ...BAG_UNDER_COAT],
      ['loafers', 0.63, 0.86, 0.5, 10],
    ],
  },
  galleryOpening: {
    name: 'Gallery opening',
    occasion: 'party',
    temperatureRangeC: [10, 20],
    background: createColorBackground('#ffe9b1'),
    pieces: [
      ['bikerJacket', ...JACKET],
      ['pleatedSkirt', ...MIDI_SKIRT],
      ['whiteTee', ...TOP],
      ['clutch', 0.79, 0.58, 0.5],
      ['loafers', 0.76, 0.83, 0.58, 10],
    ],
  },
} satisfies Record<string, DemoOutfit>;

export type DemoOutfitKey = keyof typeof DEMO_OUTFITS;

// Object.keys widens the keys to string.
export const DEMO_OUTFIT_KEYS = Object.keys(DEMO_OUTFITS) as DemoOutfitKey[];
