import { createFakeSqlite } from './fake-sqlite';

describe('createFakeSqlite', () => {
  it('opens with foreign keys off, as expo-sqlite does', async () => {
    const connection = await createFakeSqlite().openConnection();

    expect(await connection.executeStatement('pragma foreign_keys', [])).toEqual([[0]]);
  });

  it('keeps only committed rows for the next connection', async () => {
    const sqlite = createFakeSqlite();
    const firstConnection = await sqlite.openConnection();
    await firstConnection.executeStatement('create table items as select 1', []);
    await firstConnection.executeStatement('begin', []);
    await firstConnection.executeStatement('insert into items values (2)', []);

    const secondConnection = await sqlite.openConnection();

    expect(await secondConnection.executeStatement('select * from items', [])).toEqual([[1]]);
  });

  it('fails only the Nth statement', async () => {
    const sqlite = createFakeSqlite();
    const connection = await sqlite.openConnection();
    sqlite.failNthStatement(2);

    const results = await Promise.allSettled(
      [1, 2, 3].map((value) => connection.executeStatement('select ?', [value])),
    );

    expect(results.map(({ status }) => status)).toEqual(['fulfilled', 'rejected', 'fulfilled']);
  });
});
