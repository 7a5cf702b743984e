import type { MaterialLine } from '@/domain/appointment-details';
import type { Material } from '@/domain/catalog';
import type { MaterialInput, ServiceDetails, ServiceInput } from '@/domain/catalog-form';
import { saveMaterial, saveService } from '@/services/catalog.service';
import type { ServiceContext } from '@/services/service-context';

export async function seedService(
  context: ServiceContext,
  changes: Partial<ServiceInput> = {},
): Promise<ServiceDetails> {
  const input: ServiceInput = {
    name: 'Cut',
    durationMin: 60,
    price: 5500,
    color: 'blue',
    materials: [],
    ...changes,
  };
  return { ...input, id: await saveService(context, input), archived: false };
}

export async function seedMaterial(
  context: ServiceContext,
  changes: Partial<MaterialInput> = {},
): Promise<Material> {
  const input = { name: 'Toner', unit: 'tube', unitCost: 400, ...changes };
  return { ...input, id: await saveMaterial(context, input), archived: false };
}

/** `quantity` is in thousandths. */
export function buildMaterialLine(material: Material, quantity: number): MaterialLine {
  return {
    materialId: material.id,
    nameAtUse: material.name,
    unitAtUse: material.unit,
    costAtUse: material.unitCost,
    quantity,
  };
}
