import { clamp, interpolate } from '../../planes/plane.js';
import { BODY_PART, FRAME_CENTER_X } from '../figures.js';
import { hasFabricAt, type Texture } from '../garment/texture.js';
import { listRange } from '../geometry.js';
import type { Mannequin } from '../mannequin.js';
import { centerBounds, createSpriteLayer, fitSpriteSize } from './draw-sprite.js';
import { maskLayer, type Layer } from './layer.js';
import { drawLayerWithShadow } from './shadow.js';

/** Fractions of the head's height, from the crown. */
const BROW_POSITION = 0.48;
const EYE_POSITION = 0.56;
/** A hat photographed from above is foreshortened to this height. */
const MAX_HAT_HEIGHT = 112;
/** Relative to the head's width. */
const HAT_WIDTH_RANGE = { min: 1.16, max: 2.1 };
/** A hat's crown is measured at this fraction of its height, and gets this share of the head's width. */
const CROWN_POSITION = 0.3;
const CROWN_WIDTH = 0.88;
const BAG_SIZE = { width: 190, height: 250 };
/** Rows below the wrist at which the fingers hold a handle. */
const GRIP_OFFSET = 48;

function measureHeadWidth({ trunk, landmarks }: Mannequin): number {
  return 2 * Math.max(...trunk.outer.slice(landmarks.crown, landmarks.chin));
}

/** Returns the width of a hat's crown as a fraction of its whole width, brim included. */
function measureCrownFraction(texture: Texture): number {
  const { left, top, right, bottom } = texture.bounds;
  const row = interpolate(top, bottom, CROWN_POSITION);
  return listRange(left, right).filter((x) => hasFabricAt(texture, x, row)).length / (right - left);
}

export function drawHat(figure: Layer, mannequin: Mannequin, texture: Texture): void {
  const { crown, chin } = mannequin.landmarks;
  const { min, max } = HAT_WIDTH_RANGE;
  const width =
    measureHeadWidth(mannequin) * clamp(CROWN_WIDTH / measureCrownFraction(texture), min, max);
  const browRow = interpolate(crown, chin, BROW_POSITION);
  const ownHeight = fitSpriteSize(texture, width, Infinity).height;
  const height = clamp(ownHeight, browRow - crown + 14, MAX_HAT_HEIGHT);
  const hat = createSpriteLayer(
    texture,
    centerBounds({ width, height }, FRAME_CENTER_X, browRow - height),
  );
  // The upper part of the head is inside the hat, even where the hat's outline is narrower.
  const hiddenBounds = { ...hat.bounds, bottom: Math.round(interpolate(crown, browRow, 0.45)) };
  maskLayer(figure, hiddenBounds, () => 0);
  drawLayerWithShadow(figure, hat);
}

export function drawSunglasses(figure: Layer, mannequin: Mannequin, texture: Texture): void {
  const { crown, chin } = mannequin.landmarks;
  const size = fitSpriteSize(texture, measureHeadWidth(mannequin), (chin - crown) / 2);
  const top = interpolate(crown, chin, EYE_POSITION) - 0.6 * size.height;
  drawLayerWithShadow(figure, createSpriteLayer(texture, centerBounds(size, FRAME_CENTER_X, top)));
}

/** Hangs the bag from the hand on the viewer's left, behind the fingers. */
export function drawBag(figure: Layer, mannequin: Mannequin, texture: Texture): void {
  const { landmarks, arm, parts, coverage } = mannequin;
  const gripRow = landmarks.wrist + GRIP_OFFSET;
  const centerX = FRAME_CENTER_X - interpolate(arm.inner[gripRow], arm.outer[gripRow], 0.7);
  const size = fitSpriteSize(texture, BAG_SIZE.width, BAG_SIZE.height);
  const bag = createSpriteLayer(texture, centerBounds(size, centerX, gripRow));
  maskLayer(bag, bag.bounds, (index) =>
    parts[index] === BODY_PART.hand ? 1 - coverage[index] / 255 : 1,
  );
  drawLayerWithShadow(figure, bag);
}
