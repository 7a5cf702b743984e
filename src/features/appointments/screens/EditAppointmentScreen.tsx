import type { ReactNode } from 'react';

import { QueryScreen } from '@/components/QueryScreen';
import { convertInputToDraft } from '@/domain/appointment-draft';
import { shiftFollowingAppointments, type SeriesScope } from '@/domain/series';
import { useEditor } from '@/hooks/use-editor';
import { editAppointment } from '@/services/appointment.service';
import type { RootScreenProps } from '@/types/navigation';

import { AppointmentEditor } from '../components/editor/AppointmentEditor';
import { SeriesConflictBanner } from '../components/editor/SeriesConflictBanner';
import { useAppointment, type AppointmentRecord } from '../hooks/use-appointment';
import { useAppointmentForm } from '../hooks/use-appointment-form';

interface ExistingAppointmentEditorProps {
  record: AppointmentRecord;
  scope: SeriesScope;
}

function ExistingAppointmentEditor({
  record: { appointment, seriesPosition },
  scope,
}: ExistingAppointmentEditorProps): ReactNode {
  const appointmentForm = useAppointmentForm(convertInputToDraft(appointment));
  const { start, durationMin } = appointmentForm.input;
  const editor = useEditor({
    form: appointmentForm.form,
    save: (context, input) =>
      editAppointment(context, { appointmentId: appointment.id, scope }, input),
  });
  const followingAppointments =
    scope === 'following'
      ? shiftFollowingAppointments(seriesPosition, {
          previousStart: appointment.start,
          nextStart: start,
        })
      : [];
  const editedIds = [appointment, ...followingAppointments].map(({ id }) => id);

  return (
    <AppointmentEditor
      title={scope === 'single' ? 'Edit appointment' : 'Edit this and following'}
      appointmentForm={appointmentForm}
      submission={editor}
      appointmentCount={editedIds.length}
      editedIds={editedIds}
      seriesSection={
        <SeriesConflictBanner
          spans={followingAppointments.map((following) => ({
            start: following.start,
            durationMin,
          }))}
          editedIds={editedIds}
        />
      }
    />
  );
}

export function EditAppointmentScreen({ route }: RootScreenProps<'EditAppointment'>): ReactNode {
  return (
    <QueryScreen query={useAppointment(route.params.appointmentId)}>
      {(record) => <ExistingAppointmentEditor record={record} scope={route.params.scope} />}
    </QueryScreen>
  );
}
