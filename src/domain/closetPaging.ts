const PAGE_SIZE = 30;

/** How many cells the grid reads: up to the end of the page that follows the last visible cell. */
export function computeCellLimit(lastVisibleIndex: number): number {
  return (Math.floor(lastVisibleIndex / PAGE_SIZE) + 2) * PAGE_SIZE;
}
