const MONTHS_PER_YEAR = 12;

/** Rounds down, so that the saving is never overstated. Returns 0 when there is none. */
export function computeYearlySavingPercent(monthlyPrice: number, yearlyPrice: number): number {
  // Whole thousandths, so that an exact 50% does not become 49.999…%.
  const twelveMonthsPrice = Math.round(monthlyPrice * 1000) * MONTHS_PER_YEAR;
  const saving = twelveMonthsPrice - Math.round(yearlyPrice * 1000);
  return saving > 0 ? Math.floor((saving * 100) / twelveMonthsPrice) : 0;
}
