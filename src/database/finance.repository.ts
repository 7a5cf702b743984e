import { and, count, desc, eq, sql, type SQL } from 'drizzle-orm';

import type { AppointmentDetails } from '@/domain/appointment-details';
import type { DateRange, LocalDate } from '@/domain/date';
import type { DayTotals } from '@/domain/finance';

import { createStartCondition, selectAppointmentDetails } from './appointment-details.repository';
import type { Reader } from './database';
import { createExpenseDateCondition } from './expense.repository';
import type { Page } from './page';
import { appointments, materialUses } from './schema/appointments';
import { expenses } from './schema/expenses';

export interface MaterialTotal {
  materialId: string;
  name: string;
  unit: string;
  /** In thousandths of `unit`. */
  quantity: number;
  cost: number;
  appointmentCount: number;
}

function createCompletedCondition(range: DateRange): SQL | undefined {
  return and(eq(appointments.status, 'completed'), createStartCondition(range));
}

/** Lists the dates of `range` that have a completed appointment or an expense, in ascending order. */
export async function listDayTotals(reader: Reader, range: DateRange): Promise<DayTotals[]> {
  const rows = await reader
    .select({
      date: sql<LocalDate>`date`,
      income: sql<number>`sum(income)`,
      materialCost: sql<number>`sum(material_cost)`,
      entryCost: sql<number>`sum(entry_cost)`,
      completedCount: sql<number>`sum(completed_count)`,
    })
    .from(
      sql`(
        select
          substr(${appointments.start}, 1, 10) as date,
          ${appointments.price} as income,
          (
            select coalesce(sum(${materialUses.lineCost}), 0) from ${materialUses}
            where ${materialUses.appointmentId} = ${appointments.id}
          ) as material_cost,
          0 as entry_cost,
          1 as completed_count
        from ${appointments} where ${createCompletedCondition(range)}
        union all
        select ${expenses.date}, 0, 0, ${expenses.amount}, 0
        from ${expenses} where ${createExpenseDateCondition(range)}
      )`,
    )
    .groupBy(sql`date`)
    .orderBy(sql`date`);
  return rows.map(({ entryCost, ...day }) => ({ ...day, expenses: entryCost + day.materialCost }));
}

export function listCompletedAppointments(
  reader: Reader,
  range: DateRange,
  page: Page,
): Promise<AppointmentDetails[]> {
  return selectAppointmentDetails(reader, {
    condition: createCompletedCondition(range),
    sortOrder: 'newestFirst',
    page,
  });
}

/** Orders by cost. A material whose name or unit changed has one row for each version. */
export function listMaterialTotals(reader: Reader, range: DateRange): Promise<MaterialTotal[]> {
  const cost = sql<number>`sum(${materialUses.lineCost})`;
  return reader
    .select({
      materialId: materialUses.materialId,
      name: materialUses.nameAtUse,
      unit: materialUses.unitAtUse,
      quantity: sql<number>`sum(${materialUses.quantity})`,
      cost,
      appointmentCount: count(),
    })
    .from(appointments)
    .innerJoin(materialUses, eq(materialUses.appointmentId, appointments.id))
    .where(createCompletedCondition(range))
    .groupBy(materialUses.materialId, materialUses.nameAtUse, materialUses.unitAtUse)
    .orderBy(desc(cost));
}
