import fc from 'fast-check';

import { buildSnapshot } from '../../test/builders/user-data';
import { parseSnapshot, serializeSnapshot, SnapshotError } from './snapshot';

const snapshot = buildSnapshot();

function getParseOutcome(content: unknown): string {
  try {
    parseSnapshot(content);
    return 'valid';
  } catch (error) {
    if (error instanceof SnapshotError) return error.reason;
    throw error;
  }
}

/** Generates the valid snapshot with one field of one record replaced by any JSON value. */
const corruptedSnapshotArbitrary = fc
  .constantFrom(...Object.keys(snapshot).filter((key) => Array.isArray(snapshot[key])))
  .chain((key) =>
    fc
      .tuple(fc.constantFrom(...Object.keys(snapshot[key][0])), fc.jsonValue())
      .map(([field, value]) => ({ ...snapshot, [key]: [{ ...snapshot[key][0], [field]: value }] })),
  );

describe('parseSnapshot', () => {
  it('returns a valid snapshot unchanged', () => {
    expect(parseSnapshot(JSON.parse(serializeSnapshot(snapshot)))).toEqual(snapshot);
  });

  it.each([
    ['an empty object', {}],
    ['null', null],
    ['a missing table', { ...snapshot, notes: undefined }],
    ['one invalid row', { ...snapshot, expenses: [{ ...snapshot.expenses[0], amount: -1 }] }],
    ['version 0', { ...snapshot, schemaVersion: 0 }],
  ])('rejects %s', (_, content) => {
    expect(getParseOutcome(content)).toBe('invalidContent');
  });

  it('reports a newer version before it validates the records', () => {
    expect(getParseOutcome({ schemaVersion: 2 })).toBe('newerVersion');
  });

  it.each([
    ['any JSON value', fc.jsonValue()],
    ['any value in any field', corruptedSnapshotArbitrary],
  ])('returns a snapshot or throws SnapshotError for %s', (_, arbitrary) => {
    fc.assert(
      fc.property(arbitrary, (content) => {
        expect(['valid', 'invalidContent']).toContain(getParseOutcome(content));
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});
