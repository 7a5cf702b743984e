import { useMemo, useState } from 'react';

import { listMailingCandidates } from '@/database/mailing.repository';
import type { MailingFilter } from '@/domain/mailing';
import { createAudience, type MailingAudience } from '@/domain/mailing-audience';
import type { Recipient } from '@/domain/message';
import { toggleItem } from '@/domain/selection';
import { useDatabaseQuery, type QueryState } from '@/hooks/use-database-query';
import { useEnvironment } from '@/hooks/use-environment';

export interface AudienceSelection {
  filter: MailingFilter;
  audienceQuery: QueryState<MailingAudience>;
  /** The selected clients. Empty while the candidates of a changed filter load. */
  recipients: Recipient[];
  /** Null reports that the filter's field is invalid; there are no recipients until it is valid. */
  changeFilter: (filter: MailingFilter | null) => void;
  toggleClients: (clientIds: string[]) => void;
}

export function useAudience(initialFilter: MailingFilter): AudienceSelection {
  const { today } = useEnvironment();
  const [filter, setFilter] = useState(initialFilter);
  const [isFilterValid, setIsFilterValid] = useState(true);
  const [toggledIds, setToggledIds] = useState<string[]>([]);
  const {
    data: candidates,
    isPlaceholderData,
    isError,
    refetch,
  } = useDatabaseQuery(['mailingCandidates', filter, today], (reader) =>
    listMailingCandidates(reader, filter, today),
  );
  const audience = useMemo(
    () => candidates && createAudience(candidates, filter, toggledIds),
    [candidates, filter, toggledIds],
  );

  return {
    filter,
    audienceQuery: { data: audience, isError, refetch },
    recipients:
      audience && isFilterValid && !isPlaceholderData
        ? audience.reachableClients.filter((client) => client.isSelected)
        : [],
    changeFilter(nextFilter) {
      setIsFilterValid(nextFilter !== null);
      setFilter(nextFilter ?? filter);
      setToggledIds([]);
    },
    toggleClients: (clientIds) => setToggledIds(clientIds.reduce(toggleItem, toggledIds)),
  };
}
