import type { UseQueryResult } from '@tanstack/react-query';

import type { ClientListItem } from '@/database/client-list.repository';
import { countRebookingDueClients, listRebookingDueClients } from '@/database/rebooking.repository';
import { countDaysBetween } from '@/domain/date';
import { getDate } from '@/domain/date-time';
import { formatIntervalDays } from '@/domain/rebooking';
import {
  useDatabaseQuery,
  usePagedDatabaseQuery,
  type PagedQueryState,
} from '@/hooks/use-database-query';
import { useEnvironment } from '@/hooks/use-environment';
import { listUpcomingBirthdays } from '@/services/birthday.service';

/** A client to contact, with the reason. */
export interface FollowUp {
  client: ClientListItem;
  description: string;
}

export function useRebookingDueCount(): UseQueryResult<number> {
  const { today } = useEnvironment();
  return useDatabaseQuery(['rebookingDueCount', today], (reader) =>
    countRebookingDueClients(reader, today),
  );
}

export function useRebookingDueList(): PagedQueryState<FollowUp> {
  const { today } = useEnvironment();
  return usePagedDatabaseQuery(['rebookingDue', today], async (reader, page) => {
    const dueClients = await listRebookingDueClients(reader, today, page);
    return dueClients.map((client) => {
      const elapsedDays = countDaysBetween(getDate(client.lastAppointmentStart), today);
      return { client, description: `Came ${formatIntervalDays(elapsedDays)} ago` };
    });
  });
}

export function useUpcomingBirthdayList(): UseQueryResult<FollowUp[]> {
  const { today, formatter } = useEnvironment();
  return useDatabaseQuery(['upcomingBirthdays', today], async (reader) => {
    const birthdays = await listUpcomingBirthdays(reader, today);
    return birthdays.map(({ client, date }) => ({
      client,
      description: formatter.formatRelativeDate(date, 'shortWeekdayDayMonth'),
    }));
  });
}
