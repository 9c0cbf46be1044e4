import type { Point, Size } from './geometry';

/** An item's rectangle. `x` and `y` are its center, from the top left corner of its block. */
interface Frame extends Point, Size {
  itemId: string;
}

/** A group of frames that is positioned as a unit. */
export interface Block extends Size {
  frames: Frame[];
}

export function createBlock(itemId: string, size: Size): Block {
  return { ...size, frames: [{ itemId, ...size, x: size.width / 2, y: size.height / 2 }] };
}

function sumLengths(lengths: number[], gap: number): number {
  return lengths.reduce((sum, length) => sum + length, 0) + gap * (lengths.length - 1);
}

function translateFrames(block: Block, left: number, top: number): Frame[] {
  return block.frames.map((frame) => ({ ...frame, x: frame.x + left, y: frame.y + top }));
}

/** Centers `blocks` vertically, left to right. A negative `gap` overlaps them. */
export function stackRow(blocks: Block[], gap: number): Block {
  const widths = blocks.map((block) => block.width);
  const height = Math.max(...blocks.map((block) => block.height));
  const frames = blocks.flatMap((block, index) =>
    translateFrames(
      block,
      sumLengths(widths.slice(0, index), gap) + gap,
      (height - block.height) / 2,
    ),
  );
  return { width: sumLengths(widths, gap), height, frames };
}

/** Centers `blocks` horizontally, top to bottom. A negative `gap` overlaps them. */
export function stackColumn(blocks: Block[], gap: number): Block {
  const heights = blocks.map((block) => block.height);
  const width = Math.max(...blocks.map((block) => block.width));
  const frames = blocks.flatMap((block, index) =>
    translateFrames(
      block,
      (width - block.width) / 2,
      sumLengths(heights.slice(0, index), gap) + gap,
    ),
  );
  return { width, height: sumLengths(heights, gap), frames };
}

/** Breaks `blocks` into rows of at most `maxWidth`. */
export function wrapRows(blocks: Block[], maxWidth: number, gap: number): Block[] {
  const rows: Block[] = [];
  for (const block of blocks) {
    const extendedRow = rows.length > 0 ? stackRow([rows[rows.length - 1], block], gap) : null;
    if (extendedRow && extendedRow.width <= maxWidth) rows[rows.length - 1] = extendedRow;
    else rows.push(block);
  }
  return rows;
}

export function padBlock(block: Block, top: number, bottom: number): Block {
  return { ...block, height: top + block.height + bottom, frames: translateFrames(block, 0, top) };
}
