import { expect, it } from 'vitest';
import { mirrorPath } from './paths.js';

it('closes a half outline with its reversed mirror image', () => {
  expect(mirrorPath('M0,0 L10,5 Q20,10 0,30')).toBe(
    'M0,0 L10,5 Q20,10 0,30 L0,30 Q-20,10 -10,5 L0,0Z',
  );
});
