import { formatColorAndType, type Garment } from '../garment.js';
import { inferGarmentType } from '../infer-garment-type.js';
import type { TemperatureUnit } from '../types.js';

const listFormat = new Intl.ListFormat('en-GB');
const PLURAL_NOUN = /[^s]s$/;
const SHORT_PLAIN_NAME = /^[\p{Letter} -]{1,24}$/u;
const SENTENCE_CASE_INITIAL = /^\p{Uppercase}(?=\p{Lowercase})/u;

/** The item's name if it reads well within a sentence. "IMG 12" becomes "navy coat". */
function getLabel(garment: Garment): string {
  const { name, category } = garment;
  const isDescriptive = SHORT_PLAIN_NAME.test(name) && inferGarmentType(name, category) !== null;
  if (!isDescriptive) return formatColorAndType(garment);
  return name.replace(SENTENCE_CASE_INITIAL, (initial) => initial.toLowerCase());
}

export function formatList(words: readonly string[]): string {
  return listFormat.format(words);
}

/** For example "the white shirt and navy trousers". */
export function formatGarments(garments: readonly Garment[]): string {
  return `the ${formatList(garments.map(getLabel))}`;
}

/** `garments` as the subject of a sentence, followed by the verb form that agrees with it. */
export function formatSubject(
  garments: readonly Garment[],
  singularVerb: string,
  pluralVerb: string,
): string {
  const isPlural = garments.length > 1 || PLURAL_NOUN.test(getLabel(garments[0]));
  return `${capitalizeText(formatGarments(garments))} ${isPlural ? pluralVerb : singularVerb}`;
}

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export function formatTemperature(temperatureC: number, unit: TemperatureUnit): string {
  const degrees = Math.round(unit === 'C' ? temperatureC : (temperatureC * 9) / 5 + 32);
  return `${degrees < 0 ? '−' : ''}${Math.abs(degrees)}°`;
}
