// The contract between the script that renders the mannequins and the code that dresses them.
import { z } from 'zod';

export const FRAME_WIDTH = 1080;
export const FRAME_HEIGHT = 1440;
/** Every figure is symmetric about this column. */
export const FRAME_CENTER_X = FRAME_WIDTH / 2;
/** Every figure stands on this row. */
export const SOLE_ROW = 1372;

/** Pixel values of a figure's part mask; 0 is the background. */
export const BODY_PART = { head: 1, torso: 2, arm: 3, hand: 4, leg: 5, foot: 6 } as const;
export type BodyPart = (typeof BODY_PART)[keyof typeof BODY_PART];

/** The shading value at which a surface has exactly its own color. */
export const NEUTRAL_SHADING = 200;

/** Rows of the frame, from top to bottom. */
export const landmarksSchema = z.object({
  crown: z.int(),
  chin: z.int(),
  neck: z.int(),
  shoulder: z.int(),
  armpit: z.int(),
  waist: z.int(),
  hip: z.int(),
  crotch: z.int(),
  elbow: z.int(),
  wrist: z.int(),
  knee: z.int(),
  ankle: z.int(),
  sole: z.int(),
});
export type Landmarks = z.infer<typeof landmarksSchema>;

export const MANNEQUIN_DIRECTORY = new URL('../../../assets/mannequins/', import.meta.url);
