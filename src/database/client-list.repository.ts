import { and, desc, eq, inArray, or, sql, type SQL } from 'drizzle-orm';

import type { Client } from '@/domain/client';
import type { LocalDateTime } from '@/domain/date-time';
import { parsePhoneSearchDigits } from '@/domain/phone';
import { normalizeSearchText } from '@/domain/search';

import {
  birthdayMonth,
  decodeMedianIntervalDays,
  lastAppointmentStart,
} from './client-expressions';
import type { Reader } from './database';
import { getDayNumberInSql } from './date-time-sql';
import type { Page } from './page';
import { appointments } from './schema/appointments';
import { clients } from './schema/clients';

export interface ClientListItem extends Pick<
  Client,
  'id' | 'name' | 'phone' | 'birthday' | 'channel'
> {
  /** Start of the latest completed appointment. */
  lastAppointmentStart: LocalDateTime | null;
}

export interface ClientListOptions {
  searchText: string;
  /** `recentActivity` is like `lastAppointment`, but ranks a new client by the date of creation. */
  sortOrder: 'name' | 'lastAppointment' | 'recentActivity';
}

export interface ClientStatistics {
  totalSpent: number;
  completedCount: number;
  noShowCount: number;
  medianIntervalDays: number | null;
}

const isCompleted = eq(appointments.status, 'completed');

export const clientListColumns = {
  id: clients.id,
  name: clients.name,
  phone: clients.phone,
  birthday: clients.birthday,
  channel: clients.channel,
  lastAppointmentStart,
};

const SORT_KEYS: Record<ClientListOptions['sortOrder'], SQL[]> = {
  name: [],
  lastAppointment: [desc(lastAppointmentStart)],
  recentActivity: [desc(sql`coalesce(${lastAppointmentStart}, ${clients.createdAt})`)],
};

/** Matches every word of the name, or the digits of the number. `instr` has no wildcards. */
function createSearchCondition(searchText: string): SQL | undefined {
  const words = normalizeSearchText(searchText).split(' ');
  const phoneDigits = parsePhoneSearchDigits(searchText);
  return or(
    and(...words.map((word) => sql`instr(${clients.searchName}, ${word}) > 0`)),
    phoneDigits === null ? undefined : sql`instr(${clients.searchPhone}, ${phoneDigits}) > 0`,
  );
}

export function listClients(
  reader: Reader,
  options: ClientListOptions,
  page: Page,
): Promise<ClientListItem[]> {
  return reader
    .select(clientListColumns)
    .from(clients)
    .where(and(eq(clients.deleted, false), createSearchCondition(options.searchText)))
    .orderBy(...SORT_KEYS[options.sortOrder], clients.searchName, clients.id)
    .limit(page.limit)
    .offset(page.offset);
}

/** Lists the clients whose birthday is in one of `months`, where 1 is January. */
export function listClientsByBirthdayMonth(
  reader: Reader,
  months: number[],
): Promise<ClientListItem[]> {
  return reader
    .select(clientListColumns)
    .from(clients)
    .where(and(eq(clients.deleted, false), inArray(birthdayMonth, months)))
    .orderBy(clients.searchName);
}

export async function getClientStatistics(
  reader: Reader,
  clientId: string,
): Promise<ClientStatistics> {
  const [statistics] = await reader
    .select({
      totalSpent: sql<number>`coalesce(sum(${appointments.price}) filter (where ${isCompleted}), 0)`,
      completedCount: sql<number>`count(*) filter (where ${isCompleted})`,
      noShowCount: sql<number>`count(*) filter (where ${eq(appointments.status, 'noShow')})`,
      medianIntervalDays:
        sql`json_group_array(${getDayNumberInSql(appointments.start)}) filter (where ${isCompleted})`.mapWith(
          decodeMedianIntervalDays,
        ),
    })
    .from(appointments)
    .where(eq(appointments.clientId, clientId));
  if (!statistics) throw new Error(`aggregate query returned no row for clientId=${clientId}`);
  return statistics;
}
