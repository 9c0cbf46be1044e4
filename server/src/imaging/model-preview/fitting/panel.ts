import type { PatternPiece } from '../garment/silhouette.js';
import type { Profile, Side } from '../geometry.js';
import type { Mannequin } from '../mannequin.js';
import type { Patch } from '../patch.js';

/** A region of a garment's photo and the region of the figure that it is mapped onto. */
export interface Panel {
  source: PatternPiece;
  side: Side;
  target: Patch;
  /** Above this row the panel is half of a tube around the trunk, and below it a whole tube. */
  tubeStartRow: number;
  /**
   * 1 where the panel is opaque whatever the cutout says, so that a fault in the cutout cannot
   * expose the body, and 0 where the cutout's own outline shows, as at straps and hems.
   */
  getSolidity: (across: number, along: number) => number;
}

/** The figure with the garments that it already wears. */
export interface DressForm {
  mannequin: Mannequin;
  /** By row: the half width of the trunk and the garments on it. */
  halfWidths: Profile;
  /** Pixels between the body and the next garment. */
  ease: number;
  /** The figure wears a top or a dress, which outerwear must leave visible. */
  isChestCovered: boolean;
}

export interface Neckline {
  /** Half width of the neck opening, in pixels. */
  halfWidth: number;
  /** The highest row of the collar. */
  topRow: number;
  /** The front is unfastened and shows the layer below. */
  isOpen: boolean;
}

export interface FittedGarment {
  /** Drawn behind the arms, in this order. */
  bodyPanels: Panel[];
  sleevePanels: Panel[];
  neckline: Neckline | null;
  /** The body's shading shows through the fabric above this row; below it the fabric hangs free. */
  lastContactRow: number;
}

/** A garment rests on the shoulders, so only this share of its ease remains there. */
export const SHOULDER_EASE_SHARE = 0.75;

const HEM_START = 0.93;

export function getHemSolidity(along: number): number {
  return along < HEM_START ? 1 : 0;
}
