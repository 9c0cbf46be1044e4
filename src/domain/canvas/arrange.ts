import type { CanvasPiece, Category } from '../entities';
import { CANVAS_HEIGHT, constrainTransform, getScaleForSize, type CanvasItem } from './geometry';
import { createBlock, padBlock, stackColumn, stackRow, wrapRows, type Block } from './layoutBlocks';
import { getNaturalSize } from './naturalPlacement';

const MARGIN = 0.06;
const GAP = 0.035;
/** Cutouts have transparent corners, so their rectangles overlap before the garments do. */
const WAIST_OVERLAP = 0.02;
const COLUMN_OVERLAP = 0.065;
const MAX_ZOOM = 1.5;
/** How much taller than the figure the column beside it may be. */
const SIDE_HEIGHT_RATIO = 1.25;
/** The most pieces beside the figure. The rest go in rows under it. */
const SIDE_PIECE_COUNT = 5;
/** Above this count a figure no longer reads as one outfit, and every piece goes in rows. */
const FIGURE_LAYOUT_PIECE_COUNT = 9;
const ROW_WIDTHS = Array.from({ length: 24 }, (_, index) => 0.3 + index * 0.1);

const CATEGORIES_TOP_TO_BOTTOM: readonly Category[] = [
  'outerwear',
  'dress',
  'top',
  'bottom',
  'other',
  'accessory',
  'bag',
  'shoes',
];
const CATEGORIES_BACK_TO_FRONT: readonly Category[] = [
  'outerwear',
  'bottom',
  'dress',
  'top',
  'other',
  'bag',
  'shoes',
  'accessory',
];

function sortByCategory(items: readonly CanvasItem[], order: readonly Category[]): CanvasItem[] {
  return [...items].sort(
    (first, second) => order.indexOf(first.category) - order.indexOf(second.category),
  );
}

function createItemBlock(item: CanvasItem): Block {
  return createBlock(item.id, getNaturalSize(item));
}

/** Returns the factor by which `block` is scaled to fill the canvas inside its margin. */
function computeZoom({ width, height }: Block): number {
  return Math.min((1 - 2 * MARGIN) / width, (CANVAS_HEIGHT - 2 * MARGIN) / height, MAX_ZOOM);
}

function findLargest(layouts: Block[]): Block {
  return layouts.reduce((best, layout) =>
    computeZoom(layout) > computeZoom(best) ? layout : best,
  );
}

/** Returns the items that are laid out as worn: a dress, or an upper garment above a bottom. */
function selectFigureItems(items: readonly CanvasItem[]): CanvasItem[] {
  const findItem = (category: Category): CanvasItem | undefined =>
    items.find((item) => item.category === category);
  const dress = findItem('dress');
  if (dress) return [dress];
  return [findItem('top') ?? findItem('outerwear'), findItem('bottom')].filter(
    (item) => item !== undefined,
  );
}

/** Spreads `rows` over `height`. A single row goes where it would be worn. */
function spreadRows(rows: Block[], height: number, endsWithShoes: boolean): Block {
  const freeHeight = Math.max(0, height - stackColumn(rows, GAP).height);
  if (rows.length === 1) {
    const topShare = endsWithShoes ? 1 : 0.15;
    return padBlock(rows[0], freeHeight * topShare, freeHeight * (1 - topShare));
  }
  // Half a share above the first row staggers it against the figure's shoulders.
  const share = freeHeight / (rows.length - 0.5);
  return padBlock(stackColumn(rows, GAP + share), share / 2, 0);
}

function layOutBesideFigure(
  figureItems: CanvasItem[],
  sideItems: CanvasItem[],
  rowWidth: number,
): Block {
  const canOverlap = [...figureItems, ...sideItems].every((item) => item.isBackgroundRemoved);
  const figure = stackColumn(figureItems.map(createItemBlock), canOverlap ? -WAIST_OVERLAP : GAP);
  if (sideItems.length === 0) return figure;

  const rows = wrapRows(sideItems.map(createItemBlock), rowWidth, GAP);
  const side = stackColumn(rows, GAP);
  const columnGap = canOverlap ? -getColumnOverlap(figureItems, sideItems) : GAP;
  const endsWithShoes = sideItems[sideItems.length - 1].category === 'shoes';
  // A wide layout leaves vertical room, which lets the shoes drop below the hem.
  const availableHeight = (figure.width + columnGap + side.width) * CANVAS_HEIGHT;
  const spreadHeight = endsWithShoes
    ? Math.min(availableHeight, figure.height * SIDE_HEIGHT_RATIO)
    : 0;
  const height = Math.max(figure.height, side.height, spreadHeight);

  return stackRow(
    [padBlock(figure, 0, height - figure.height), spreadRows(rows, height, endsWithShoes)],
    columnGap,
  );
}

/** Outerwear overlaps behind the figure, and a single piece fits beside the narrower legs. */
function getColumnOverlap(figureItems: CanvasItem[], sideItems: CanvasItem[]): number {
  const fitsBesideLegs = figureItems.length === 2 && sideItems.length === 1;
  return sideItems[0].category === 'outerwear' || fitsBesideLegs ? COLUMN_OVERLAP : 0;
}

function layOutWithFigure(figureItems: CanvasItem[], otherItems: CanvasItem[]): Block {
  const isOverflowing = otherItems.length > SIDE_PIECE_COUNT;
  const sideItems = isOverflowing ? otherItems.slice(0, otherItems.length / 2) : otherItems;
  const lowerBlocks = otherItems.slice(sideItems.length).map(createItemBlock);

  return findLargest(
    ROW_WIDTHS.map((rowWidth) => {
      const upper = layOutBesideFigure(figureItems, sideItems, rowWidth);
      return stackColumn([upper, ...wrapRows(lowerBlocks, upper.width, GAP)], GAP);
    }),
  );
}

function layOutInRows(items: CanvasItem[]): Block {
  const blocks = items.map(createItemBlock);
  return findLargest(
    ROW_WIDTHS.map((rowWidth) => stackColumn(wrapRows(blocks, rowWidth, GAP), GAP)),
  );
}

function chooseLayout(items: CanvasItem[]): Block {
  const figureItems = selectFigureItems(items);
  if (figureItems.length === 0 || items.length > FIGURE_LAYOUT_PIECE_COUNT)
    return layOutInRows(items);
  return layOutWithFigure(
    figureItems,
    items.filter((item) => !figureItems.includes(item)),
  );
}

/** Lays `items` out as a flat lay that is centered on the canvas, ordered from back to front. */
export function arrangePieces(items: readonly CanvasItem[]): CanvasPiece[] {
  if (items.length === 0) return [];
  const layout = chooseLayout(sortByCategory(items, CATEGORIES_TOP_TO_BOTTOM));
  const zoom = computeZoom(layout);
  const itemIdsByLayer = sortByCategory(items, CATEGORIES_BACK_TO_FRONT).map((item) => item.id);

  return layout.frames
    .map((frame) => ({
      itemId: frame.itemId,
      z: itemIdsByLayer.indexOf(frame.itemId),
      ...constrainTransform({
        x: 0.5 + (frame.x - layout.width / 2) * zoom,
        y: 0.5 + ((frame.y - layout.height / 2) * zoom) / CANVAS_HEIGHT,
        scale: getScaleForSize(frame) * zoom,
        rotation: 0,
      }),
    }))
    .sort((first, second) => first.z - second.z);
}
