import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';

import { AppointmentAmount } from '@/components/AppointmentAmount';
import { ListRow } from '@/components/ListRow';
import { STATUS_LABELS } from '@/domain/appointment';
import { formatServiceNames, type AppointmentDetails } from '@/domain/appointment-details';
import { normalizeLine } from '@/domain/text';
import { useFormatter } from '@/hooks/use-environment';

export const HistoryRow = memo(function HistoryRow({
  appointment,
}: {
  appointment: AppointmentDetails;
}): ReactNode {
  const navigation = useNavigation();
  const { formatDateTime, formatMoney } = useFormatter();
  const title = formatServiceNames(appointment.services);
  const dateText = formatDateTime(appointment.start);
  return (
    <ListRow
      title={title}
      subtitle={`${dateText}\n${normalizeLine(appointment.comment)}`.trim()}
      aria-label={[
        title,
        dateText,
        formatMoney(appointment.price),
        STATUS_LABELS[appointment.status],
      ].join(', ')}
      trailing={null}
      detail={<AppointmentAmount appointment={appointment} />}
      onPress={() => navigation.navigate('AppointmentDetail', { appointmentId: appointment.id })}
    />
  );
});
