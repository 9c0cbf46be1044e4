import type { Category, ColorName, Occasion, Season } from '../domain/entities';

export const CATEGORY_LABELS: Record<Category, { singular: string; plural: string }> = {
  top: { singular: 'Top', plural: 'Tops' },
  bottom: { singular: 'Bottom', plural: 'Bottoms' },
  dress: { singular: 'Dress', plural: 'Dresses' },
  outerwear: { singular: 'Outerwear', plural: 'Outerwear' },
  shoes: { singular: 'Shoes', plural: 'Shoes' },
  bag: { singular: 'Bag', plural: 'Bags' },
  accessory: { singular: 'Accessory', plural: 'Accessories' },
  other: { singular: 'Other', plural: 'Other' },
};

export const SEASON_LABELS: Record<Season, string> = {
  spring: 'Spring',
  summer: 'Summer',
  autumn: 'Autumn',
  winter: 'Winter',
};

export const OCCASION_LABELS: Record<Occasion, string> = {
  casual: 'Casual',
  work: 'Work',
  formal: 'Formal',
  sport: 'Sport',
  party: 'Party',
  travel: 'Travel',
  other: 'Other',
};

export const COLOR_LABELS: Record<ColorName, string> = {
  black: 'Black',
  grey: 'Grey',
  white: 'White',
  cream: 'Cream',
  beige: 'Beige',
  brown: 'Brown',
  burgundy: 'Burgundy',
  red: 'Red',
  pink: 'Pink',
  orange: 'Orange',
  yellow: 'Yellow',
  olive: 'Olive',
  green: 'Green',
  blue: 'Blue',
  navy: 'Navy',
  purple: 'Purple',
};
