import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { CardList } from '@/components/CardList';
import { EmptyState } from '@/components/EmptyState';
import { QueryView } from '@/components/QueryView';
import { StackScreen } from '@/components/StackScreen';
import { listMaterialTotals } from '@/database/finance.repository';
import { sumIntegers } from '@/domain/integer';
import { formatQuantity } from '@/domain/quantity';
import { formatCount } from '@/domain/text';
import { useDatabaseQuery } from '@/hooks/use-database-query';
import { useEnvironment } from '@/hooks/use-environment';
import type { RootScreenProps } from '@/types/navigation';

import { AmountRow } from '../components/AmountRow';
import { RangeTotal } from '../components/RangeTotal';

export function MaterialTotalsScreen({ route }: RootScreenProps<'MaterialTotals'>): ReactNode {
  const navigation = useNavigation();
  const range = route.params;
  const { decimalSeparator } = useEnvironment().locale;
  const query = useDatabaseQuery(['materialTotals', range], (reader) =>
    listMaterialTotals(reader, range),
  );

  return (
    <StackScreen title="Materials used">
      <QueryView query={query}>
        {(totals) => (
          <CardList
            items={totals}
            getKey={({ materialId, name, unit }) => JSON.stringify([materialId, name, unit])}
            renderRow={({ materialId, name, unit, quantity, cost, appointmentCount }) => (
              <AmountRow
                title={name}
                subtitle={`${formatQuantity(quantity, decimalSeparator)} ${unit} · ${formatCount(appointmentCount, 'visit')}`}
                icon="flask-outline"
                tone="violet"
                amount={cost}
                onPress={() => navigation.navigate('MaterialEditor', { materialId })}
              />
            )}
            header={
              <RangeTotal range={range} amount={sumIntegers(totals.map(({ cost }) => cost))} />
            }
            emptyState={
              <EmptyState
                icon="flask-outline"
                tone="violet"
                title="No materials used"
                hint="Add materials to a visit, and their cost appears here once you complete it."
              />
            }
          />
        )}
      </QueryView>
    </StackScreen>
  );
}
