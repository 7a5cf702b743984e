import { listDayAppointments } from '@/database/appointment-details.repository';
import type { Reader } from '@/database/database';
import { listDayPlans } from '@/database/day-plan.repository';
import { listNotesDueOn } from '@/database/note.repository';
import type { LocalDate } from '@/domain/date';
import type { DayAgenda } from '@/domain/day-timeline';

export async function getDayAgenda(reader: Reader, date: LocalDate): Promise<DayAgenda> {
  // The reads are queued together, so that the statements of other queries do not run between them.
  const [[dayPlan], appointments, notes] = await Promise.all([
    listDayPlans(reader, [date]),
    listDayAppointments(reader, date),
    listNotesDueOn(reader, date),
  ]);
  if (!dayPlan) throw new Error(`no day plan for date=${date}`);
  return { ...dayPlan, appointments, notes };
}
