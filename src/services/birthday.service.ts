import { listClientsByBirthdayMonth, type ClientListItem } from '@/database/client-list.repository';
import type { Reader } from '@/database/database';
import { getNextBirthdayDate } from '@/domain/birthday';
import { createDateRange, getMonth, listDates, type LocalDate } from '@/domain/date';

export interface UpcomingBirthday {
  client: ClientListItem;
  date: LocalDate;
}

const UPCOMING_BIRTHDAY_DAYS = 30;

/** Lists the birthdays from `today` through the next 30 days, nearest first. */
export async function listUpcomingBirthdays(
  reader: Reader,
  today: LocalDate,
): Promise<UpcomingBirthday[]> {
  const dates = listDates(createDateRange(today, UPCOMING_BIRTHDAY_DAYS + 1));
  const candidates = await listClientsByBirthdayMonth(reader, [...new Set(dates.map(getMonth))]);
  const birthdays = candidates.map((client) => ({
    client,
    date: client.birthday && getNextBirthdayDate(client.birthday, today),
  }));
  return dates.flatMap((date) =>
    birthdays.filter((birthday) => birthday.date === date).map(({ client }) => ({ client, date })),
  );
}
