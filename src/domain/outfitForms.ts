import { z } from 'zod';
import { FIELD_LIMITS, OCCASIONS } from '../generated/vocabulary';
import { parseShoppingUrl } from './shoppingUrl';
import { formatTemperature, parseTemperature, type TemperatureUnit } from './temperature';

export type ContextFormInput = {
  name: string;
  occasion: (typeof OCCASIONS)[number];
  tempMin: string;
  tempMax: string;
};
export type ContextFormOutput = Omit<ContextFormInput, 'tempMin' | 'tempMax'> & {
  tempMinC: number | null;
  tempMaxC: number | null;
};

function createTemperatureSchema(unit: TemperatureUnit): z.ZodType<number | null, string> {
  const { min, max } = FIELD_LIMITS.temperatureC;
  const message = `Enter a whole number from ${formatTemperature(min, unit)} to ${formatTemperature(max, unit)}.`;

  return z.string().transform((text, context) => {
    if (text.trim() === '') return null;
    const celsius = parseTemperature(text, unit);
    if (celsius !== null && celsius >= min && celsius <= max) return celsius;
    context.addIssue({ code: 'custom', message });
    return z.NEVER;
  });
}

/** The temperatures are typed in `unit` and parsed to whole °C. A blank one is no bound. */
export function createContextFormSchema(
  unit: TemperatureUnit,
): z.ZodType<ContextFormOutput, ContextFormInput> {
  return z
    .object({
      name: z.string().trim().max(FIELD_LIMITS.nameLength),
      occasion: z.enum(OCCASIONS),
      tempMin: createTemperatureSchema(unit),
      tempMax: createTemperatureSchema(unit),
    })
    .refine(({ tempMin, tempMax }) => tempMin === null || tempMax === null || tempMin <= tempMax, {
      path: ['tempMin'],
      message: "The lowest temperature can't be above the highest.",
    })
    .transform(({ tempMin, tempMax, ...fields }) => ({
      ...fields,
      tempMinC: tempMin,
      tempMaxC: tempMax,
    }));
}

export const shoppingLinkFormSchema = z.object({
  url: z
    .string()
    .transform(parseShoppingUrl)
    .pipe(z.string({ error: 'Enter a web address, such as shop.example/coat.' })),
  title: z
    .string()
    .trim()
    .max(FIELD_LIMITS.linkTitleLength)
    .transform((title) => title || null),
});
