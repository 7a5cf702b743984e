import { sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';

import { countRecords } from '@/domain/user-data';

import { readDeviceData } from '../../test/builders/account';
import { buildUserData, seedUserData } from '../../test/builders/user-data';
import { createTestContext } from '../../test/test-context';
import { getRecordCounts } from './user-data.repository';

/** docs/backup-format.md gives the reason for each. */
const EXCLUDED_TABLES = ['entitlements', 'recovery_copies'];
const EXCLUDED_COLUMNS = [
  'appointments.notification_id',
  'notes.notification_id',
  'clients.search_name',
  'clients.search_phone',
  'material_uses.line_cost',
  'settings.id',
  'settings.data_revision',
  'settings.account_user_id',
  'settings.account_email',
  'settings.is_sign_in_expired',
  'settings.backup_user_id',
  'settings.is_upload_approved',
  'settings.backup_etag',
  'settings.has_backup_conflict',
  'settings.pending_upload_times',
  'settings.last_backup_at',
  'settings.last_backup_attempt_at',
  'settings.changed_since',
  'settings.last_change_at',
];

describe('readUserData', () => {
  it('reads every column of every table that is not explicitly excluded', async () => {
    const device = await createTestContext();
    await seedUserData(device);
    const databaseColumns = await device.database.reader.values(sql`
      select tables.name || '.' || columns.name
      from sqlite_schema tables, pragma_table_info(tables.name) columns
      where tables.type = 'table' and tables.name not like 'sqlite_%' and tables.name not in ${EXCLUDED_TABLES}
    `);

    const snapshotColumns = Object.entries(await readDeviceData(device)).flatMap(([key, value]) => {
      const record = Array.isArray(value) ? value[0] : value;
      return Object.keys(record).map((field) => `${toSnakeCase(key)}.${toSnakeCase(field)}`);
    });

    expect([...snapshotColumns, ...EXCLUDED_COLUMNS].sort()).toEqual(databaseColumns.flat().sort());
  });
});

describe('replaceUserData', () => {
  it('leaves no previous record in any table', async () => {
    const device = await createTestContext();
    const emptyData = await readDeviceData(device);
    await seedUserData(device);

    await seedUserData(device, emptyData);

    expect(await readDeviceData(device)).toEqual(emptyData);
  });
});

describe('getRecordCounts', () => {
  it('agrees with the counts of the same data in a snapshot', async () => {
    const device = await createTestContext();
    await seedUserData(device);

    expect(await getRecordCounts(device.database.reader)).toEqual(countRecords(buildUserData()));
  });
});
