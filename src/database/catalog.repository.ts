import { eq } from 'drizzle-orm';

import type { ArchiveChange, Material } from '@/domain/catalog';
import type { MaterialInput, ServiceDetails, ServiceInput } from '@/domain/catalog-form';
import { sortByName } from '@/domain/text';

import type { Reader, Transaction } from './database';
import { insertRows } from './insert-rows';
import { materials, serviceMaterials, services } from './schema/catalog';

/** Archived services are included. */
export async function listServices(reader: Reader): Promise<ServiceDetails[]> {
  const serviceRows = await reader.select().from(services);
  const materialRows = await reader
    .select({
      serviceId: serviceMaterials.serviceId,
      line: {
        materialId: materials.id,
        nameAtUse: materials.name,
        unitAtUse: materials.unit,
        quantity: serviceMaterials.quantity,
        costAtUse: materials.unitCost,
      },
    })
    .from(serviceMaterials)
    .innerJoin(materials, eq(materials.id, serviceMaterials.materialId))
    .where(eq(materials.archived, false));

  return sortByName(serviceRows).map((service) => ({
    ...service,
    materials: materialRows.filter((row) => row.serviceId === service.id).map((row) => row.line),
  }));
}

/** Archived materials are included. */
export async function listMaterials(reader: Reader): Promise<Material[]> {
  return sortByName(await reader.select().from(materials));
}

export async function upsertService(
  transaction: Transaction,
  serviceId: string,
  { materials: materialLines, ...columns }: ServiceInput,
): Promise<void> {
  await transaction
    .insert(services)
    .values({ ...columns, id: serviceId, archived: false })
    .onConflictDoUpdate({ target: services.id, set: columns });
  await transaction.delete(serviceMaterials).where(eq(serviceMaterials.serviceId, serviceId));
  await insertRows(
    transaction,
    serviceMaterials,
    materialLines.map(({ materialId, quantity }) => ({ serviceId, materialId, quantity })),
  );
}

export async function upsertMaterial(
  transaction: Transaction,
  materialId: string,
  columns: MaterialInput,
): Promise<void> {
  await transaction
    .insert(materials)
    .values({ ...columns, id: materialId, archived: false })
    .onConflictDoUpdate({ target: materials.id, set: columns });
}

export async function updateArchived(
  transaction: Transaction,
  { kind, id, archived }: ArchiveChange,
): Promise<void> {
  const table = kind === 'service' ? services : materials;
  await transaction.update(table).set({ archived }).where(eq(table.id, id));
}
