import { updateArchived, upsertMaterial, upsertService } from '@/database/catalog.repository';
import type { ArchiveChange } from '@/domain/catalog';
import type { MaterialInput, ServiceInput } from '@/domain/catalog-form';

import { runEdit, type ServiceContext } from './service-context';

/** Creates the service when `serviceId` is undefined. Resolves to the service's id. */
export async function saveService(
  context: ServiceContext,
  input: ServiceInput,
  serviceId = context.generateId(),
): Promise<string> {
  await runEdit(context, (transaction) => upsertService(transaction, serviceId, input));
  return serviceId;
}

/** Creates the material when `materialId` is undefined. Resolves to the material's id. */
export async function saveMaterial(
  context: ServiceContext,
  input: MaterialInput,
  materialId = context.generateId(),
): Promise<string> {
  await runEdit(context, (transaction) => upsertMaterial(transaction, materialId, input));
  return materialId;
}

export function changeArchived(context: ServiceContext, change: ArchiveChange): Promise<void> {
  return runEdit(context, (transaction) => updateArchived(transaction, change));
}
