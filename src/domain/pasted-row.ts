import type { CountryCode } from 'libphonenumber-js';

import { EMPTY_CLIENT_INPUT } from './client';
import { createImportEntry, type ImportEntry } from './client-import';
import { parsePhone } from './phone';

/** The cells that a heading row names. */
export interface ListColumns {
  /** First name before last name. */
  nameIndexes: number[];
  phoneIndexes: number[];
}

const MAX_ROW_LENGTH = 10_000;

/** A line number such as "1." or "2 -". Before a phone number it needs a dot or a bracket. */
const LINE_NUMBER = /^\d{1,4}([.) -]{1,3}(?=\p{L})|[.)] (?=[+(\d]))/u;

/** A bullet or a checkbox. */
const BULLET = /^[^\p{L}\p{N}+([]{0,8}(\[[ x]\] ?)?/u;

const PHONE_LABEL = /(^| )(tel|mob|mobile|cell|phone|ph)\.?:? ?(?=[+(\d])/i;

/** Dates and e-mail addresses contain digits that are not part of a phone number. */
const NON_PHONE_PATTERN =
  /((?<![\d./-])(?:\d{4}-\d\d-\d\d|\d\d?[./-]\d\d?[./-](?:\d{4}|\d\d))(?![\d./-])|(?<![^\s@])[^\s@]{1,64}@[^\s@]{3,255})/;

/** Five or more digits with the punctuation of phone numbers between them. */
const NUMBER_PATTERN = /(\(?\+? ?\(?\p{Nd}(?:[ ().\p{Pd}/]{0,3}\p{Nd}){4,})/u;

/** After nine digits, a spaced dash, a spaced slash or a bracket starts another value. */
const NUMBER_END = /((?:\d[ ().-]{0,2}){8}\d)(?: [-–—/] | (?=\())/g;

/** In "347 123 4567 2 children", the last digits can belong to the number or to the text. */
const TRAILING_COUNT = /(\+?(?:\d[ ().-]{0,2}){8,14}\d) (\d\d?)(?= ?[\p{Ll}\p{Sc}])/u;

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
    .map((cell) =>
      cell
        .replace(PHONE_LABEL, ' ')
        .replace(NUMBER_END, '$1, ')
        .replace(/(\d{6})\.0+$/, '$1'),
    )
    .flatMap((cell) => cell.split(NON_PHONE_PATTERN))
    .flatMap((part) => (isNumberPart(part) ? part.split(NUMBER_PATTERN) : part))
    .map((part) => part.replace(/^[\s,;:|)'\p{Pd}]{1,8}|[\s,;:|(\p{Pd}]{1,8}$/gu, ''))
    .filter((part) => /[\p{L}\p{N}]/u.test(part));
}

function isTooLong(cells: string[]): boolean {
  return cells.join(' ').length > MAX_ROW_LENGTH;
}

export function containsNumber(cells: string[]): boolean {
  return !isTooLong(cells) && splitIntoParts(cells).some(isNumberPart);
}

/** Puts a comma between a number and a count after it. Returns null when both readings parse. */
function separateTrailingCount(cell: string, country: CountryCode): string | null {
  const [fullText, numberText] = TRAILING_COUNT.exec(cell) ?? [];
  if (!fullText || !numberText || parsePhone(numberText, country) === null) return cell;
  return parsePhone(fullText, country) === null ? cell.replace(TRAILING_COUNT, '$1, $2') : null;
}

function isCapitalized(word: string): boolean {
  return /^\p{Lu}/u.test(word);
}

/** The name is the first text. Two single words in the same letter case are a first and a last name. */
function findNameParts(parts: string[]): string[] {
  const nameIndex = parts.findIndex(isNamePart);
  if (nameIndex === -1) return [];
  const [name = '', nextPart = ''] = parts.slice(nameIndex);
  const hasLastName =
    isNamePart(nextPart) &&
    !(name + nextPart).includes(' ') &&
    isCapitalized(name) === isCapitalized(nextPart);
  return hasLastName ? [name, nextPart] : [name];
}

function pickCells(cells: string[], indexes: number[]): string[] {
  return indexes.flatMap((index) => cells[index] || []);
}

function rejectRow(row: string[], problem: string): ImportEntry {
  return { input: { ...EMPTY_CLIENT_INPUT, name: row.join(' ').slice(0, 80) }, problem };
}

/** Finds the name and the number in a row. Anything else in the row becomes the client's notes. */
export function parseListRow(
  row: string[],
  columns: ListColumns | null,
  country: CountryCode,
): ImportEntry {
  if (isTooLong(row)) return rejectRow(row, 'The line is too long');
  const cells = row
    .map((cell, index) => (index === 0 ? cell.replace(BULLET, '').replace(LINE_NUMBER, '') : cell))
    .map((cell) => separateTrailingCount(cell, country));
  if (!cells.every((cell) => cell !== null))
    return rejectRow(row, 'Put a comma where the phone number ends');

  const parts = splitIntoParts(cells);
  const nameParts = columns
    ? splitIntoParts(pickCells(cells, columns.nameIndexes)).filter(isNamePart)
    : findNameParts(parts);
  const phoneCells =
    columns?.phoneIndexes.length && cells.length > 1
      ? pickCells(cells, columns.phoneIndexes)
      : cells;
  const phones = phoneCells.flatMap((cell) =>
    SCIENTIFIC_NOTATION.test(cell) ? cell : splitIntoParts([cell]).filter(isNumberPart),
  );
  const phoneText = phones.find((candidate) => parsePhone(candidate, country) !== null);
  const otherParts = parts.filter((part) => part !== phoneText && !nameParts.includes(part));

  return createImportEntry(
    { name: nameParts.join(' '), phones, birthday: null, notes: otherParts.join('\n') },
    country,
  );
}
