import type { MaterialUse } from '@/domain/appointment';
import type { Client } from '@/domain/client';
import { createPhoneSearchText } from '@/domain/phone';
import { calculateLineCost } from '@/domain/quantity';
import { normalizeSearchText } from '@/domain/search';

import { materialUses } from './schema/appointments';
import { clients } from './schema/clients';

/** Adds the columns that are computed from a client's name and phone. */
export function createClientRow(client: Client): typeof clients.$inferInsert {
  return {
    ...client,
    searchName: normalizeSearchText(client.name),
    searchPhone: client.phone === null ? '' : createPhoneSearchText(client.phone),
  };
}

/** Adds the column that is computed from a material use's quantity and unit cost. */
export function createMaterialUseRow(materialUse: MaterialUse): typeof materialUses.$inferInsert {
  return {
    ...materialUse,
    lineCost: calculateLineCost(materialUse.quantity, materialUse.costAtUse),
  };
}
