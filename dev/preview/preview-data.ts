import { deleteDatabaseAsync } from 'expo-sqlite';

import type { Dependencies } from '@/core/dependencies';
import { getLocalNow } from '@/core/device/clock';
import { DATABASE_NAME } from '@/core/device/database-connection.adapter';
import type { Reader } from '@/database/database';
import { clients } from '@/database/schema/clients';
import { settings } from '@/database/schema/settings';
import { getDate } from '@/domain/date-time';
import { createServiceContext, runEdit } from '@/services/service-context';
import { completeOnboarding } from '@/store/preferences.store';

import type { DatasetName } from '../sample-data/dataset';
import { generateDataset } from '../sample-data/generate-dataset';
import { insertDataset } from '../sample-data/insert-dataset';
import { applyLongContent } from '../sample-data/long-content';
import { setPreviewOption, usePreviewOptions, type PreviewOptions } from './preview-options.store';

const RESET_REQUEST_KEY = 'isResetRequested';
const DATASET_SEED = Number(new URLSearchParams(location.search).get('seed') ?? 1);

async function isDatabaseEmpty(reader: Reader): Promise<boolean> {
  const [settingsRow] = await reader.select({ dataRevision: settings.dataRevision }).from(settings);
  const clientRows = await reader.select({ id: clients.id }).from(clients).limit(1);
  return settingsRow?.dataRevision === 0 && clientRows.length === 0;
}

async function seedEmptyDatabase(dependencies: Dependencies, name: DatasetName): Promise<void> {
  const connection = await dependencies.openDatabaseConnection();
  const context = await createServiceContext({
    ...dependencies,
    openDatabaseConnection: async () => connection,
  });
  if (await isDatabaseEmpty(context.database.reader)) {
    const dataset = generateDataset(name, getDate(getLocalNow(context.clock)), DATASET_SEED);
    const records =
      usePreviewOptions.getState().content === 'long' ? applyLongContent(dataset) : dataset;
    await runEdit(context, (transaction) => insertDataset(transaction, records));
  }
  await connection.close();
}

/** Applies a requested reset and the `dataset` option. It must finish before the app mounts. */
export async function preparePreviewData(dependencies: Dependencies): Promise<void> {
  if (sessionStorage.getItem(RESET_REQUEST_KEY)) {
    sessionStorage.removeItem(RESET_REQUEST_KEY);
    await deleteDatabaseAsync(DATABASE_NAME);
  }
  const { dataset } = usePreviewOptions.getState();
  if (dataset === 'none') return;
  await seedEmptyDatabase(dependencies, dataset);
  completeOnboarding();
}

/** Simulates a reinstall. The database is deleted after the reload, when nothing has it open. */
export function resetPreviewData(dataset: PreviewOptions['dataset']): void {
  setPreviewOption('dataset', dataset);
  sessionStorage.setItem(RESET_REQUEST_KEY, 'true');
  localStorage.clear();
  location.reload();
}
