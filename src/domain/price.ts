import { FIELD_LIMITS } from '../generated/vocabulary';

const MAX_FRACTION_DIGITS = 3;
/** Spaces group digits in French, and apostrophes in Swiss German. */
const IGNORED_CHARACTERS = /[\s'’]/g;
/** `1,234` and `1.234` can be read both ways. */
const AMBIGUOUS_NUMBER = /^[1-9]\d{0,2}[.,]\d{3}$/;
/** Groups of three digits, or of two before the last as in India. */
const GROUPED_INTEGER = /^[1-9]\d{0,2}([.,])(?:\d{2,3}\1)*\d{3}$/;

/** Returns -1 when `text` has no decimal separator. */
function findDecimalSeparatorIndex(text: string, decimalSeparator: string): number {
  const index = Math.max(text.lastIndexOf('.'), text.lastIndexOf(','));
  const separator = text.charAt(index);
  if (AMBIGUOUS_NUMBER.test(text)) return separator === decimalSeparator ? index : -1;
  const isRepeated = text.indexOf(separator) !== index;
  return isRepeated ? -1 : index;
}

/**
 * Converts a typed amount to an exact decimal string such as `1234.50`, or null when it is invalid.
 * `decimalSeparator` is the device's, and decides only an ambiguous amount.
 */
export function parsePrice(typedText: string, decimalSeparator: string): string | null {
  const text = typedText.replace(IGNORED_CHARACTERS, '');
  if (!/^[\d.,]*\d[\d.,]*$/.test(text)) return null;

  const index = findDecimalSeparatorIndex(text, decimalSeparator);
  const [integerText, fraction] =
    index < 0 ? [text, ''] : [text.slice(0, index), text.slice(index + 1)];
  if (/[.,]/.test(integerText) && !GROUPED_INTEGER.test(integerText)) return null;

  const integer = integerText.replace(/[.,]/g, '').replace(/^0+/, '') || '0';
  if (integer.length > FIELD_LIMITS.priceIntegerDigits || fraction.length > MAX_FRACTION_DIGITS)
    return null;
  return fraction ? `${integer}.${fraction}` : integer;
}
