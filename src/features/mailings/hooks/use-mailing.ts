import type { UseQueryResult } from '@tanstack/react-query';

import { findMailing, type MailingDetails } from '@/database/mailing.repository';
import { useDatabaseQuery } from '@/hooks/use-database-query';

/** The data is null when the mailing does not exist. */
export function useMailing(mailingId: string): UseQueryResult<MailingDetails | null> {
  return useDatabaseQuery(['mailing', mailingId], (reader) => findMailing(reader, mailingId));
}
