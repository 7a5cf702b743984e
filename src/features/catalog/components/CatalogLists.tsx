import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { RowGroup } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { QueryView } from '@/components/QueryView';
import { Section } from '@/components/Section';
import { formatDuration } from '@/domain/formatter';
import { useMaterials, useServices } from '@/hooks/use-catalog';
import type { QueryState } from '@/hooks/use-database-query';
import { useFormatter } from '@/hooks/use-environment';

interface CatalogListProps<Item> {
  query: QueryState<Item[]>;
  renderRow: (item: Item) => ReactNode;
  emptyState: ReactNode;
}

function CatalogList<Item extends { archived: boolean }>({
  query,
  renderRow,
  emptyState,
}: CatalogListProps<Item>): ReactNode {
  return (
    <QueryView query={query}>
      {(items) => {
        const activeItems = items.filter((item) => !item.archived);
        const archivedItems = items.filter((item) => item.archived);
        return (
          <>
            {activeItems.length > 0 ? (
              <RowGroup>{activeItems.map(renderRow)}</RowGroup>
            ) : (
              emptyState
            )}
            {archivedItems.length > 0 && (
              <Section title="Archived">
                <RowGroup>{archivedItems.map(renderRow)}</RowGroup>
              </Section>
            )}
          </>
        );
      }}
    </QueryView>
  );
}

export function ServiceList(): ReactNode {
  const navigation = useNavigation();
  const { formatMoney } = useFormatter();
  return (
    <CatalogList
      query={useServices()}
      renderRow={(service) => (
        <ListRow
          key={service.id}
          title={service.name}
          subtitle={`${formatDuration(service.durationMin)} · ${formatMoney(service.price)}`}
          leading={
            <IconTile
              icon={service.archived ? 'archive-outline' : 'sparkles-outline'}
              tone={service.color}
            />
          }
          onPress={() => navigation.navigate('ServiceEditor', { serviceId: service.id })}
        />
      )}
      emptyState={
        <EmptyState
          icon="sparkles-outline"
          title="No services yet"
          hint="List what you offer, and each booking fills in its own length and price."
        >
          <Button
            label="Add service"
            icon="add"
            onPress={() => navigation.navigate('ServiceEditor')}
          />
        </EmptyState>
      }
    />
  );
}

export function MaterialList(): ReactNode {
  const navigation = useNavigation();
  const { formatMoney } = useFormatter();
  return (
    <CatalogList
      query={useMaterials()}
      renderRow={(material) => (
        <ListRow
          key={material.id}
          title={material.name}
          subtitle={`${formatMoney(material.unitCost)} per ${material.unit}`}
          leading={
            <IconTile
              icon={material.archived ? 'archive-outline' : 'flask-outline'}
              tone="violet"
            />
          }
          onPress={() => navigation.navigate('MaterialEditor', { materialId: material.id })}
        />
      )}
      emptyState={
        <EmptyState
          icon="flask-outline"
          title="No materials yet"
          hint="Add what you use up, and Finance counts its cost for each completed visit."
        >
          <Button
            label="Add material"
            icon="add"
            onPress={() => navigation.navigate('MaterialEditor')}
          />
        </EmptyState>
      }
    />
  );
}
