import { createFakeSqlite } from '../../test/fakes/fake-sqlite';
import { migrateDatabase } from './migrate';

const CREATE_TABLES = `create table parents (id integer primary key);--> statement-breakpoint
create table children (parent_id integer references parents on delete cascade);--> statement-breakpoint
insert into parents values (1);--> statement-breakpoint
insert into children values (1);`;

const REBUILD_PARENTS = `create table new_parents (id integer primary key, name text);--> statement-breakpoint
insert into new_parents (id) select id from parents;--> statement-breakpoint
drop table parents;--> statement-breakpoint
alter table new_parents rename to parents;`;

async function openMigratedConnection() {
  const connection = await createFakeSqlite().openConnection();
  await migrateDatabase(connection, [CREATE_TABLES]);
  return connection;
}

describe('migrateDatabase', () => {
  it('enables foreign keys', async () => {
    const connection = await openMigratedConnection();

    await expect(
      connection.executeStatement('insert into children values (2)', []),
    ).rejects.toThrow('FOREIGN KEY');
  });

  it('keeps child rows when a migration rebuilds their parent table', async () => {
    const connection = await openMigratedConnection();

    await migrateDatabase(connection, [CREATE_TABLES, REBUILD_PARENTS]);

    expect(await connection.executeStatement('select * from children', [])).toEqual([[1]]);
  });

  it.each([
    ['fails', 'delete from parents;--> statement-breakpoint\ninvalid statement'],
    ['leaves a dangling reference', 'delete from parents'],
  ])('rolls back a migration that %s', async (_, migration) => {
    const connection = await openMigratedConnection();

    await expect(migrateDatabase(connection, [CREATE_TABLES, migration])).rejects.toThrow();

    expect(await connection.executeStatement('select * from parents', [])).toEqual([[1]]);
  });

  it('rejects a database from a newer version of the app', async () => {
    const connection = await openMigratedConnection();

    await expect(migrateDatabase(connection, [])).rejects.toThrow('version=1 is newer');
  });
});
