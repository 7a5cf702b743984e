import { z } from 'zod';

import { materialUseSchema } from './appointment';
import type { MaterialLine } from './appointment-details';
import { materialSchema, serviceSchema, type Material, type Service } from './catalog';
import type { DecimalSeparator } from './decimal';
import { createAmountFieldSchema } from './money';

/** A service with its default materials at their current names and costs. */
export interface ServiceDetails extends Service {
  materials: MaterialLine[];
}

export type ServiceInput = Omit<ServiceDetails, 'id' | 'archived'>;
export type MaterialInput = Omit<Material, 'id' | 'archived'>;

export interface ServiceFormValues extends Omit<ServiceInput, 'price'> {
  price: string;
}

export interface MaterialFormValues extends Omit<MaterialInput, 'unitCost'> {
  unitCost: string;
}

export function createServiceFormSchema(
  decimalSeparator: DecimalSeparator,
): z.ZodType<ServiceInput, ServiceFormValues> {
  return serviceSchema.pick({ name: true, durationMin: true, color: true }).extend({
    price: createAmountFieldSchema(decimalSeparator),
    materials: z.array(materialUseSchema.omit({ appointmentId: true })),
  });
}

export function createMaterialFormSchema(
  decimalSeparator: DecimalSeparator,
): z.ZodType<MaterialInput, MaterialFormValues> {
  return materialSchema
    .pick({ name: true, unit: true })
    .extend({ unitCost: createAmountFieldSchema(decimalSeparator) });
}
