import {
  createCirclePath,
  createRectanglePath,
  createShirtPath,
  createSparklePath,
  type IllustrationLayer,
} from './illustrationLayers';

export const ILLUSTRATION_VARIANTS = {
  closet: [
    { path: 'M42 140V38q0-8 8-8h100q8 0 8 8v102M32 140h20M148 140h20M42 126h116' },
    { path: 'M76 52V38q-6-3-4-10q4-6 8 0M124 50V38q-6-3-4-10q4-6 8 0M108 58l16-9l16 9' },
    { path: createShirtPath(76, 52), fill: 'paper' },
    { path: 'M62 76h28M62 84h28' },
    { path: 'M113 56q11 12 22 0l3 11l-4 11l14 36q-24 7-48 0l14-36l-4-11Z', fill: 'accent' },
    { path: 'M114 78h20M119 86l-6 30M124 86v31M129 86l6 30' },
  ],
  outfits: [
    { path: 'M42 42l62-12l18 96l-62 12Z', fill: 'accent' },
    { path: createRectanglePath(72, 20, 86, 118, 10), fill: 'paper' },
    { path: 'M92 74h26l4 52h-13l-4-34l-4 34h-13Z', fill: 'paper' },
    { path: createShirtPath(105, 33, 0.95), fill: 'accent' },
    { path: 'M130 108h19l2 18h-23Z', fill: 'accent' },
    { path: 'M134 108q5.5-18 11 0' },
    { path: createSparklePath(143, 80, 7), fill: 'ink' },
  ],
  collections: [
    { path: 'M78 52V24q0-5 5-5h22q5 0 5 5v28' },
    { path: `${createCirclePath(72, 138, 5)} ${createCirclePath(116, 138, 5)}`, fill: 'ink' },
    { path: createRectanglePath(56, 50, 76, 84, 12), fill: 'paper' },
    { path: 'M74 66v52M94 66v52M114 66v20' },
    { path: 'M126 102q0-20 14-20t14 20' },
    { path: 'M118 100h44l5 36q0 6-6 6h-42q-6 0-6-6Z', fill: 'accent' },
    { path: 'M116 114q24 12 48 0M140 117v8' },
  ],
  calendar: [
    { path: createRectanglePath(46, 32, 108, 104, 12), fill: 'paper' },
    { path: 'M46 58V44q0-12 12-12h84q12 0 12 12v14Z', fill: 'accent' },
    { path: 'M72 22v20M128 22v20M62 76h6M82 76h6M62 97h6M82 97h6M62 118h6M82 118h6' },
    { path: createShirtPath(120, 78, 0.9), fill: 'accent' },
  ],
  insights: [
    { path: createRectanglePath(46, 98, 28, 38, 4), fill: 'paper' },
    { path: createRectanglePath(86, 78, 28, 58, 4), fill: 'paper' },
    { path: createRectanglePath(126, 62, 28, 74, 4), fill: 'accent' },
    { path: 'M34 136h132' },
    { path: 'M52 80q16-30 54-34', isDashed: true },
    { path: createShirtPath(140, 22, 0.75), fill: 'paper' },
  ],
  noResults: [
    { path: 'M118 108l6-6l32 28q3 4 0 8t-8 1Z', fill: 'accent' },
    { path: createCirclePath(90, 72, 46), fill: 'accent' },
    { path: createCirclePath(90, 72, 38), fill: 'paper' },
    { path: createShirtPath(90, 53), isDashed: true },
  ],
  offline: [
    { path: 'M62 112a24 24 0 0 1-2-48a34 34 0 0 1 64-10a29 29 0 1 1 14 58Z', fill: 'paper' },
    { path: createCirclePath(128, 112, 24), fill: 'accent' },
    { path: 'M114 108q14-12 28 0M120 115q8-7 16 0M128 122v.5M116 99l24 27M62 76q-10 2-10 12' },
  ],
  error: [
    { path: 'M76 44h46v72H76Z', fill: 'accent' },
    { path: 'M76 54l46 8M76 68l46 8M76 82l46 8M76 96l46 8' },
    {
      path: `${createRectanglePath(66, 30, 66, 14, 5)} ${createRectanglePath(66, 116, 66, 14, 5)}`,
      fill: 'paper',
    },
    {
      path: 'M122 104c30 0 44 30 28 32s-14-26 6-34s16-28 2-26s-6 18 4 10M76 60c-22-4-38 14-28 20s12-16-2-10s-10 22-4 30',
    },
    { path: 'M150 34v16M150 58v.5' },
  ],
  camera: [
    { path: createRectanglePath(54, 42, 16, 12, 3), fill: 'accent' },
    {
      path: 'M54 50h22l8-14h32l8 14h22q12 0 12 12v56q0 12-12 12H54q-12 0-12-12V62q0-12 12-12Z',
      fill: 'paper',
    },
    { path: createCirclePath(100, 89, 30), fill: 'accent' },
    { path: createShirtPath(100, 75, 0.72), fill: 'paper' },
    { path: createCirclePath(143, 65, 3), fill: 'ink' },
  ],
  suggestions: [
    { path: 'M80 78h40l18 58q-38 12-76 0Z', fill: 'accent' },
    { path: 'M88 90l-11 49M96 90l-4 51M104 90l4 51M112 90l11 49' },
    { path: createShirtPath(100, 24, 1.4), fill: 'paper' },
    { path: `${createSparklePath(156, 62, 15)} ${createSparklePath(44, 84, 11)}`, fill: 'accent' },
    { path: `${createSparklePath(152, 102, 6)} ${createSparklePath(50, 40, 5)}`, fill: 'ink' },
  ],
  mannequin: [
    { path: 'M100 112v22M82 146q2-12 18-12t18 12' },
    {
      path: `${createCirclePath(100, 16, 4)} ${createRectanglePath(92, 21, 16, 14, 3)}`,
      fill: 'accent',
    },
    {
      path: 'M92 32h16q4 6 20 9q3 14-3 26q-8 12-7 18q12 14 12 28q-30 7-60 0q0-14 12-28q1-6-7-18q-6-12-3-26q16-3 20-9Z',
      fill: 'paper',
    },
    { path: 'M88 42q-4 18 3 40q-7 16-6 32M112 42q4 18-3 40q7 16 6 32', isDashed: true },
    { path: 'M81 79q19 4 38 0q22 8 26 36l-8 2q-4-24-19-30q-18 4-36 0Z', fill: 'accent' },
  ],
  labels: [
    { path: 'M98 42l28 6l34 58q3 6-3 10l-30 16q-6 3-9-3L86 70Z', fill: 'accent' },
    { path: 'M90 36l24 22v72q0 8-8 8H68q-8 0-8-8V58l24-22Z', fill: 'paper' },
    { path: createCirclePath(87, 56, 5), fill: 'accent' },
    { path: 'M87 52c-2-34 30-42 32-28s-16 12-20 16M74 114h26M74 124h16' },
    { path: createShirtPath(87, 74, 0.66), fill: 'accent' },
  ],
  inspiration: [
    { path: 'M36 48l66-14l17 80l-66 14Z', fill: 'paper' },
    { path: 'M46 55l50-11l11 54l-50 11Z', fill: 'accent' },
    { path: 'M54 96l12-22l14 12l8-10' },
    { path: createRectanglePath(90, 42, 72, 92, 4), fill: 'paper' },
    { path: 'M116 58q10 12 20 0l3 10l-4 12l13 36q-22 7-44 0l13-36l-4-12Z', fill: 'accent' },
    { path: 'M117 80h18M122 88l-4 30M130 88l4 30' },
    { path: `${createCirclePath(126, 41, 4)} ${createCirclePath(68, 40, 4)}`, fill: 'ink' },
  ],
} satisfies Record<string, IllustrationLayer[]>;

export type IllustrationVariant = keyof typeof ILLUSTRATION_VARIANTS;
