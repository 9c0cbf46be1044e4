import { z } from 'zod';

import { CATEGORIES, FIELD_LIMITS, GARMENT_TYPES, SEASONS } from '../generated/vocabulary';
import type { Category, Item, ItemFields } from './entities';
import { findSameLabel, labelSchema } from './labels';
import { parsePrice } from './price';
import { formatLengthLimit } from './text';

export interface ItemFormValues extends Omit<ItemFields, 'category' | 'price'> {
  category: Category | null;
  price: string;
  /** A label that is typed and not yet added. Saving adds it. */
  labelText: string;
}

export function createEmptyItemFields(currency: string): Omit<ItemFields, 'name' | 'category'> {
  return {
    garmentType: null,
    colors: [],
    seasons: [],
    brandId: null,
    materialIds: [],
    price: null,
    currency,
    purchaseDate: null,
    labels: [],
  };
}

export function createItemFormValues(
  item: ItemFields | null,
  mainCurrency: string,
  decimalSeparator: string,
): ItemFormValues {
  const fields = item ?? { ...createEmptyItemFields(mainCurrency), name: '', category: null };
  return {
    ...fields,
    price: fields.price?.replace('.', decimalSeparator) ?? '',
    currency: fields.price === null ? mainCurrency : fields.currency,
    labelText: '',
  };
}

/** Returns the label that `text` stands for, spelled as in `knownLabels`. Null for blank text. */
export function resolveLabel(text: string, knownLabels: string[]): string | null {
  const label = labelSchema.safeParse(text).data;
  return label === undefined ? null : (findSameLabel(knownLabels, label) ?? label);
}

/** Returns `labels` unchanged when it already has `label` or is full. */
export function addLabel(labels: string[], label: string | null): string[] {
  if (label === null || findSameLabel(labels, label) || labels.length >= FIELD_LIMITS.labelCount)
    return labels;
  return [...labels, label];
}

function createPriceSchema(decimalSeparator: string): z.ZodType<string | null, string> {
  return z.string().transform((text, context) => {
    if (text.trim() === '') return null;
    const price = parsePrice(text, decimalSeparator);
    if (price === null)
      context.addIssue({
        code: 'custom',
        message: `Enter an amount such as 49${decimalSeparator}95.`,
      });
    return price;
  });
}

export function createItemFormSchema(
  decimalSeparator: string,
  knownLabels: string[],
): z.ZodType<ItemFields, ItemFormValues> {
  return z
    .object({
      name: z
        .string()
        .trim()
        .min(1, 'Give this item a name.')
        .max(FIELD_LIMITS.nameLength, formatLengthLimit(FIELD_LIMITS.nameLength)),
      category: z
        .enum(CATEGORIES)
        .nullable()
        .pipe(z.enum(CATEGORIES, { error: 'Choose a category.' })),
      garmentType: z.enum(GARMENT_TYPES).nullable(),
      colors: z.array(z.string()),
      seasons: z.array(z.enum(SEASONS)),
      brandId: z.string().nullable(),
      materialIds: z
        .array(z.string())
        .max(FIELD_LIMITS.materialCount, `Choose at most ${FIELD_LIMITS.materialCount} materials.`),
      price: createPriceSchema(decimalSeparator),
      currency: z.string(),
      purchaseDate: z.string().nullable(),
      labels: z.array(z.string()),
      labelText: z.string(),
    })
    .transform(({ labelText, labels, ...fields }) => ({
      ...fields,
      labels: addLabel(labels, resolveLabel(labelText, knownLabels)),
    }));
}

/** The fields of a new item that the server may fill in from its photo. */
export function listDefaultFields({ garmentType, colors }: ItemFields): Item['defaultFields'] {
  const defaultFields: Item['defaultFields'] = [];
  if (garmentType === null) defaultFields.push('garmentType');
  if (colors.length === 0) defaultFields.push('colors');
  return defaultFields;
}
