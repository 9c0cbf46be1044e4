import { FIELD_LIMITS } from '../generated/vocabulary';
import type { CanvasItem } from './canvas/geometry';
import type { Category } from './entities';

const NAMING_ORDER: readonly Category[] = [
  'dress',
  'top',
  'bottom',
  'outerwear',
  'shoes',
  'bag',
  'accessory',
  'other',
];
const COPY_SUFFIX = ' (copy)';

/** Names an outfit after its two main pieces, or after the first if both do not fit. */
export function createDefaultOutfitName(
  items: readonly Pick<CanvasItem, 'name' | 'category'>[],
): string {
  const [firstName = 'New outfit', secondName] = NAMING_ORDER.flatMap((category) =>
    items.filter((item) => item.category === category).map((item) => item.name),
  );
  const pairName = secondName ? `${firstName} + ${secondName}` : firstName;
  return pairName.length <= FIELD_LIMITS.nameLength ? pairName : firstName;
}

export function createCopyName(name: string): string {
  const characters = [...name];
  // Dropping whole code points never splits an emoji's surrogate pair.
  while (characters.join('').length + COPY_SUFFIX.length > FIELD_LIMITS.nameLength)
    characters.pop();
  return characters.join('').trimEnd() + COPY_SUFFIX;
}
