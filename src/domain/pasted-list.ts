import type { CountryCode } from 'libphonenumber-js';
import { parse as parseCsv } from 'papaparse';

import type { ImportEntry } from './client-import';
import { containsNumber, parseListRow, type ListColumns } from './pasted-row';
import { normalizeSearchText } from './search';
import { normalizeLine, removeInvisibleCharacters } from './text';

const MAX_LINE_COUNT = 5000;
const MAX_BYTE_COUNT = 1_000_000;

export type PastedListResult =
  { ok: true; entries: ImportEntry[] } | { ok: false; message: string };

/** Column headings as `normalizeSearchText` returns them. */
const FIRST_NAME_HEADING =
  /^((first|given|full|display|client|customer|contact)[ _]?)?names?$|^(first|client|customer|nome|nombre|prenom|vorname|cliente|имя|фио|клиент)$/;
const LAST_NAME_HEADING =
  /^(last([ _]?name)?|family[ _]?name|surname|cognome|apellidos?|nom|nachname|фамилия)$/;
const PHONE_HEADING =
  /phone|mobile|^cell|^tel\b|telefon|^(contact )?(number|numero)$|whatsapp|телефон/;
const TITLE_PATTERN =
  /:$|^#|^(my |our )?(clients?|customers?|contacts|regulars|clienti|clientes|kunden|клиенты)( list)?( \d{4})?$/;

/** Splits the text into rows of trimmed cells. Rows without a letter or a digit are dropped. */
function splitRows(pastedText: string): string[][] {
  const options = {
    delimitersToGuess: ['\t', ';', ',', '|'],
    newline: '\n' as const,
    skipEmptyLines: true,
  };
  const quotedResult = parseCsv<string[]>(pastedText, options);
  // In typed text a quotation mark is an ordinary character, and would join the following lines.
  const rows = quotedResult.errors.every((error) => error.type !== 'Quotes')
    ? quotedResult.data
    : parseCsv<string[]>(pastedText, { ...options, fastMode: true }).data;
  return rows
    .map((cells) => cells.map(normalizeLine))
    .filter((cells) => /[\p{L}\p{N}]/u.test(cells.join('')));
}

function listMatchingIndexes(headings: string[], pattern: RegExp): number[] {
  return headings.flatMap((heading, index) => (pattern.test(heading) ? index : []));
}

/** Returns the columns that a heading row names, or null when `cells` is not a heading row. */
function parseHeadingRow(cells: string[]): ListColumns | null {
  const headings = cells.map(normalizeSearchText);
  const nameIndexes = [
    ...listMatchingIndexes(headings, FIRST_NAME_HEADING),
    ...listMatchingIndexes(headings, LAST_NAME_HEADING),
  ];
  const phoneIndexes = listMatchingIndexes(headings, PHONE_HEADING);
  // In "Bea Jones, client", one cell only happens to be a heading word.
  const isHeading = nameIndexes.includes(0) || (nameIndexes.length > 0 && phoneIndexes.length > 0);
  return isHeading ? { nameIndexes, phoneIndexes } : null;
}

/** A title such as "My clients:", or headings that only a space separates. */
function isTitleRow(cells: string[]): boolean {
  const line = normalizeSearchText(cells.join(' '));
  const spacedColumns = parseHeadingRow(line.split(' '));
  return TITLE_PATTERN.test(line) || Boolean(spacedColumns?.phoneIndexes.length);
}

/** Counts the first rows that have no number, provided that two or more rows follow, all with one. */
function countLeadingTextRows(rows: string[][]): number {
  const firstNumberIndex = rows.findIndex(containsNumber);
  const remainingRows = rows.slice(firstNumberIndex);
  return remainingRows.length >= 2 && remainingRows.every(containsNumber) ? firstNumberIndex : 0;
}

function parseRows(rows: string[][], country: CountryCode): ImportEntry[] {
  const firstNumberIndex = rows.findIndex(containsNumber);
  const leadingRows = rows.slice(0, firstNumberIndex === -1 ? 1 : firstNumberIndex);
  const headingIndex = leadingRows.findIndex((cells) => parseHeadingRow(cells) !== null);
  const columns = parseHeadingRow(rows[headingIndex] ?? []);
  const leadingTextRowCount = countLeadingTextRows(rows);

  return rows.flatMap((cells, rowIndex) => {
    const isTitle =
      rowIndex === 0 && !containsNumber(cells) && (headingIndex > 0 || isTitleRow(cells));
    if (isTitle || cells.join() === rows[headingIndex]?.join()) return [];
    const entry = parseListRow(cells, rowIndex > headingIndex ? columns : null, country);
    return rowIndex < leadingTextRowCount
      ? { ...entry, problem: 'Looks like a title. If it is a client, move it down the list.' }
      : entry;
  });
}

function splitLines(pastedText: string): string[] {
  return removeInvisibleCharacters(pastedText)
    .trimEnd()
    .split(/\r\n|[\n\r\u2028\u2029]/);
}

/** Returns a refusal without parsing the list, or null within `MAX_BYTE_COUNT` and `MAX_LINE_COUNT`. */
export function checkListSize(pastedText: string): PastedListResult | null {
  if (
    pastedText.length > MAX_BYTE_COUNT ||
    new TextEncoder().encode(pastedText).length > MAX_BYTE_COUNT
  ) {
    return { ok: false, message: 'This list is over 1 MB. Paste it in smaller parts.' };
  }
  if (splitLines(pastedText).length > MAX_LINE_COUNT) {
    return { ok: false, message: 'This list is over 5,000 lines. Paste it in smaller parts.' };
  }

  return null;
}

/** Reads one client from each line of text that was typed in a note or copied from a spreadsheet. */
export function parsePastedList(pastedText: string, country: CountryCode): PastedListResult {
  const refusal = checkListSize(pastedText);
  if (refusal) return refusal;

  const entries = parseRows(splitRows(splitLines(pastedText).join('\n')), country);
  return entries.length > 0
    ? { ok: true, entries }
    : { ok: false, message: 'Paste a list with one client on each line.' };
}
