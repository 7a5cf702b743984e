import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { STATUS_LABELS } from '@/domain/appointment';
import { formatServiceNames, type AppointmentDetails } from '@/domain/appointment-details';
import { useFormatter } from '@/hooks/use-environment';

import { AppointmentAmount } from './AppointmentAmount';
import { Avatar } from './Avatar';
import { ListRow } from './ListRow';

interface AppointmentRowProps {
  appointment: AppointmentDetails;
}

/** An appointment in a list of several clients' appointments. It opens the appointment. */
export function AppointmentRow({ appointment }: AppointmentRowProps): ReactNode {
  const navigation = useNavigation();
  const dateText = useFormatter().formatDateTime(appointment.start);
  return (
    <ListRow
      title={appointment.client.name}
      subtitle={`${dateText} · ${formatServiceNames(appointment.services)}`}
      aria-label={`${appointment.client.name}, ${dateText}, ${STATUS_LABELS[appointment.status]}`}
      leading={<Avatar client={appointment.client} />}
      trailing={null}
      detail={<AppointmentAmount appointment={appointment} />}
      onPress={() => navigation.navigate('AppointmentDetail', { appointmentId: appointment.id })}
    />
  );
}
