import type { ReactNode } from 'react';

import { AppointmentRow } from '@/components/AppointmentRow';
import { CardList } from '@/components/CardList';
import { EmptyState } from '@/components/EmptyState';
import { QueryView } from '@/components/QueryView';
import { StackScreen } from '@/components/StackScreen';
import { listCompletedAppointments, listDayTotals } from '@/database/finance.repository';
import { sumTotals } from '@/domain/finance';
import { useDatabaseQuery, usePagedDatabaseQuery } from '@/hooks/use-database-query';
import type { RootScreenProps } from '@/types/navigation';

import { RangeTotal } from '../components/RangeTotal';

export function CompletedAppointmentsScreen({
  route,
}: RootScreenProps<'CompletedAppointments'>): ReactNode {
  const range = route.params;
  const { data: days } = useDatabaseQuery(['dayTotals', range], (reader) =>
    listDayTotals(reader, range),
  );
  const query = usePagedDatabaseQuery(['completedAppointments', range], (reader, page) =>
    listCompletedAppointments(reader, range, page),
  );

  return (
    <StackScreen title="Completed visits">
      <QueryView query={query}>
        {(completedAppointments) => (
          <CardList
            items={completedAppointments}
            getKey={(appointment) => appointment.id}
            renderRow={(appointment) => <AppointmentRow appointment={appointment} />}
            header={days && <RangeTotal range={range} amount={sumTotals(days).income} />}
            emptyState={
              <EmptyState
                icon="wallet-outline"
                tone="success"
                title="No completed visits"
                hint="A visit counts as income once you complete it."
              />
            }
            onEndReached={query.loadNextPage}
          />
        )}
      </QueryView>
    </StackScreen>
  );
}
