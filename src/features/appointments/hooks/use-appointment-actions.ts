import { useNavigation } from '@react-navigation/native';

import { useServiceContext } from '@/hooks/use-service-context';
import { useServiceMutation } from '@/hooks/use-service-mutation';
import { deleteAppointment } from '@/services/appointment.service';

import { requestDeletionScope, requestScope } from '../scope-dialogs';
import type { AppointmentRecord } from './use-appointment';

interface AppointmentActions {
  openEditor: () => Promise<void>;
  requestDeletion: () => Promise<void>;
}

export function useAppointmentActions(record: AppointmentRecord): AppointmentActions {
  const navigation = useNavigation();
  const { toast } = useServiceContext();
  const deletion = useServiceMutation(deleteAppointment);
  const appointmentId = record.appointment.id;

  return {
    async openEditor() {
      const scope = await requestScope(record, 'Edit');
      if (scope !== null) navigation.navigate('EditAppointment', { appointmentId, scope });
    },
    async requestDeletion() {
      const scope = await requestDeletionScope(record);
      if (scope === null) return;
      deletion.mutate(
        { appointmentId, scope },
        {
          onSuccess: () => {
            navigation.goBack();
            toast.show(scope === 'single' ? 'Visit deleted' : 'Visits deleted');
          },
        },
      );
    },
  };
}
