import type { UseQueryResult } from '@tanstack/react-query';

import {
  listClientsByBirthdayMonth,
  listRebookingCandidates,
  type ClientListItem,
} from '@/database/client-list.repository';
import { getNextBirthdayDate } from '@/domain/birthday';
import { countDaysBetween, createDateRange, getMonth, listDates } from '@/domain/date';
import { getDate } from '@/domain/date-time';
import { formatIntervalDays, isRebookingDue } from '@/domain/rebooking';
import { useDatabaseQuery } from '@/hooks/use-database-query';
import { useEnvironment } from '@/hooks/use-environment';

/** A client to contact, with the reason. */
export interface FollowUp {
  client: ClientListItem;
  description: string;
}

const UPCOMING_BIRTHDAY_DAYS = 30;

/** Lists the clients who are past their median interval and have nothing booked. */
export function useRebookingDueList(): UseQueryResult<FollowUp[]> {
  const { today } = useEnvironment();
  return useDatabaseQuery(['rebookingDue', today], async (reader) => {
    const candidates = await listRebookingCandidates(reader, today);
    return candidates.flatMap((client) => {
      if (client.lastAppointmentStart === null) return [];
      const lastDate = getDate(client.lastAppointmentStart);
      if (!isRebookingDue(lastDate, client.medianIntervalDays, today)) return [];
      return {
        client,
        description: `Came ${formatIntervalDays(countDaysBetween(lastDate, today))} ago`,
      };
    });
  });
}

/** Lists the birthdays from today through the next 30 days, nearest first. */
export function useUpcomingBirthdayList(): UseQueryResult<FollowUp[]> {
  const { today, formatter } = useEnvironment();
  return useDatabaseQuery(['upcomingBirthdays', today], async (reader) => {
    const dates = listDates(createDateRange(today, UPCOMING_BIRTHDAY_DAYS + 1));
    const candidates = await listClientsByBirthdayMonth(reader, [...new Set(dates.map(getMonth))]);
    const birthdays = candidates.map((client) => ({
      client,
      date: client.birthday && getNextBirthdayDate(client.birthday, today),
    }));
    return dates.flatMap((date) =>
      birthdays
        .filter((birthday) => birthday.date === date)
        .map(({ client }) => ({
          client,
          description: formatter.formatRelativeDate(date, 'shortWeekdayDayMonth'),
        })),
    );
  });
}
