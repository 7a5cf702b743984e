import { countDaysBetween, type LocalDate } from '@/domain/date';
import { getDate } from '@/domain/date-time';

import { MATERIAL_LIST, SERVICE_MATERIALS, SERVICES } from './catalog';
import type { Dataset, DatasetName } from './dataset';
import { createDemoHistory } from './demo-history';
import { createExpenses } from './expenses';
import { createMailings } from './mailings';
import { createNotes } from './notes';
import { generateRandomHistory, type HistorySize } from './random-history';
import { createSchedule } from './schedule';

const HISTORY_SIZES: Record<'typical' | 'large', HistorySize> = {
  typical: { clientCount: 300, appointmentCount: 5000 },
  large: { clientCount: 3000, appointmentCount: 50_000 },
};

/** Equal arguments give equal records. `demo` has no random values, so it ignores `seed`. */
export function generateDataset(name: DatasetName, today: LocalDate, seed: number): Dataset {
  const { clients, appointmentSeries, aggregates } =
    name === 'demo'
      ? createDemoHistory(today)
      : generateRandomHistory(HISTORY_SIZES[name], today, seed);
  const appointments = aggregates.map(({ appointment }) => appointment);
  const [firstDate = today] = appointments.map(({ start }) => getDate(start)).sort();
  const historyDayCount = countDaysBetween(firstDate, today);
  const schedule = createSchedule(today);

  return {
    settings: { currency: 'GBP', phoneCountry: 'GB', defaultReminderMin: 30 },
    services: Object.values(SERVICES),
    materials: MATERIAL_LIST,
    serviceMaterials: SERVICE_MATERIALS,
    scheduleTemplates: schedule.templates,
    scheduleOverrides: schedule.overrides,
    clients,
    appointmentSeries,
    appointments,
    appointmentServices: aggregates.flatMap(({ services }) => services),
    materialUses: aggregates.flatMap(({ materialUses }) => materialUses),
    expenses: createExpenses(today, historyDayCount),
    notes: createNotes(today, historyDayCount),
    ...createMailings(today, clients),
  };
}
