import { COLOR_NAMES, COLOR_SWATCHES } from '../generated/vocabulary';
import type { ColorName, Item } from './entities';

/** The server names measured colors. The form adds only swatches, whose names are known. */
export function getColorName(
  hex: string,
  savedItem: Pick<Item, 'colors' | 'colorNames'> | null,
): ColorName | undefined {
  return (
    COLOR_NAMES.find((name) => COLOR_SWATCHES[name] === hex) ??
    savedItem?.colorNames[savedItem.colors.indexOf(hex)]
  );
}
