import { converter } from 'culori';
import { COLOR_NAMES, COLOR_SWATCHES, type ColorName } from '../../wardrobe/vocabulary.js';

// A name covers a region and not a point: dark green is nearer to the black swatch than to the
// green one. These shades, with the swatch, outline each region as fabric appears in photos.
const SHADES: Record<ColorName, string> = {
  black: '#000000 #111111 #2b2b2d #2c2724 #202229 #242826 #2a2428',
  grey: '#4a4a4c #666666 #a5a5a5 #bcbcbe #70757d #7d7872 #989da5 #55524e #484c53 #a39f99',
  white: '#f0f0f0 #dedede #d2d3d5 #dfe3e9 #dad7d2 #e6e1e4',
  cream: '#fffdd0 #fdf5e6 #e6dcc3 #ddd5c0',
  beige: '#d9c4a5 #b8a48c #a8967c #c19a6b #c2b59f #9a8a74 #d2b4a0',
  brown: '#45301f #5c4033 #8b4513 #966a40 #6b5a4b #43342e #85664f #8f4a2b',
  burgundy: '#800020 #4a1520 #5a2a32 #7c2d3a #3d1c24 #822a4a #70231f',
  red: '#ff0000 #a81c22 #d8434a #c01c3c #b04a42 #e8483a',
  pink: '#ffc0cb #ff69b4 #e0337e #c98b95 #e8c8c8 #f08080 #b8687e #c02a72 #ff00ff #e8a598',
  orange: '#ff8c00 #ffa500 #f26522 #c25a22 #f5a572 #c97a35',
  yellow: '#ffff00 #ffd700 #c9a227 #f5e68c #d4c45a #d9a520',
  olive: '#808000 #556b2f #4b4d32 #8a8a5c #5f5f48 #3a3d28 #7a6f45',
  green:
    '#00ff00 #008000 #14381f #1f4a3c #2e9e5b #9acd32 #98d8b0 #8fa88a #12776c #40b5a0 #4f6b58 #c2e0c8 #1c3532',
  blue: '#0000ff #1f4fbf #2b7bd0 #87ceeb #b5cbe6 #4a6a8f #7f97b3 #1f8fb0 #40d0e0 #1d5f80 #9fb2c8 #5c7088',
  navy: '#000080 #141c38 #1d2740 #2e3a52 #34456b #1b2a6b #1c3448 #2a2c48',
  purple: '#800080 #4b2a6b #b79fd4 #8a2be2 #9a6a9a #472a4a #d3c4e3 #7a70b5',
};

// Lighting changes a garment's lightness far more than its hue.
const LIGHTNESS_WEIGHT = 0.5;

type Coordinates = readonly [number, number, number];

const convertToOklab = converter('oklab');

const REFERENCES = COLOR_NAMES.flatMap((name) =>
  [COLOR_SWATCHES[name], ...SHADES[name].split(' ')].map((hex) => ({
    name,
    coordinates: getCoordinates(hex),
  })),
);

/** Returns the palette name of the reference shade that is nearest to `hex` in Oklab. */
export function getColorName(hex: string): ColorName {
  const [lightness, a, b] = getCoordinates(hex);
  let nearest = { name: REFERENCES[0].name, distance: Infinity };
  for (const { name, coordinates } of REFERENCES) {
    const distance =
      (coordinates[0] - lightness) ** 2 + (coordinates[1] - a) ** 2 + (coordinates[2] - b) ** 2;
    if (distance < nearest.distance) nearest = { name, distance };
  }
  return nearest.name;
}

function getCoordinates(hex: string): Coordinates {
  const color = convertToOklab(hex);
  if (!color) throw new RangeError(`hex (${hex}) is not a color`);
  return [color.l * LIGHTNESS_WEIGHT, color.a, color.b];
}
