import { sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';

import { createTestContext } from '../../test/test-context';
import { generateDataset } from './generate-dataset';
import { insertDataset } from './insert-dataset';

it.each(['demo', 'typical'] as const)('stores every record of %s', async (name) => {
  const { database } = await createTestContext();
  const dataset = generateDataset(name, '2027-01-12', 1);

  await database.runTransaction((transaction) => insertDataset(transaction, dataset));

  for (const [key, records] of Object.entries(dataset)) {
    const rows = await database.reader.values(
      sql`select 1 from ${sql.identifier(toSnakeCase(key))}`,
    );
    expect({ key, rowCount: rows.length }).toEqual({
      key,
      rowCount: Array.isArray(records) ? records.length : 1,
    });
  }
});
