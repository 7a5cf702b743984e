import type { Material, Service, ServiceMaterial } from '@/domain/catalog';
import { ONE_UNIT } from '@/domain/quantity';

function createService(
  id: string,
  name: string,
  durationMin: number,
  price: number,
  color: Service['color'],
): Service {
  return { id: `service-${id}`, name, durationMin, price, color, archived: false };
}

function createMaterial(id: string, name: string, unit: string, unitCost: number): Material {
  return { id: `material-${id}`, name, unit, unitCost, archived: false };
}

export const SERVICES = {
  cut: createService('cut', 'Cut and finish', 60, 5500, 'blue'),
  blowDry: createService('blow-dry', 'Blow-dry', 60, 4000, 'teal'),
  balayage: createService('balayage', 'Balayage', 90, 13000, 'violet'),
  highlights: createService('highlights', 'Highlights', 165, 14500, 'violet'),
  rootColor: createService('root-color', 'Root colour', 90, 8000, 'pink'),
  gloss: createService('gloss', 'Gloss', 30, 3000, 'pink'),
  keratin: createService('keratin', 'Keratin smoothing', 180, 18000, 'orange'),
  treatment: createService('treatment', 'Bond treatment', 30, 2500, 'orange'),
  clipperCut: createService('clipper-cut', 'Clipper cut', 45, 2800, 'slate'),
  perm: { ...createService('perm', 'Perm', 120, 9000, 'slate'), archived: true },
};

const MATERIALS = {
  lightener: createMaterial('lightener', 'Clay lightener', 'g', 9),
  toner: createMaterial('toner', 'Gloss toner', 'ml', 14),
  color: createMaterial('color', 'Permanent colour', 'tube', 850),
  developer: createMaterial('developer', 'Developer 20 vol', 'ml', 1),
  foils: createMaterial('foils', 'Foils', 'pcs', 4),
  keratin: createMaterial('keratin', 'Keratin solution', 'ml', 32),
  bondBuilder: createMaterial('bond-builder', 'Bond builder', 'ml', 22),
};

export const MATERIAL_LIST = Object.values(MATERIALS);

const DEFAULT_UNIT_COUNTS: [Service, Material, number][] = [
  [SERVICES.balayage, MATERIALS.lightener, 60],
  [SERVICES.highlights, MATERIALS.lightener, 80],
  [SERVICES.highlights, MATERIALS.foils, 70],
  [SERVICES.rootColor, MATERIALS.color, 0.5],
  [SERVICES.rootColor, MATERIALS.developer, 45],
  [SERVICES.gloss, MATERIALS.toner, 30],
  [SERVICES.keratin, MATERIALS.keratin, 60],
  [SERVICES.treatment, MATERIALS.bondBuilder, 15],
];

export const DEFAULT_MATERIALS = DEFAULT_UNIT_COUNTS.map(([service, material, unitCount]) => ({
  service,
  material,
  quantity: unitCount * ONE_UNIT,
}));

export const SERVICE_MATERIALS: ServiceMaterial[] = DEFAULT_MATERIALS.map(
  ({ service, material, quantity }) => ({
    serviceId: service.id,
    materialId: material.id,
    quantity,
  }),
);
