import { z } from 'zod';

import {
  formatDecimal,
  parseDecimal,
  type DecimalError,
  type DecimalSeparator,
  type FixedPointFormat,
} from './decimal';

/** Quantities are integer thousandths of a material's unit. */
const QUANTITY_FORMAT: FixedPointFormat = { fractionDigits: 3, maxValue: 99_999_999 };

export const ONE_UNIT = 1000;

const QUANTITY_ERROR_MESSAGES: Record<Exclude<DecimalError, 'empty'>, string> = {
  negative: "The quantity can't be negative",
  notNumeric: 'Enter a number, such as 2 or 0.5',
  tooManyDecimals: 'Use at most 3 decimal places',
  tooLarge: 'The quantity is too large',
};

export const quantitySchema = z.int().positive().max(QUANTITY_FORMAT.maxValue);

/** Formats thousandths without trailing zeros: 500 is "0.5". */
export function formatQuantity(quantity: number, decimalSeparator: DecimalSeparator): string {
  const quantityText = formatDecimal(quantity, decimalSeparator, QUANTITY_FORMAT);
  return quantity % ONE_UNIT === 0 ? quantityText : quantityText.replace(/0+$/, '');
}

/** Returns `quantity` × `unitCost` in hundredths, rounded half up. */
export function calculateLineCost(quantity: number, unitCost: number): number {
  // The intermediate product can exceed Number.MAX_SAFE_INTEGER.
  const scaledCost = BigInt(quantity) * BigInt(unitCost);
  return Number((scaledCost + BigInt(ONE_UNIT / 2)) / BigInt(ONE_UNIT));
}

/** An empty field is a quantity of 0, which means that the material is not used. */
export function createQuantityFieldSchema(
  decimalSeparator: DecimalSeparator,
): z.ZodType<number, string | undefined> {
  return z
    .string()
    .default('')
    .transform((quantityText, context) => {
      const result = parseDecimal(quantityText, decimalSeparator, QUANTITY_FORMAT);
      if (result.ok) return result.value;
      if (result.reason === 'empty') return 0;
      context.addIssue(QUANTITY_ERROR_MESSAGES[result.reason]);
      return z.NEVER;
    });
}
