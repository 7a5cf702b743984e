import type { CountryCode } from 'libphonenumber-js';

import { createImportEntry, type ImportEntry } from './client-import';

/** The cells that a heading row names. */
export interface ListColumns {
  /** First name before last name. */
  nameIndexes: number[];
  phoneIndexes: number[];
}

const LIST_MARKER = /^(\d{1,4}[.)]\s*(?=\p{L})|\d{1,4}[.)]\s+(?=[+(\d])|[-*•–—]\s*(\[[ x]\]\s*)?)/u;

/** Dates and e-mail addresses contain digits that are not part of a phone number. */
const NON_PHONE_PATTERN =
  /((?<![\d./-])(?:\d{4}-\d\d-\d\d|\d\d?[./-]\d\d?[./-](?:\d{4}|\d\d))(?![\d./-])|[^\s@]{1,64}@\S+\.\S+)/;

/** Five or more digits with the punctuation of phone numbers between them. */
const NUMBER_PATTERN = /(\(?\+? ?\(?\p{Nd}(?:[ ().\p{Pd}/]{0,3}\p{Nd}){4,})/u;

/** What a spreadsheet shows for a long number in a narrow column: 4.47701E+11. */
const SCIENTIFIC_NOTATION = /\dE\+\d/i;

function isNumberPart(part: string): boolean {
  return !NON_PHONE_PATTERN.test(part) && NUMBER_PATTERN.test(part);
}

function isNamePart(part: string): boolean {
  return /\p{L}/u.test(part) && !NON_PHONE_PATTERN.test(part);
}

/** Splits cells into parts that are each a number, a date, an e-mail address or other text. */
function splitIntoParts(cells: string[]): string[] {
  return cells
    .flatMap((cell) => cell.replace(/(\d{6})\.0+$/, '$1').split(NON_PHONE_PATTERN))
    .flatMap((part) => (isNumberPart(part) ? part.split(NUMBER_PATTERN) : part))
    .map((part) => part.replace(/^[\s,;:|)'\p{Pd}]{1,8}|[\s,;:|(\p{Pd}]{1,8}$/gu, ''))
    .filter((part) => /[\p{L}\p{N}]/u.test(part));
}

export function containsNumber(cells: string[]): boolean {
  return splitIntoParts(cells).some(isNumberPart);
}

/** The name is the first text. One word followed by one more word is a first and a last name. */
function findNameParts(parts: string[]): string[] {
  const nameIndex = parts.findIndex(isNamePart);
  if (nameIndex === -1) return [];
  const firstTwoParts = parts.slice(nameIndex, nameIndex + 2);
  return firstTwoParts.every((part) => isNamePart(part) && !part.includes(' '))
    ? firstTwoParts
    : firstTwoParts.slice(0, 1);
}

function pickCells(cells: string[], indexes: number[]): string[] {
  return indexes.flatMap((index) => cells[index] || []);
}

/** Finds the name and the number in a row. Anything else in the row becomes the client's notes. */
export function parseListRow(
  row: string[],
  columns: ListColumns | null,
  country: CountryCode,
): ImportEntry {
  const cells = row.map((cell, index) => (index === 0 ? cell.replace(LIST_MARKER, '') : cell));
  const parts = splitIntoParts(cells);
  const nameParts = columns
    ? splitIntoParts(pickCells(cells, columns.nameIndexes)).filter(isNamePart)
    : findNameParts(parts);
  const phoneCells =
    columns?.phoneIndexes.length && cells.length > 1
      ? pickCells(cells, columns.phoneIndexes)
      : cells;
  const numberText =
    phoneCells.find((cell) => SCIENTIFIC_NOTATION.test(cell)) ??
    splitIntoParts(phoneCells).find(isNumberPart);
  const otherParts = parts.filter((part) => part !== numberText && !nameParts.includes(part));

  return createImportEntry(
    {
      name: nameParts.join(' '),
      phones: numberText === undefined ? [] : [numberText],
      birthday: null,
      notes: otherParts.join('\n'),
    },
    country,
  );
}
