import { normalizeLine } from './text';

/** Letters and punctuation that Unicode decomposition does not reduce to a base character. */
const CHARACTER_REPLACEMENTS: Record<string, string> = {
  æ: 'ae',
  đ: 'd',
  ð: 'd',
  ħ: 'h',
  ı: 'i',
  ł: 'l',
  ø: 'o',
  œ: 'oe',
  ß: 'ss',
  þ: 'th',
  ς: 'σ',
  '’': "'",
  '‘': "'",
  ʼ: "'",
};

/** Removes case and accents in every script, because SQLite folds ASCII only. */
export function normalizeSearchText(text: string): string {
  const baseText = normalizeLine(text)
    .normalize('NFKD')
    .toLowerCase()
    .replace(/\p{Mn}/gu, '');
  return Array.from(baseText, (character) => CHARACTER_REPLACEMENTS[character] ?? character).join(
    '',
  );
}
