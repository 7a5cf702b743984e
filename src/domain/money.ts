import { z } from 'zod';

import {
  formatDecimal,
  parseDecimal,
  type DecimalError,
  type DecimalSeparator,
  type FixedPointFormat,
} from './decimal';
import { normalizeLine } from './text';

/** Amounts are integer hundredths in every currency. */
const AMOUNT_FORMAT: FixedPointFormat = { fractionDigits: 2, maxValue: 99_999_999_999 };

/** A currency symbol with an optional prefix ("R$"), an ISO 4217 code, or a common abbreviation. */
const CURRENCY_LABEL = /[A-Z]{0,2}\p{Sc}|[A-Z]{3}|(?:kr|zł|Kč|Ft|lei|Rs|руб|грн|лв|円|元|원)\.?/u;
const OUTER_CURRENCY_LABEL = new RegExp(
  `^(?:${CURRENCY_LABEL.source})|(?:${CURRENCY_LABEL.source})$`,
  CURRENCY_LABEL.flags,
);

export type AmountError = DecimalError;

const AMOUNT_ERROR_MESSAGES: Record<AmountError, string> = {
  empty: 'Enter an amount',
  negative: "The amount can't be negative",
  notNumeric: 'Enter a number, such as 45 or 12.50',
  tooManyDecimals: 'Use at most 2 decimal places',
  tooLarge: 'The amount is too large',
};

export const amountSchema = z
  .int()
  .min(0)
  .max(AMOUNT_FORMAT.maxValue, AMOUNT_ERROR_MESSAGES.tooLarge);

/** Parses typed or pasted text into hundredths. A leading or trailing currency label is ignored. */
export function parseAmount(
  text: string,
  decimalSeparator: '.' | ',',
): { ok: true; amount: number } | { ok: false; reason: AmountError } {
  const numberText = normalizeLine(text).replace(OUTER_CURRENCY_LABEL, '');
  const result = parseDecimal(numberText, decimalSeparator, AMOUNT_FORMAT);
  return result.ok ? { ok: true, amount: result.value } : result;
}

/** Formats hundredths as field text that `parseAmount` reads back unchanged. */
export function formatAmountInput(amount: number, decimalSeparator: DecimalSeparator): string {
  return formatDecimal(amount, decimalSeparator, AMOUNT_FORMAT);
}

export function createAmountFieldSchema(
  decimalSeparator: DecimalSeparator,
): z.ZodType<number, string> {
  return z.string().transform((amountText, context) => {
    const result = parseAmount(amountText, decimalSeparator);
    if (result.ok) return result.amount;
    context.addIssue(AMOUNT_ERROR_MESSAGES[result.reason]);
    return z.NEVER;
  });
}
