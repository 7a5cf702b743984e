import { sql } from 'drizzle-orm';
import { check, index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { APPOINTMENT_STATUSES } from '@/domain/appointment';
import { RECURRENCE_UNITS } from '@/domain/recurrence';

import { materials, services } from './catalog';
import { clients } from './clients';

export const appointmentSeries = sqliteTable(
  'appointment_series',
  {
    id: text().primaryKey(),
    firstDate: text().notNull(),
    unit: text({ enum: RECURRENCE_UNITS }).notNull(),
    interval: integer().notNull(),
  },
  () => [
    check('appointment_series_unit_check', sql`unit in ('week', 'month')`),
    check('appointment_series_interval_check', sql`interval between 1 and 12`),
  ],
);

export const appointments = sqliteTable(
  'appointments',
  {
    id: text().primaryKey(),
    clientId: text()
      .notNull()
      .references(() => clients.id),
    start: text().notNull(),
    durationMin: integer().notNull(),
    status: text({ enum: APPOINTMENT_STATUSES }).notNull(),
    price: integer().notNull(),
    reminderMin: integer(),
    comment: text().notNull(),
    seriesId: text().references(() => appointmentSeries.id),
    remindedStart: text(),
    notificationId: text(),
    updatedAt: text().notNull(),
  },
  (table) => [
    index('appointments_start_index').on(table.start),
    index('appointments_status_index').on(table.status, table.start),
    index('appointments_client_index').on(table.clientId, table.status, table.start),
    index('appointments_series_index')
      .on(table.seriesId, table.start)
      .where(sql`series_id is not null`),
    index('appointments_notification_index')
      .on(table.notificationId)
      .where(sql`notification_id is not null`),
    check('appointments_duration_check', sql`duration_min between 5 and 1440`),
    check(
      'appointments_status_check',
      sql`status in ('scheduled', 'completed', 'cancelled', 'noShow')`,
    ),
    check('appointments_price_check', sql`price >= 0`),
    check('appointments_reminder_check', sql`reminder_min >= 0`),
  ],
);

export const appointmentServices = sqliteTable(
  'appointment_services',
  {
    appointmentId: text()
      .notNull()
      .references(() => appointments.id, { onDelete: 'cascade' }),
    serviceId: text()
      .notNull()
      .references(() => services.id),
    sortIndex: integer().notNull(),
    nameAtBooking: text().notNull(),
    priceAtBooking: integer().notNull(),
    durationAtBooking: integer().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.appointmentId, table.serviceId] }),
    check('appointment_services_price_check', sql`price_at_booking >= 0`),
    check('appointment_services_duration_check', sql`duration_at_booking between 5 and 600`),
  ],
);

export const materialUses = sqliteTable(
  'material_uses',
  {
    appointmentId: text()
      .notNull()
      .references(() => appointments.id, { onDelete: 'cascade' }),
    materialId: text()
      .notNull()
      .references(() => materials.id),
    nameAtUse: text().notNull(),
    unitAtUse: text().notNull(),
    quantity: integer().notNull(),
    costAtUse: integer().notNull(),
    /** Derived with `calculateLineCost`, so that SQL totals add the same rounded values as lists. */
    lineCost: integer().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.appointmentId, table.materialId] }),
    check('material_uses_quantity_check', sql`quantity > 0`),
    check('material_uses_cost_check', sql`cost_at_use >= 0`),
  ],
);
