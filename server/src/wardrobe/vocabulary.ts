// The closed sets and limits of the wardrobe. The app receives them through openapi.json.

export const CATEGORIES = [
  'top',
  'bottom',
  'dress',
  'outerwear',
  'shoes',
  'bag',
  'accessory',
  'other',
] as const;
export type Category = (typeof CATEGORIES)[number];

export const GARMENT_TYPES_BY_CATEGORY = {
  top: [
    'tShirt',
    'longSleeve',
    'shirt',
    'blouse',
    'polo',
    'tankTop',
    'sweater',
    'hoodie',
    'sportsTop',
  ],
  bottom: ['jeans', 'trousers', 'shorts', 'skirt', 'leggings', 'joggers'],
  dress: ['dress', 'summerDress', 'knitDress', 'eveningDress', 'jumpsuit'],
  // A hoodie is a top when it is worn alone, and outerwear when it is worn over one.
  outerwear: ['jacket', 'blazer', 'cardigan', 'hoodie', 'coat', 'puffer', 'raincoat', 'vest'],
  shoes: ['sneakers', 'boots', 'heels', 'flats', 'loafers', 'dressShoes', 'sandals'],
  bag: ['handbag', 'tote', 'backpack', 'clutch'],
  accessory: ['hat', 'beanie', 'scarf', 'gloves', 'belt', 'tie', 'jewelry', 'sunglasses', 'watch'],
  other: ['swimwear', 'sleepwear', 'underwear', 'socks'],
} as const satisfies Record<Category, readonly string[]>;
export type GarmentType = (typeof GARMENT_TYPES_BY_CATEGORY)[Category][number];
export const GARMENT_TYPES: readonly GarmentType[] = [
  ...new Set(Object.values(GARMENT_TYPES_BY_CATEGORY).flat()),
];

export const SEASONS = ['spring', 'summer', 'autumn', 'winter'] as const;
export type Season = (typeof SEASONS)[number];

export const OCCASIONS = ['casual', 'work', 'formal', 'sport', 'party', 'travel', 'other'] as const;
export type Occasion = (typeof OCCASIONS)[number];

export const COLLECTION_TYPES = ['trip', 'season', 'capsule', 'other'] as const;

export const COLOR_NAMES = [
  'black',
  'grey',
  'white',
  'cream',
  'beige',
  'brown',
  'burgundy',
  'red',
  'pink',
  'orange',
  'yellow',
  'olive',
  'green',
  'blue',
  'navy',
  'purple',
] as const;
export type ColorName = (typeof COLOR_NAMES)[number];

/** The hex value that the item form stores for each named color. */
export const COLOR_SWATCHES: Record<ColorName, string> = {
  black: '#1e1e1e',
  grey: '#8c8c8c',
  white: '#ffffff',
  cream: '#f3ead3',
  beige: '#c9b08a',
  brown: '#7a5236',
  burgundy: '#6e1f33',
  red: '#c8322f',
  pink: '#e6a1b8',
  orange: '#e07b34',
  yellow: '#ecc94b',
  olive: '#6f7240',
  green: '#3f7d4e',
  blue: '#5b8fc7',
  navy: '#24355a',
  purple: '#75529b',
};

export const MODEL_FIGURES = [
  'feminineSmall',
  'feminineMedium',
  'feminineLarge',
  'masculineSmall',
  'masculineMedium',
  'masculineLarge',
] as const;
export type ModelFigure = (typeof MODEL_FIGURES)[number];

export const MODEL_TONES = ['ivory', 'sand', 'caramel', 'chestnut', 'ebony'] as const;
export type ModelTone = (typeof MODEL_TONES)[number];

export const MODEL_TONE_COLORS: Record<ModelTone, string> = {
  ivory: '#efe2d3',
  sand: '#e0bc9a',
  caramel: '#bd8a60',
  chestnut: '#8a5a3c',
  ebony: '#5c4032',
};

export const FIELD_LIMITS = {
  nameLength: 60,
  noteLength: 500,
  labelLength: 30,
  labelCount: 20,
  colorCount: 3,
  materialCount: 10,
  priceIntegerDigits: 9,
  pieceCount: 20,
  pieceScale: { min: 0.2, max: 3 },
  temperatureC: { min: -30, max: 50 },
  inspirationImageCount: 6,
  shoppingLinkCount: 10,
  linkTitleLength: 100,
  urlLength: 2048,
  strokeCount: 200,
  strokePointCount: 500,
  seedItemCount: 8,
  plannedDayCount: 31,
  mutationBatchSize: 100,
} as const;
