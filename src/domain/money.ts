import type { PriceBand } from './closetFilter';

/** The half-open ranges [min, max) in the main currency. */
export const PRICE_BAND_RANGES = {
  under25: { min: 0, max: 25 },
  from25: { min: 25, max: 100 },
  from100: { min: 100, max: 250 },
  from250: { min: 250, max: Number.MAX_SAFE_INTEGER },
} as const satisfies Record<Exclude<PriceBand, 'otherCurrency'>, { min: number; max: number }>;

/** Formats `€7.80`, and a whole amount without decimals: `€2,840`. */
export function formatMoney(amount: number, currency: string, languageTag: string): string {
  const fractionDigits = Number.isInteger(amount)
    ? { minimumFractionDigits: 0, maximumFractionDigits: 0 }
    : {};
  return amount.toLocaleString(languageTag, { style: 'currency', currency, ...fractionDigits });
}

/** Null for an item that has no price or has never been worn. */
export function computeCostPerWear(price: string | null, wearCount: number): number | null {
  return price === null || wearCount === 0 ? null : Number(price) / wearCount;
}

export function formatPriceBand(band: PriceBand, formatAmount: (amount: number) => string): string {
  if (band === 'otherCurrency') return 'Other currency';
  const { min, max } = PRICE_BAND_RANGES[band];
  if (band === 'under25') return `Under ${formatAmount(max)}`;
  return band === 'from250' ? `${formatAmount(min)} and up` : `${formatAmount(min)}–${max - 1}`;
}
