import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { CardList } from '@/components/CardList';
import { CheckRow } from '@/components/CheckRow';
import { ListControls } from '@/components/ListControls';
import { ListRow } from '@/components/ListRow';
import { NoSearchResults } from '@/components/NoSearchResults';
import { QueryView } from '@/components/QueryView';
import { ScreenFooter } from '@/components/ScreenFooter';
import { SearchField } from '@/components/SearchField';
import { Text } from '@/components/Text';
import { listActiveClients } from '@/database/client.repository';
import type { Client } from '@/domain/client';
import type { ImportEntry, ImportRow } from '@/domain/client-import';
import { formatCount } from '@/domain/text';
import { useDatabaseQuery } from '@/hooks/use-database-query';
import { useFormatter } from '@/hooks/use-environment';
import { spacing } from '@/theme/metrics';

import { useClientImport } from '../../hooks/use-client-import';
import { useImportSelection } from '../../hooks/use-import-selection';
import { ClientLimitBanner } from './ClientLimitBanner';

interface ImportChecklistProps {
  entries: ImportEntry[];
  isPreselected: boolean;
  /** Shown above the list. */
  notice?: ReactNode;
  onImported: () => void;
}

const STATUS_BADGES = {
  duplicate: { label: 'Duplicate', tone: 'slate' },
  unreadable: { label: 'Unreadable', tone: 'danger' },
} as const;

function describeRows(rows: ImportRow[]): string {
  return (['new', 'duplicate', 'unreadable'] as const)
    .map((status) => ({ status, rowCount: rows.filter((row) => row.status === status).length }))
    .filter(({ status, rowCount }) => status === 'new' || rowCount > 0)
    .map(({ status, rowCount }) => `${rowCount} ${status}`)
    .join(' · ');
}

function Checklist({
  entries,
  existingClients,
  isPreselected,
  notice,
  onImported,
}: ImportChecklistProps & { existingClients: Client[] }): ReactNode {
  const { formatPhone } = useFormatter();
  const selection = useImportSelection(entries, existingClients, isPreselected);
  const { startImport, isImporting } = useClientImport(onImported);
  const selectedCount = selection.selectedRows.length;

  function renderRow(row: ImportRow): ReactNode {
    const phoneText = row.input.phone === null ? 'No phone number' : formatPhone(row.input.phone);
    if (row.status !== 'new') {
      return (
        <ListRow
          title={row.input.name || phoneText}
          titleColor="textMuted"
          subtitle={row.problem}
          trailing={<Badge {...STATUS_BADGES[row.status]} />}
        />
      );
    }
    return (
      <CheckRow
        role="checkbox"
        title={row.input.name}
        subtitle={phoneText}
        value="New"
        isChecked={selection.isSelected(row)}
        onPress={() => selection.toggleRow(row)}
      />
    );
  }

  return (
    <>
      <ListControls>
        <SearchField
          label="Search this list"
          value={selection.searchText}
          onChange={selection.setSearchText}
        />
      </ListControls>
      <CardList
        items={selection.matchingRows}
        getKey={(row) => String(row.rowIndex)}
        renderRow={renderRow}
        header={
          <View style={styles.header}>
            <ClientLimitBanner />
            {notice}
            <View style={styles.summary}>
              <Text variant="overline" style={styles.counts}>
                {describeRows(selection.rows)}
              </Text>
              <Button
                label={selectedCount > 0 ? 'Untick all' : 'Tick all'}
                variant="link"
                size="compact"
                onPress={selection.toggleAllRows}
              />
            </View>
          </View>
        }
        emptyState={<NoSearchResults searchText={selection.searchText} />}
        scrollResetKey={selection.searchText}
        bottomPadding={spacing.xl}
      />
      <ScreenFooter>
        <Button
          label={
            selectedCount > 0
              ? `Import ${formatCount(selectedCount, 'client')}`
              : 'Tick who to import'
          }
          isBusy={isImporting}
          isDisabled={selectedCount === 0}
          onPress={() => startImport(selection.selectedRows)}
        />
      </ScreenFooter>
    </>
  );
}

/** Marks each entry as new, duplicate or unreadable, and imports the new ones that are ticked. */
export function ImportChecklist(props: ImportChecklistProps): ReactNode {
  return (
    <QueryView query={useDatabaseQuery(['activeClients'], listActiveClients)}>
      {(existingClients) => <Checklist {...props} existingClients={existingClients} />}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.xs },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  counts: { flex: 1 },
});
