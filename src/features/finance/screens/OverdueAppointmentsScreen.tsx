import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppointmentRow } from '@/components/AppointmentRow';
import { Button } from '@/components/Button';
import { CARD_PADDING } from '@/components/Card';
import { CardList } from '@/components/CardList';
import { EmptyState } from '@/components/EmptyState';
import { QueryView } from '@/components/QueryView';
import { StackScreen } from '@/components/StackScreen';
import { Text } from '@/components/Text';
import { getLocalNow } from '@/core/device/clock';
import { listOverdueAppointments } from '@/database/overdue-appointment.repository';
import { usePagedDatabaseQuery } from '@/hooks/use-database-query';
import { useServiceContext } from '@/hooks/use-service-context';
import { useStatusChange } from '@/hooks/use-status-change';
import { spacing } from '@/theme/metrics';

const STATUS_BUTTONS = [
  { status: 'completed', label: 'Complete', variant: 'primary' },
  { status: 'noShow', label: 'No-show', variant: 'secondary' },
  { status: 'cancelled', label: 'Cancel', variant: 'secondaryDestructive' },
] as const;

export function OverdueAppointmentsScreen(): ReactNode {
  const navigation = useNavigation();
  const { clock } = useServiceContext();
  const { changeStatus } = useStatusChange();
  // The time is not part of the key, because a new key would drop the loaded pages each minute.
  const query = usePagedDatabaseQuery(['overdueAppointments'], (reader, page) =>
    listOverdueAppointments(reader, getLocalNow(clock), page),
  );

  return (
    <StackScreen title="Visits to close">
      <QueryView query={query}>
        {(overdueAppointments) => (
          <CardList
            items={overdueAppointments}
            getKey={(appointment) => appointment.id}
            renderRow={(appointment) => (
              <>
                <AppointmentRow appointment={appointment} />
                <View role="group" aria-label={appointment.client.name} style={styles.buttons}>
                  {STATUS_BUTTONS.map(({ status, ...button }) => (
                    <Button
                      key={status}
                      {...button}
                      size="compact"
                      onPress={() => changeStatus(appointment, status)}
                      style={styles.button}
                    />
                  ))}
                </View>
              </>
            )}
            header={
              overdueAppointments.length === 0 ? undefined : (
                <Text style={styles.hint}>
                  These visits are over but still marked as scheduled. They count as income once you
                  complete them.
                </Text>
              )
            }
            emptyState={
              <EmptyState
                icon="checkmark-done-outline"
                tone="success"
                title="All caught up"
                hint="Every past visit is closed, so your income is up to date."
              >
                <Button label="Done" onPress={navigation.goBack} />
              </EmptyState>
            }
            onEndReached={query.loadNextPage}
          />
        )}
      </QueryView>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  hint: { paddingBottom: spacing.xl },
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    paddingHorizontal: CARD_PADDING,
    paddingBottom: CARD_PADDING,
  },
  button: { flexGrow: 1 },
});
