import fc from 'fast-check';

import { clientSchema } from './client';
import { parsePastedList } from './pasted-list';

function parseEntries(pastedText: string) {
  return parsePastedList(pastedText, 'GB').entries;
}

describe('parsePastedList', () => {
  it.each([
    ['tabs', 'Inés García\t07700 900118\nMei Tanaka\t07700 900264'],
    ['commas and CRLF', 'Inés García,07700900118\r\nMei Tanaka, 07700900264\r\n'],
    ['semicolons and blank lines', '\nInés García;07700 900118\n\n;\nMei Tanaka;+44 7700 900264'],
    ['spaces in either order', 'Inés García 07700 900118\n07700 900264 Mei Tanaka'],
    ['mixed separators', 'Inés García - (07700) 900-118\nMei Tanaka:\t0044 7700 900264'],
    ['a title and bullets', 'My clients\n• Inés García, 07700 900118\n- Mei Tanaka, 07700 900264'],
    ['numbered lines', '1. Inés García 07700 900118\n2) 07700 900264 Mei Tanaka'],
    ['headings with a space', 'Name Phone\nInés García 07700 900118\nMei Tanaka 07700 900264'],
    [
      'a title above headings',
      '\uFEFFSpring 2027\n"Mobile","Name"\n"7700900118.0","Inés García"\n"07700 900264","Mei Tanaka"',
    ],
    [
      'name columns and an id',
      'ID\tLast name\tFirst name\tPhone\n1000001\tGarcía\tInés\t07700900118\n1000002\tTanaka\tMei\t07700900264',
    ],
    ['checkboxes and labels', '☐ Inés García tel: 07700 900118\n2 - Mei Tanaka mob 07700 900264'],
    [
      'digits after the number',
      'Inés García 07700 900118 6 weeks\nMei Tanaka 07700 900264 / 07700 900456',
    ],
    [
      'a heading word in a cell',
      'Client Number,Name,Phone,Type\n10234,Inés García,07700900118,client\n10235,Mei Tanaka,07700900264,client',
    ],
    ['name columns without headings', 'Inés,García,07700900118\nMei,Tanaka,07700900264'],
    [
      'dates and e-mail addresses',
      'Inés García,14/03/1990,07700900118\nMei Tanaka,mei12345@example.com,07700900264',
    ],
    [
      'invisible characters',
      'Ine\u0301s\u00A0García \u202D07700\u00A0900118\u202C\nMei  Tanaka 07700\u2011900264',
    ],
  ])('reads a list with %s', (_, pastedText) => {
    expect(parseEntries(pastedText)).toMatchObject([
      { input: { name: 'Inés García', phone: '+447700900118' }, problem: null },
      { input: { name: 'Mei Tanaka', phone: '+447700900264' }, problem: null },
    ]);
  });

  it('reads a name without a number', () => {
    expect(parseEntries('Mei Tanaka')).toMatchObject([
      { input: { name: 'Mei Tanaka', phone: null }, problem: null },
    ]);
  });

  it('flags an unknown first line above rows that all have a number', () => {
    const [firstEntry] = parseEntries('Spring 2027\nInés 07700 900118\nMei 07700 900264');

    expect(firstEntry.problem).toMatch(/^Looks like a title/);
  });

  it.each([
    ['Anna 07700 900118\nBea Jones, client\nMei 07700 900264', ['Anna', 'Bea Jones', 'Mei']],
    ['Anna new client\nMei', ['Anna new client', 'Mei']],
    ['Anna, balayage, 07700 900118', ['Anna']],
  ])('reads every name in %j', (pastedText, expectedNames) => {
    expect(parseEntries(pastedText).map(({ input }) => input.name)).toEqual(expectedNames);
  });

  it('ends a number of variable length at a spaced dash', () => {
    expect(parsePastedList('Bea 0171 2345679 - 45€', 'DE').entries).toMatchObject([
      { input: { phone: '+491712345679', notes: '45€' } },
    ]);
  });

  it('asks where a number ends when two readings are possible', () => {
    expect(parsePastedList('Giulia 347 123 4567 2 figli', 'IT').entries).toMatchObject([
      { problem: 'Put a comma where the phone number ends' },
    ]);
  });

  it('keeps the rest of a line as notes', () => {
    expect(parseEntries('Mei Tanaka 07700 900264 prefers mornings')).toMatchObject([
      { input: { notes: 'prefers mornings' } },
    ]);
  });

  it('does not join lines after an unclosed quotation mark', () => {
    expect(parseEntries('"Mei, 07700 900264\nInés, 07700 900118')).toHaveLength(2);
  });

  it.each([
    ['Mei 12345', "“12345” isn't a phone number in GB"],
    ['Mei\t4.47701E+11', "“4.47701E+11” isn't a phone number in GB"],
    ['07700 900264', 'There is no name'],
    ['a@'.repeat(20_000), 'The line is too long'],
    ['a'.repeat(81), 'The name is over 80 characters'],
  ])('gives the cause for unreadable line %#', (pastedText, expectedProblem) => {
    expect(parseEntries(pastedText)).toMatchObject([{ problem: expectedProblem }]);
  });

  it('accepts 5,000 lines', () => {
    expect(parseEntries('Mei\n'.repeat(5000))).toHaveLength(5000);
  });

  it.each([
    ['5,000 lines', 'Mei\n'.repeat(5001)],
    ['1 MB', 'я'.repeat(500_001)],
  ])('refuses more than %s', (limitText, pastedText) => {
    expect(parsePastedList(pastedText, 'GB')).toEqual({
      ok: false,
      message: expect.stringContaining(`over ${limitText}`),
    });
  });

  it('returns a valid client or a cause for any text', () => {
    const inputSchema = clientSchema.pick({ name: true, phone: true, notes: true });
    const fragment = fc.oneof(
      fc.constantFrom('\n', '\t', ',', ';', '"', 'Name', '07700 900264'),
      fc.string({ unit: 'binary' }),
    );
    fc.assert(
      fc.property(fc.array(fragment), (fragments) => {
        const readableEntries = (parseEntries(fragments.join('')) ?? []).filter(
          ({ problem }) => problem === null,
        );
        expect(
          readableEntries.filter(({ input }) => !inputSchema.safeParse(input).success),
        ).toEqual([]);
      }),
      { seed: 1, numRuns: 1000 },
    );
  });
});
