import type { CountryCode } from 'libphonenumber-js';

import { EMPTY_CLIENT_INPUT, type Client, type ClientInput } from './client';
import { parsePhone } from './phone';
import { normalizeSearchText } from './search';
import { nameSchema, normalizeLine } from './text';

/** A client read from contacts or from a pasted list. */
export interface ImportEntry {
  input: ClientInput;
  /** Why the entry cannot be imported. */
  problem: string | null;
}

export interface ImportRow extends ImportEntry {
  /** Position in the source list. */
  rowIndex: number;
  status: 'new' | 'duplicate' | 'unreadable';
}

type ClientIdentity = Pick<Client, 'name' | 'phone'>;

/** Takes the first of `phones` that parses. */
export function createImportEntry(
  { phones, ...fields }: Pick<ClientInput, 'name' | 'birthday' | 'notes'> & { phones: string[] },
  country: CountryCode,
): ImportEntry {
  const phone =
    phones.map((phoneText) => parsePhone(phoneText, country)).find((parsed) => parsed !== null) ??
    null;
  const input = { ...EMPTY_CLIENT_INPUT, ...fields, name: normalizeLine(fields.name), phone };

  if (phones.length > 0 && phone === null)
    return { input, problem: `“${phones[0]}” isn't a phone number in ${country}` };
  if (input.name === '') return { input, problem: 'There is no name' };
  if (!nameSchema.safeParse(input.name).success)
    return { input, problem: 'The name is over 80 characters' };
  return { input, problem: null };
}

/**
 * An entry is a duplicate of a client or an earlier entry that has the same number, or the same
 * name when either of them has no number.
 */
export function classifyEntries(
  entries: ImportEntry[],
  existingClients: ClientIdentity[],
): ImportRow[] {
  const namesByPhone = new Map<string, string>();
  const knownNames = new Set<string>();
  const namesWithoutPhone = new Set<string>();

  function registerClient({ name, phone }: ClientIdentity): void {
    knownNames.add(normalizeSearchText(name));
    if (phone === null) namesWithoutPhone.add(normalizeSearchText(name));
    else namesByPhone.set(phone, name);
  }

  function findDuplicateCause({ name, phone }: ClientIdentity): string | null {
    if (phone !== null && namesByPhone.has(phone))
      return `Same number as ${namesByPhone.get(phone)}`;
    const conflictingNames = phone === null ? knownNames : namesWithoutPhone;
    return conflictingNames.has(normalizeSearchText(name)) ? 'Same name as another client' : null;
  }

  existingClients.forEach(registerClient);
  return entries.map((entry, rowIndex) => {
    if (entry.problem !== null) return { ...entry, rowIndex, status: 'unreadable' };
    const problem = findDuplicateCause(entry.input);
    if (problem === null) registerClient(entry.input);
    return { ...entry, rowIndex, problem, status: problem === null ? 'new' : 'duplicate' };
  });
}
