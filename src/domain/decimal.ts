import { normalizeDigits, normalizeLine } from './text';

export type DecimalSeparator = '.' | ',';

export type DecimalError = 'empty' | 'negative' | 'notNumeric' | 'tooManyDecimals' | 'tooLarge';

export type DecimalResult = { ok: true; value: number } | { ok: false; reason: DecimalError };

/** A decimal stored as an integer that is scaled by ten to the power of `fractionDigits`. */
export interface FixedPointFormat {
  fractionDigits: number;
  maxValue: number;
}

/** Plain digits, or digits in groups of three (Indian groups of two included) with one separator. */
const INTEGER_PATTERN = /^(\d*|[1-9]\d{0,2}([., '])(\d{3}\2)*\d{3}|[1-9]\d?,(\d{2},)+\d{3})$/;

/** One separator before exactly three digits, as in "1,250", can be read two ways. */
const AMBIGUOUS_PATTERN = /^[1-9]\d{0,2}[.,]\d{3}$/;

/** Returns the index of the decimal separator in `text`, or `text.length` when it has none. */
function findDecimalIndex(text: string, decimalSeparator: DecimalSeparator): number {
  const lastIndex = Math.max(text.lastIndexOf('.'), text.lastIndexOf(','));
  const separator = text[lastIndex];
  if (separator === undefined) return text.length;
  const isRepeated = text.indexOf(separator) !== lastIndex;
  const isLocaleGrouping = AMBIGUOUS_PATTERN.test(text) && separator !== decimalSeparator;
  return isRepeated || isLocaleGrouping ? text.length : lastIndex;
}

/**
 * Parses a non-negative decimal without floating point. Both "." and "," are accepted as the
 * decimal separator; `decimalSeparator` only decides the ambiguous case.
 */
export function parseDecimal(
  text: string,
  decimalSeparator: DecimalSeparator,
  format: FixedPointFormat,
): DecimalResult {
  const numberText = normalizeDigits(normalizeLine(text).normalize('NFKC'))
    .replaceAll('٫', decimalSeparator)
    .replace(/[٬’]/g, "'");
  if (numberText === '') return { ok: false, reason: 'empty' };
  if (/^[-−–]/.test(numberText)) return { ok: false, reason: 'negative' };

  const decimalIndex = findDecimalIndex(numberText, decimalSeparator);
  const integerText = numberText.slice(0, decimalIndex);
  const fractionText = numberText.slice(decimalIndex + 1);
  if (!/\d/.test(numberText) || !INTEGER_PATTERN.test(integerText) || /\D/.test(fractionText)) {
    return { ok: false, reason: 'notNumeric' };
  }
  if (fractionText.length > format.fractionDigits) return { ok: false, reason: 'tooManyDecimals' };

  const value = Number(
    integerText.replace(/\D/g, '') + fractionText.padEnd(format.fractionDigits, '0'),
  );
  return value > format.maxValue ? { ok: false, reason: 'tooLarge' } : { ok: true, value };
}

/** Formats `value` without grouping, with every fraction digit or, for a whole number, none. */
export function formatDecimal(
  value: number,
  decimalSeparator: DecimalSeparator,
  format: FixedPointFormat,
): string {
  const scale = 10 ** format.fractionDigits;
  const integerText = String(Math.floor(value / scale));
  if (value % scale === 0) return integerText;
  return (
    integerText + decimalSeparator + String(value % scale).padStart(format.fractionDigits, '0')
  );
}
