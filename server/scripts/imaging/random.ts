/** Returns a number from 0 up to, but not including, 1. */
export type Random = () => number;

export function chooseIndex(random: Random, length: number): number {
  return Math.floor(random() * length);
}
