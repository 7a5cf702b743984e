import { z } from 'zod';

/** Format characters, except the two joiners that emoji and Persian or Indic words need. */
const INVISIBLE_CHARACTERS = /[\u00AD\u061C\u200B\u200E\u200F\u202A-\u202E\u2060-\u2069\uFEFF]/g;

/** Code points of the digit zero: Arabic-Indic, Persian, Devanagari, Bengali, Thai, fullwidth. */
const ZERO_CODE_POINTS = [0x0660, 0x06f0, 0x0966, 0x09e6, 0x0e50, 0xff10];

const MAX_LONG_TEXT_LENGTH = 10_000;

/** Reused, because `localeCompare` creates a collator on each call, which is slow on Hermes. */
const NAME_COLLATOR = new Intl.Collator();

export function removeInvisibleCharacters(text: string): string {
  // SQLite treats NUL as the end of a string.
  return text.replace(INVISIBLE_CHARACTERS, '').replaceAll('\u0000', '');
}

/** Returns `text` as one trimmed line with single spaces. */
export function normalizeLine(text: string): string {
  return removeInvisibleCharacters(text).normalize('NFC').replace(/\s+/g, ' ').trim();
}

/** Replaces the decimal digits of other scripts with ASCII digits. */
export function normalizeDigits(text: string): string {
  return text.replace(/\p{Nd}/gu, (digit) => {
    const codePoint = digit.charCodeAt(0);
    const zeroCodePoint = ZERO_CODE_POINTS.find(
      (zero) => codePoint >= zero && codePoint <= zero + 9,
    );
    return zeroCodePoint === undefined ? digit : String(codePoint - zeroCodePoint);
  });
}

/** Counts code points, as SQLite's `length()` does. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

export function sortByName<Item extends { name: string }>(items: Item[]): Item[] {
  return [...items].sort((first, second) => NAME_COLLATOR.compare(first.name, second.name));
}

/** Formats `count` with an English noun that has a regular plural: "1 visit", "2 visits". */
export function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

/** A single line of at most `maxLength` characters, normalized with `normalizeLine`. */
export function createLineSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .overwrite(normalizeLine)
    .refine((line) => countCharacters(line) <= maxLength, `Use ${maxLength} characters or fewer`);
}

export const longTextSchema = z
  .string()
  .overwrite(removeInvisibleCharacters)
  .trim()
  .max(MAX_LONG_TEXT_LENGTH, 'Use 10,000 characters or fewer');

export const nameSchema = createLineSchema(80).min(1, 'Enter a name');

export const idSchema = z.string().min(1).max(64);
