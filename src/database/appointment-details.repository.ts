import { and, asc, desc, eq, getTableColumns, gte, lt, sql, type SQL } from 'drizzle-orm';

import type { AppointmentStatus } from '@/domain/appointment';
import type { AppointmentDetails, MaterialLine, ServiceLine } from '@/domain/appointment-details';
import { addDays, createDateRange, type DateRange, type LocalDate } from '@/domain/date';
import type { LocalDateTime } from '@/domain/date-time';
import { splitSpanByDate } from '@/domain/time-span';

import { visibleClientColumns } from './client-expressions';
import type { Reader } from './database';
import type { Page } from './page';
import { appointments, appointmentServices, materialUses } from './schema/appointments';
import { services } from './schema/catalog';
import { clients } from './schema/clients';

interface AppointmentSelection {
  condition: SQL | undefined;
  sortOrder: 'oldestFirst' | 'newestFirst';
  page?: Page;
}

/** A negative LIMIT means no limit in SQLite. */
const ALL_ROWS: Page = { offset: 0, limit: -1 };

const detailsColumns = {
  ...getTableColumns(appointments),
  client: visibleClientColumns,
  services: sql`(
    select json_group_array(json_object(
      'serviceId', ${appointmentServices.serviceId},
      'nameAtBooking', ${appointmentServices.nameAtBooking},
      'priceAtBooking', ${appointmentServices.priceAtBooking},
      'durationAtBooking', ${appointmentServices.durationAtBooking},
      'color', ${services.color}
    ) order by ${appointmentServices.sortIndex})
    from ${appointmentServices} join ${services} on ${services.id} = ${appointmentServices.serviceId}
    where ${appointmentServices.appointmentId} = ${appointments.id}
  )`.mapWith((json: string): ServiceLine[] => JSON.parse(json)),
  materials: sql`(
    select json_group_array(json_object(
      'materialId', ${materialUses.materialId},
      'nameAtUse', ${materialUses.nameAtUse},
      'unitAtUse', ${materialUses.unitAtUse},
      'quantity', ${materialUses.quantity},
      'costAtUse', ${materialUses.costAtUse}
    ) order by ${materialUses.nameAtUse})
    from ${materialUses}
    where ${materialUses.appointmentId} = ${appointments.id}
  )`.mapWith((json: string): MaterialLine[] => JSON.parse(json)),
};

/** Reads appointments with their client, services and materials in one statement. */
export function selectAppointmentDetails(
  reader: Reader,
  { condition, sortOrder, page = ALL_ROWS }: AppointmentSelection,
): Promise<AppointmentDetails[]> {
  return reader
    .select(detailsColumns)
    .from(appointments)
    .innerJoin(clients, eq(clients.id, appointments.clientId))
    .where(condition)
    .orderBy(sortOrder === 'oldestFirst' ? asc(appointments.start) : desc(appointments.start))
    .limit(page.limit)
    .offset(page.offset);
}

/** Matches the appointments that start in `range`. */
export function createStartCondition(range: DateRange): SQL | undefined {
  return and(gte(appointments.start, range.startDate), lt(appointments.start, range.endDate));
}

export async function findAppointment(
  reader: Reader,
  appointmentId: string,
): Promise<AppointmentDetails | null> {
  const [appointment] = await selectAppointmentDetails(reader, {
    condition: eq(appointments.id, appointmentId),
    sortOrder: 'oldestFirst',
  });
  return appointment ?? null;
}

/** Lists the appointments of any status that occupy part of `date`, overnight ones included. */
export async function listDayAppointments(
  reader: Reader,
  date: LocalDate,
): Promise<AppointmentDetails[]> {
  const candidates = await selectAppointmentDetails(reader, {
    condition: createStartCondition(createDateRange(addDays(date, -1), 2)),
    sortOrder: 'oldestFirst',
  });
  return candidates.filter((appointment) =>
    splitSpanByDate(appointment).some((part) => part.date === date),
  );
}

export function listScheduledAppointments(
  reader: Reader,
  range: DateRange,
): Promise<AppointmentDetails[]> {
  return selectAppointmentDetails(reader, {
    condition: and(eq(appointments.status, 'scheduled'), createStartCondition(range)),
    sortOrder: 'oldestFirst',
  });
}

export function listClientAppointments(
  reader: Reader,
  clientId: string,
  page: Page,
): Promise<AppointmentDetails[]> {
  return selectAppointmentDetails(reader, {
    condition: eq(appointments.clientId, clientId),
    sortOrder: 'newestFirst',
    page,
  });
}

/** Returns the client's latest appointment with `status`, optionally before `beforeStart`. */
export async function findLatestAppointment(
  reader: Reader,
  filter: { clientId: string; status: AppointmentStatus; beforeStart?: LocalDateTime },
): Promise<AppointmentDetails | null> {
  const [appointment] = await selectAppointmentDetails(reader, {
    condition: and(
      eq(appointments.clientId, filter.clientId),
      eq(appointments.status, filter.status),
      filter.beforeStart === undefined ? undefined : lt(appointments.start, filter.beforeStart),
    ),
    sortOrder: 'newestFirst',
    page: { offset: 0, limit: 1 },
  });
  return appointment ?? null;
}
