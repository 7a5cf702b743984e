import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { isDeepStrictEqual } from 'node:util';

import { generateSQLiteDrizzleJson } from 'drizzle-kit/api';

import drizzleConfig from '../drizzle.config';

const SCHEMA_DIRECTORY = 'src/database/schema';
const SNAPSHOT_DIRECTORY = `${drizzleConfig.out}/meta`;

type TablesByName = Record<string, unknown>;

async function readSchemaTables(): Promise<TablesByName> {
  const schemaModules = await Promise.all(
    readdirSync(SCHEMA_DIRECTORY).map(
      (fileName) => import(pathToFileURL(path.join(SCHEMA_DIRECTORY, fileName)).href),
    ),
  );
  const { tables } = await generateSQLiteDrizzleJson(
    Object.assign({}, ...schemaModules),
    undefined,
    drizzleConfig.casing,
  );
  // Serializing drops undefined properties, as the stored snapshot does.
  return JSON.parse(JSON.stringify(tables));
}

function readMigratedTables(): TablesByName {
  const snapshotNames = readdirSync(SNAPSHOT_DIRECTORY).filter((name) =>
    name.endsWith('_snapshot.json'),
  );
  return JSON.parse(readFileSync(`${SNAPSHOT_DIRECTORY}/${snapshotNames.sort().at(-1)}`, 'utf8'))
    .tables;
}

async function checkMigrations(): Promise<void> {
  const schemaTables = await readSchemaTables();
  const migratedTables = readMigratedTables();
  const changedNames = Object.keys({ ...schemaTables, ...migratedTables }).filter(
    (name) => !isDeepStrictEqual(schemaTables[name], migratedTables[name]),
  );
  if (changedNames.length > 0) {
    throw new Error(
      `tables ${changedNames.join(', ')} differ from the last migration; run "npm run generate:migration -- --name <name>"`,
    );
  }
}

void checkMigrations();
