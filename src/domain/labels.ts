import { z } from 'zod';

import { FIELD_LIMITS } from '../generated/vocabulary';
import { formatLengthLimit } from './text';

export const labelSchema = z
  .string()
  .transform((text) => text.trim().replace(/\s+/g, ' '))
  .pipe(
    z
      .string()
      .min(1, 'Enter a label.')
      .max(FIELD_LIMITS.labelLength, formatLengthLimit(FIELD_LIMITS.labelLength)),
  );

/** Finds the label that differs from `name` at most in case, so that "work" joins "Work". */
export function findSameLabel(labels: string[], name: string): string | undefined {
  return labels.find((label) => label.toLowerCase() === name.toLowerCase());
}

/** A null `replacement` removes the label. Replacing it by another of the labels merges the two. */
export function replaceLabel(
  labels: string[],
  label: string,
  replacement: string | null,
): string[] {
  return [
    ...new Set(labels.flatMap((current) => (current === label ? (replacement ?? []) : current))),
  ];
}
