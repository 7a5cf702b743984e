import type { Transaction } from '@/database/database';
import { replaceUserData } from '@/database/user-data.repository';

import type { Dataset } from './dataset';

/** Replaces all user data in a migrated database. */
export function insertDataset(transaction: Transaction, dataset: Dataset): Promise<void> {
  return replaceUserData(transaction, { ...dataset, messageTemplates: [] });
}
