import { describe, expect, it } from 'vitest';
import { createPlane, type Plane } from '../planes/plane.js';
import { clearDisputedBackground } from './vote-on-mask.js';

function createUniformPlane(value: number): Plane {
  return createPlane({ width: 2, height: 2 }, () => value);
}

describe('clearDisputedBackground', () => {
  it.each([
    ['clears a close vote that the review rejects', 0.6, 0, false],
    ['keeps a unanimous vote that the review rejects', 0.95, 0, true],
    ['does not add what only the review accepts', 0.4, 1, false],
  ])('%s', (_title, vote, review, isGarment) => {
    const { values } = clearDisputedBackground({
      probability: createUniformPlane(vote),
      review: createUniformPlane(review),
    });

    expect(values[0] > 0.5).toBe(isGarment);
  });
});
