import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { SearchField } from '@/components/SearchField';
import type { ClientQuota } from '@/domain/entitlement';
import { useClientList } from '@/hooks/use-clients';
import { useServiceContext } from '@/hooks/use-service-context';
import { updatePreferences, usePreferencesStore } from '@/store/preferences.store';
import { spacing } from '@/theme/metrics';

import { ClientFilterBar, type ClientFilter } from './ClientFilterBar';
import { ClientList } from './ClientList';
import { ClientQuotaBar } from './ClientQuotaBar';
import { RebookingDueList, UpcomingBirthdayList } from './FollowUpLists';

/** The search field, the filters and the list of the Clients tab. */
export function ClientDirectory({ quota }: { quota: ClientQuota }): ReactNode {
  const { toast } = useServiceContext();
  const [searchText, setSearchText] = useState('');
  const [selectedFilter, setSelectedFilter] = useState<ClientFilter>('all');
  const sortOrder = usePreferencesStore((state) => state.clientSortOrder);
  const listQuery = useClientList({ searchText, sortOrder });
  const isSortedByName = sortOrder === 'name';
  // A search always covers every client.
  const filter = searchText === '' ? selectedFilter : 'all';

  function selectFilter(nextFilter: ClientFilter): void {
    setSearchText('');
    setSelectedFilter(nextFilter);
  }

  function toggleSortOrder(): void {
    setSelectedFilter('all');
    updatePreferences({ clientSortOrder: isSortedByName ? 'lastAppointment' : 'name' });
    toast.show(isSortedByName ? 'Sorted by last visit' : 'Sorted by name');
  }

  return (
    <>
      <View style={styles.controls}>
        <View style={styles.searchRow}>
          <View style={styles.searchField}>
            <SearchField label="Search name or phone" value={searchText} onChange={setSearchText} />
          </View>
          <IconButton
            icon="swap-vertical"
            label={isSortedByName ? 'Sort by last visit' : 'Sort by name'}
            onPress={toggleSortOrder}
          />
        </View>
        {quota.remainingCount !== null && <ClientQuotaBar clientCount={quota.clientCount} />}
        {/* The bar's counts read every client, so they start after the list's first page. */}
        {listQuery.data && <ClientFilterBar filter={filter} onChange={selectFilter} />}
      </View>
      {filter === 'all' && (
        <ClientList query={listQuery} searchText={searchText} sortOrder={sortOrder} />
      )}
      {filter === 'rebookingDue' && <RebookingDueList />}
      {filter === 'birthdays' && <UpcomingBirthdayList />}
    </>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.xs, paddingHorizontal: spacing.xxl, paddingBottom: spacing.md },
  searchRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  searchField: { flex: 1 },
});
