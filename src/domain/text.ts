const COMBINING_MARKS = /[\u0300-\u036f]/g;

/** Removes case, accents and repeated whitespace, for search and sorting. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(COMBINING_MARKS, '')
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .trim();
}

/** Formats `1 item` and `2 items`. Hermes has no `Intl.PluralRules`. */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

export function formatLengthLimit(maxLength: number): string {
  return `Use at most ${maxLength} characters.`;
}
