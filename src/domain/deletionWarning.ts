import { formatCount } from './text';

const NAMED_OUTFIT_COUNT = 4;

/** Tells which outfits lose a piece. `outfitNames` must not be empty. */
export function formatDeletionWarning(outfitNames: string[]): string {
  const names = outfitNames.slice(0, NAMED_OUTFIT_COUNT).map((name) => `“${name}”`);
  const unnamedCount = outfitNames.length - names.length;
  const remainder = unnamedCount > 0 ? ` and ${unnamedCount} more` : '';
  return `${formatCount(outfitNames.length, 'outfit')} will show a missing piece: ${names.join(', ')}${remainder}.`;
}
