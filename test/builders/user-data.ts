import { replaceUserData } from '@/database/user-data.repository';
import { createErasedClient } from '@/domain/client-erasure';
import { createSnapshot, type Snapshot } from '@/domain/snapshot';
import type { UserData } from '@/domain/user-data';
import { runEdit, type ServiceContext } from '@/services/service-context';

import { generateDataset } from '../../dev/sample-data/generate-dataset';

const TIMESTAMP = '2027-01-11T18:05:00.000Z';

/** The demo data set with a template, a deleted client and an erased client: no table is empty. */
export function buildUserData(): UserData {
  const dataset = generateDataset('demo', '2027-01-12', 1);
  const [firstClient, secondClient, ...otherClients] = dataset.clients;
  return {
    ...dataset,
    clients: [
      { ...firstClient, deleted: true },
      createErasedClient(secondClient, TIMESTAMP),
      ...otherClients,
    ],
    messageTemplates: [{ kind: 'birthday', text: 'Many happy returns, {name}!' }],
  };
}

export function buildSnapshot(): Snapshot {
  return createSnapshot(buildUserData(), TIMESTAMP);
}

export function seedUserData(context: ServiceContext, data = buildUserData()): Promise<void> {
  return runEdit(context, (transaction) => replaceUserData(transaction, data));
}
