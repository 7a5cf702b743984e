import type { MaterialLine } from './appointment-details';
import type { Material } from './catalog';

/** A material that can be given a quantity. */
export type MaterialOption = Omit<MaterialLine, 'quantity'>;

/** Offers the active materials. A material in `lines` keeps its copied values, even if archived. */
export function listMaterialOptions(
  catalogMaterials: Material[],
  lines: MaterialLine[],
): MaterialOption[] {
  return catalogMaterials.flatMap((material) => {
    const existingLine = lines.find((line) => line.materialId === material.id);
    if (existingLine) return existingLine;
    if (material.archived) return [];
    return {
      materialId: material.id,
      nameAtUse: material.name,
      unitAtUse: material.unit,
      costAtUse: material.unitCost,
    };
  });
}

function getQuantity(lines: MaterialLine[], materialId: string): number {
  return lines.find((line) => line.materialId === materialId)?.quantity ?? 0;
}

/** Adds the quantities of a material that is in both lists. */
export function addMaterialLines(
  lines: MaterialLine[],
  addedLines: MaterialLine[],
): MaterialLine[] {
  return [
    ...lines.map((line) => ({
      ...line,
      quantity: line.quantity + getQuantity(addedLines, line.materialId),
    })),
    ...addedLines.filter((line) => getQuantity(lines, line.materialId) === 0),
  ];
}

/** Drops a line when nothing of its quantity remains. */
export function subtractMaterialLines(
  lines: MaterialLine[],
  subtractedLines: MaterialLine[],
): MaterialLine[] {
  return lines
    .map((line) => ({
      ...line,
      quantity: line.quantity - getQuantity(subtractedLines, line.materialId),
    }))
    .filter((line) => line.quantity > 0);
}
