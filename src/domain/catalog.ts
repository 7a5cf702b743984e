import { z } from 'zod';

import { amountSchema } from './money';
import { quantitySchema } from './quantity';
import { createLineSchema, idSchema, nameSchema } from './text';

export const CATEGORY_COLORS = ['blue', 'violet', 'pink', 'orange', 'teal', 'slate'] as const;

export type CategoryColor = (typeof CATEGORY_COLORS)[number];

export type CatalogKind = 'service' | 'material';

export interface ArchiveChange {
  kind: CatalogKind;
  id: string;
  archived: boolean;
}

export const MIN_DURATION_MIN = 5;
export const DEFAULT_DURATION_MIN = 60;
export const MAX_SERVICE_DURATION_MIN = 600;

export const serviceSchema = z.object({
  id: idSchema,
  name: nameSchema,
  durationMin: z.int().min(MIN_DURATION_MIN).max(MAX_SERVICE_DURATION_MIN),
  price: amountSchema,
  color: z.enum(CATEGORY_COLORS),
  archived: z.boolean(),
});

export const materialSchema = z.object({
  id: idSchema,
  name: nameSchema,
  unit: createLineSchema(20).min(1, 'Enter a unit'),
  unitCost: amountSchema,
  archived: z.boolean(),
});

/** A material that prefills each booking of a service. */
export const serviceMaterialSchema = z.object({
  serviceId: idSchema,
  materialId: idSchema,
  quantity: quantitySchema,
});

export type Service = z.infer<typeof serviceSchema>;
export type Material = z.infer<typeof materialSchema>;
export type ServiceMaterial = z.infer<typeof serviceMaterialSchema>;

/** Cycles through the colors for any non-negative `index`. */
export function getCategoryColor(index: number): CategoryColor {
  return CATEGORY_COLORS[index % CATEGORY_COLORS.length] ?? 'slate';
}
