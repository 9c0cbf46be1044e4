// Imitates the faults of the segmentation network on a mask that is known to be right.
import { computeOpponentChannels } from '../../src/imaging/cutout/color-statistics.js';
import type { Photo } from '../../src/imaging/photo.js';
import { blurPlane, dilatePlane, erodePlane, openPlane } from '../../src/imaging/planes/filters.js';
import {
  createPlane,
  interpolate,
  invertPlane,
  mapPlane,
  multiplyPlanes,
  type Plane,
} from '../../src/imaging/planes/plane.js';
import { chooseIndex, type Random } from './random.js';

interface Sample {
  photo: Photo;
  truth: Plane;
  random: Random;
}

/** Each returns a binary plane of the pixels to get wrong. */
const FAULTS = [selectLostPart, selectLostColor, selectFilledGap, selectKeptBackground];

const TOTAL_FAULT_PROBABILITY = 0.4;

export function corruptMask(sample: Sample): Plane {
  const { truth, random } = sample;
  const fault = FAULTS[chooseIndex(random, FAULTS.length)](sample);
  // Below 0.5 the fault only weakens a right answer, so a soft value does not reveal the label.
  const strength = random() < TOTAL_FAULT_PROBABILITY ? 1 : random();
  return mapPlane(truth, (value, index) =>
    interpolate(value, 1 - value, strength * fault.values[index]),
  );
}

function selectLostPart({ truth, random }: Sample): Plane {
  return multiplyPlanes(truth, createDisk(truth, chooseGarmentPixel(truth, random), random));
}

function selectKeptBackground({ truth, random }: Sample): Plane {
  return multiplyPlanes(
    invertPlane(truth),
    createDisk(truth, chooseGarmentPixel(truth, random), random),
  );
}

function selectFilledGap({ truth, random }: Sample): Plane {
  const radius = 3 + chooseIndex(random, 9);
  return multiplyPlanes(invertPlane(truth), erodePlane(dilatePlane(truth, radius), radius));
}

// Loses a contrasting panel or, when the seed has the main color, everything but the print.
function selectLostColor({ photo, truth, random }: Sample): Plane {
  const channels = computeOpponentChannels(photo).map((channel) => blurPlane(channel, 1).values);
  const seed = chooseGarmentPixel(truth, random);
  const tolerance = interpolate(0.1, 0.3, random());
  const similar = createPlane(truth, (index) => {
    const distance = channels.reduce(
      (sum, values) => sum + Math.abs(values[index] - values[seed]),
      0,
    );
    return Number(distance < tolerance);
  });
  const selection = multiplyPlanes(truth, dilatePlane(openPlane(similar, 1), 1));
  const remainder = openPlane(multiplyPlanes(truth, invertPlane(selection)), 1);
  return remainder.values.includes(1)
    ? multiplyPlanes(truth, invertPlane(remainder))
    : createPlane(truth, () => 0);
}

function chooseGarmentPixel(truth: Plane, random: Random): number {
  const indexes = [...truth.values.keys()].filter((index) => truth.values[index] === 1);
  return indexes[chooseIndex(random, indexes.length)];
}

function createDisk(plane: Plane, center: number, random: Random): Plane {
  const { width } = plane;
  const radius = width * interpolate(0.1, 0.35, random());
  return createPlane(plane, (index) => {
    const rowOffset = Math.floor(index / width) - Math.floor(center / width);
    return Number(((index % width) - (center % width)) ** 2 + rowOffset ** 2 < radius ** 2);
  });
}
