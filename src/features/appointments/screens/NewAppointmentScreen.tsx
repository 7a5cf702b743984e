import type { ReactNode } from 'react';

import { QueryScreen } from '@/components/QueryScreen';
import { getLocalNow } from '@/core/device/clock';
import type { AppointmentDraft } from '@/domain/appointment-draft';
import { getDate } from '@/domain/date-time';
import { listBookingDates } from '@/domain/series';
import { useDatabaseQuery } from '@/hooks/use-database-query';
import { useEditor } from '@/hooks/use-editor';
import { useSelectedDate } from '@/hooks/use-selected-date';
import { useServiceContext } from '@/hooks/use-service-context';
import { bookAppointment, createNewDraft } from '@/services/booking.service';
import { useCalendarStore } from '@/store/calendar.store';
import type { RootScreenProps } from '@/types/navigation';

import { AppointmentEditor } from '../components/editor/AppointmentEditor';
import { RecurrenceSection } from '../components/editor/RecurrenceSection';
import { useAppointmentForm } from '../hooks/use-appointment-form';
import { useBookingConfirmation } from '../hooks/use-booking-confirmation';

function NewAppointmentEditor({ initialDraft }: { initialDraft: AppointmentDraft }): ReactNode {
  const { selectDate } = useSelectedDate();
  const appointmentForm = useAppointmentForm(initialDraft);
  const { start, recurrence } = appointmentForm.draft;
  const announceBooking = useBookingConfirmation(appointmentForm.input);
  const editor = useEditor({
    form: appointmentForm.form,
    save: bookAppointment,
    onSaved: () => {
      selectDate(getDate(start));
      useCalendarStore.setState({ scrollTarget: start });
      announceBooking();
    },
  });

  return (
    <AppointmentEditor
      title="New appointment"
      appointmentForm={appointmentForm}
      submission={editor}
      appointmentCount={listBookingDates(getDate(start), recurrence).length}
      editedIds={[]}
      seriesSection={<RecurrenceSection {...appointmentForm} />}
    />
  );
}

export function NewAppointmentScreen({ route }: RootScreenProps<'NewAppointment'>): ReactNode {
  const { clock } = useServiceContext();
  const draftQuery = useDatabaseQuery(['newAppointmentDraft', route.params], (reader) =>
    createNewDraft(reader, route.params, getLocalNow(clock)),
  );
  return (
    <QueryScreen query={draftQuery}>
      {(draft) => <NewAppointmentEditor initialDraft={draft} />}
    </QueryScreen>
  );
}
