import * as Haptics from 'expo-haptics';

import type { Appointment, AppointmentStatus } from '@/domain/appointment';
import type { SeriesScope } from '@/domain/series';
import { changeAppointmentStatus, patchAppointments } from '@/services/appointment.service';
import { showUndoSnackbar } from '@/store/snackbar.store';

import { useDoubleTapGuard } from './use-double-tap-guard';
import { useServiceMutation } from './use-service-mutation';

interface StatusChange {
  changeStatus: (appointment: Appointment, status: AppointmentStatus, scope?: SeriesScope) => void;
  isChanging: boolean;
}

const RESULT_DESCRIPTIONS: Record<AppointmentStatus, string> = {
  scheduled: 'reopened',
  completed: 'completed',
  cancelled: 'cancelled',
  noShow: 'marked as a no-show',
};

/** Changes the status of an appointment and offers Undo. */
export function useStatusChange(): StatusChange {
  const isDoubleTap = useDoubleTapGuard();
  const statusChange = useServiceMutation(changeAppointmentStatus);
  const { mutate: restoreStatus } = useServiceMutation(patchAppointments);

  function changeStatus(
    appointment: Appointment,
    status: AppointmentStatus,
    scope: SeriesScope = 'single',
  ): void {
    if (isDoubleTap()) return;
    statusChange.mutate(
      { appointmentId: appointment.id, scope, status },
      {
        onSuccess: (appointmentIds) => {
          if (status === 'completed')
            void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
          const subject = appointmentIds.length === 1 ? 'Visit' : `${appointmentIds.length} visits`;
          showUndoSnackbar(`${subject} ${RESULT_DESCRIPTIONS[status]}`, () =>
            restoreStatus({ appointmentIds, status: appointment.status }),
          );
        },
      },
    );
  }

  return { changeStatus, isChanging: statusChange.isPending };
}
