/** Returns the form in which catalog names are compared. Accents stay significant. */
export function normalizeName(name: string): string {
  // Upper case first, so that "ß" and "SS" fold to the same letters.
  return name.normalize('NFKC').trim().replace(/\s+/g, ' ').toUpperCase().toLowerCase();
}
