import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { QueryScreen } from '@/components/QueryScreen';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { Section } from '@/components/Section';
import { StackScreen } from '@/components/StackScreen';
import { StatusBadge } from '@/components/StatusBadge';
import { Text } from '@/components/Text';
import { getDate } from '@/domain/date-time';
import { formatDuration } from '@/domain/formatter';
import { convertSpanToRange } from '@/domain/time-span';
import { useFormatter } from '@/hooks/use-environment';
import { spacing } from '@/theme/metrics';
import type { RootScreenProps } from '@/types/navigation';

import { BillCard } from '../components/detail/BillCard';
import { ClientCard } from '../components/detail/ClientCard';
import { CommentCard } from '../components/detail/CommentCard';
import { SeriesCard } from '../components/detail/SeriesCard';
import { StatusActions } from '../components/detail/StatusActions';
import { useAppointment, type AppointmentRecord } from '../hooks/use-appointment';
import { useAppointmentActions } from '../hooks/use-appointment-actions';

function AppointmentDetail({ record }: { record: AppointmentRecord }): ReactNode {
  const { formatDate, formatTimeRange } = useFormatter();
  const { openEditor, requestDeletion } = useAppointmentActions(record);
  const { appointment, seriesPosition, previousAppointment } = record;

  return (
    <StackScreen
      title="Appointment"
      actions={
        <>
          <IconButton icon="create-outline" label="Edit appointment" onPress={openEditor} />
          <IconButton icon="trash-outline" label="Delete appointment" onPress={requestDeletion} />
        </>
      }
      footer={<StatusActions record={record} />}
    >
      <ScreenScrollView>
        <View>
          <Text variant="overline">
            {formatDate(getDate(appointment.start), 'weekdayDayMonth')} ·{' '}
            {formatDuration(appointment.durationMin)}
          </Text>
          <View style={styles.heading}>
            <Text variant="title">{formatTimeRange(convertSpanToRange(appointment))}</Text>
            <StatusBadge status={appointment.status} />
          </View>
        </View>
        <ClientCard appointment={appointment} />
        <BillCard appointment={appointment} />
        {previousAppointment?.comment ? (
          <Card>
            <Section
              title={`Last time · ${formatDate(getDate(previousAppointment.start), 'shortDayMonth')}`}
            >
              <Text selectable>{previousAppointment.comment}</Text>
            </Section>
          </Card>
        ) : null}
        <CommentCard appointment={appointment} />
        {seriesPosition && <SeriesCard appointment={appointment} position={seriesPosition} />}
      </ScreenScrollView>
    </StackScreen>
  );
}

export function AppointmentDetailScreen({
  route,
}: RootScreenProps<'AppointmentDetail'>): ReactNode {
  return (
    <QueryScreen query={useAppointment(route.params.appointmentId)}>
      {(record) => <AppointmentDetail record={record} />}
    </QueryScreen>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
