import type { UseQueryResult } from '@tanstack/react-query';

import {
  listClients,
  type ClientListItem,
  type ClientListOptions,
} from '@/database/client-list.repository';
import { findClient } from '@/database/client.repository';
import type { Client } from '@/domain/client';

import {
  useDatabaseQuery,
  usePagedDatabaseQuery,
  type PagedQueryState,
} from './use-database-query';

/** The data is null for an unknown or a deleted client. */
export function useClient(clientId: string): UseQueryResult<Client | null> {
  return useDatabaseQuery(['client', clientId], (reader) => findClient(reader, clientId));
}

export function useClientList(options: ClientListOptions): PagedQueryState<ClientListItem> {
  return usePagedDatabaseQuery(['clients', options], (reader, page) =>
    listClients(reader, options, page),
  );
}
