import { sql } from 'drizzle-orm';
import { check, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { CATEGORY_COLORS } from '@/domain/catalog';

export const services = sqliteTable(
  'services',
  {
    id: text().primaryKey(),
    name: text().notNull(),
    durationMin: integer().notNull(),
    price: integer().notNull(),
    color: text({ enum: CATEGORY_COLORS }).notNull(),
    archived: integer({ mode: 'boolean' }).notNull(),
  },
  () => [
    check('services_name_check', sql`length(name) between 1 and 80`),
    check('services_duration_check', sql`duration_min between 5 and 600`),
    check('services_price_check', sql`price >= 0`),
  ],
);

export const materials = sqliteTable(
  'materials',
  {
    id: text().primaryKey(),
    name: text().notNull(),
    unit: text().notNull(),
    unitCost: integer().notNull(),
    archived: integer({ mode: 'boolean' }).notNull(),
  },
  () => [
    check('materials_name_check', sql`length(name) between 1 and 80`),
    check('materials_unit_cost_check', sql`unit_cost >= 0`),
  ],
);

export const serviceMaterials = sqliteTable(
  'service_materials',
  {
    serviceId: text()
      .notNull()
      .references(() => services.id, { onDelete: 'cascade' }),
    materialId: text()
      .notNull()
      .references(() => materials.id),
    quantity: integer().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.serviceId, table.materialId] }),
    check('service_materials_quantity_check', sql`quantity > 0`),
  ],
);
