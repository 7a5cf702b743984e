import type { UseQueryResult } from '@tanstack/react-query';

import { findMailing, type MailingDetails } from '@/database/mailing.repository';
import { convertToLocalDateTime } from '@/domain/date-time';
import type { Mailing } from '@/domain/mailing';
import { useDatabaseQuery } from '@/hooks/use-database-query';
import { useFormatter } from '@/hooks/use-environment';
import { useServiceContext } from '@/hooks/use-service-context';

/** The data is null when the mailing does not exist. */
export function useMailing(mailingId: string): UseQueryResult<MailingDetails | null> {
  return useDatabaseQuery(['mailing', mailingId], (reader) => findMailing(reader, mailingId));
}

/** Returns a function that formats when a mailing was sent or, before that, created. */
export function useMailingDateFormatter(): (mailing: Mailing) => string {
  const { clock } = useServiceContext();
  const { formatDateTime } = useFormatter();
  return ({ sentAt, createdAt }) =>
    formatDateTime(convertToLocalDateTime(new Date(sentAt ?? createdAt), clock.getTimeZone()));
}
