import { z } from 'zod';

import { normalizeDigits, normalizeLine } from './text';

/** Parses a non-negative whole number in any supported script; returns null for other text. */
export function parseInteger(text: string): number | null {
  const digits = normalizeDigits(normalizeLine(text));
  return /^\d{1,9}$/.test(digits) ? Number(digits) : null;
}

/** A whole-number field from `minValue` through `maxValue`. */
export function createIntegerFieldSchema(
  minValue: number,
  maxValue: number,
): z.ZodType<number, string> {
  return z.string().transform((integerText, context) => {
    const value = parseInteger(integerText);
    if (value !== null && value >= minValue && value <= maxValue) return value;
    context.addIssue(`Enter a whole number from ${minValue} to ${maxValue}`);
    return z.NEVER;
  });
}

export function sumIntegers(values: number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

export function roundUpToMultiple(value: number, step: number): number {
  return Math.ceil(value / step) * step;
}

export function roundDownToMultiple(value: number, step: number): number {
  return Math.floor(value / step) * step;
}
