import type { Category, GarmentType } from '../entities';
import {
  CANVAS_ASPECT_RATIO,
  constrainTransform,
  fitInside,
  getScaleForSize,
  type CanvasItem,
  type PieceTransform,
  type Point,
  type Size,
} from './geometry';

const CANVAS_WIDTH_CM = 142;

type BoundsCm = readonly [width: number, height: number];

/** The area that a garment covers when laid flat. Small ones are enlarged to stay recognizable. */
const BOUNDS_BY_CATEGORY: Record<Category, BoundsCm> = {
  top: [74, 68],
  bottom: [58, 104],
  dress: [76, 122],
  outerwear: [78, 78],
  shoes: [44, 38],
  bag: [42, 44],
  accessory: [32, 32],
  other: [48, 52],
};

const BOUNDS_BY_GARMENT_TYPE: Partial<Record<GarmentType, BoundsCm>> = {
  tShirt: [68, 62],
  tankTop: [48, 62],
  sportsTop: [62, 58],
  hoodie: [76, 76],
  shorts: [54, 50],
  skirt: [62, 72],
  jumpsuit: [76, 140],
  eveningDress: [80, 140],
  coat: [78, 106],
  raincoat: [78, 92],
  vest: [54, 66],
  boots: [44, 46],
  tote: [44, 54],
  clutch: [34, 28],
  hat: [36, 32],
  scarf: [40, 52],
  tie: [24, 56],
  jewelry: [24, 26],
  sunglasses: [26, 20],
  watch: [22, 24],
  socks: [28, 30],
};

// An uncut photo includes its surroundings, so its size says little about the garment's.
const LARGE_PHOTO_BOUNDS: BoundsCm = [62, 72];
const SMALL_PHOTO_BOUNDS: BoundsCm = [48, 52];
const SMALL_CATEGORIES: readonly Category[] = ['shoes', 'bag', 'accessory', 'other'];

/** Where one edge, or the center, of a piece goes, as fractions of the canvas. */
interface Anchor extends Point {
  edge: 'top' | 'center' | 'bottom';
}

const ANCHOR_BY_CATEGORY: Record<Category, Anchor> = {
  top: { x: 0.32, y: 0.44, edge: 'bottom' },
  bottom: { x: 0.32, y: 0.43, edge: 'top' },
  dress: { x: 0.33, y: 0.44, edge: 'center' },
  outerwear: { x: 0.7, y: 0.09, edge: 'top' },
  shoes: { x: 0.75, y: 0.95, edge: 'bottom' },
  bag: { x: 0.77, y: 0.6, edge: 'center' },
  accessory: { x: 0.8, y: 0.05, edge: 'top' },
  other: { x: 0.72, y: 0.42, edge: 'center' },
};

const CENTER_OFFSET_BY_EDGE = { top: 0.5, center: 0, bottom: -0.5 };
const CASCADE_STEP = 0.07;

function getBoundsCm({ category, garmentType, isBackgroundRemoved }: CanvasItem): BoundsCm {
  if (!isBackgroundRemoved) {
    return SMALL_CATEGORIES.includes(category) ? SMALL_PHOTO_BOUNDS : LARGE_PHOTO_BOUNDS;
  }
  return (garmentType && BOUNDS_BY_GARMENT_TYPE[garmentType]) ?? BOUNDS_BY_CATEGORY[category];
}

/** Returns the size of `item`, in canvas widths, that is in proportion to the other garments. */
export function getNaturalSize(item: CanvasItem): Size {
  const [width, height] = getBoundsCm(item);
  return fitInside(item.aspectRatio, {
    width: width / CANVAS_WIDTH_CM,
    height: height / CANVAS_WIDTH_CM,
  });
}

export function getNaturalScale(item: CanvasItem): number {
  return getScaleForSize(getNaturalSize(item));
}

/** Places `item` by its category, shifted until it hides none of `occupiedCenters` exactly. */
export function getNaturalTransform(
  item: CanvasItem,
  occupiedCenters: readonly Point[],
): PieceTransform {
  const anchor = ANCHOR_BY_CATEGORY[item.category];
  const heightFraction = getNaturalSize(item).height * CANVAS_ASPECT_RATIO;
  const center = { x: anchor.x, y: anchor.y + CENTER_OFFSET_BY_EDGE[anchor.edge] * heightFraction };
  const step = {
    x: Math.sign(0.5 - center.x) * CASCADE_STEP,
    y: (Math.sign(0.5 - center.y) * CASCADE_STEP) / 2,
  };

  const isOccupied = (): boolean =>
    occupiedCenters.some(({ x, y }) => Math.hypot(x - center.x, y - center.y) < CASCADE_STEP);
  while (isOccupied()) {
    center.x += step.x;
    center.y += step.y;
  }
  return constrainTransform({ ...center, scale: getNaturalScale(item), rotation: 0 });
}
