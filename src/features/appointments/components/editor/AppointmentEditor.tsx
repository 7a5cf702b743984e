import type { ReactNode } from 'react';

import { RowGroup } from '@/components/Card';
import { FormTextField } from '@/components/FormTextField';
import { ReminderRow } from '@/components/ReminderRow';
import { SaveButton } from '@/components/SaveButton';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { StackScreen } from '@/components/StackScreen';
import { MaterialsRow } from '@/containers/catalog/MaterialsRow';
import { ReminderWarning } from '@/containers/ReminderWarning';
import type { FormSubmission } from '@/hooks/use-form-submission';

import type { AppointmentForm } from '../../hooks/use-appointment-form';
import { ClientSection } from './ClientSection';
import { PriceSummary } from './PriceSummary';
import { ServicesSection } from './ServicesSection';
import { TimeSection } from './TimeSection';

interface AppointmentEditorProps {
  title: string;
  appointmentForm: AppointmentForm;
  submission: FormSubmission;
  /** How many appointments Save writes. */
  appointmentCount: number;
  editedIds: string[];
  /** Repeat settings or warnings, shown under the date and time. */
  seriesSection: ReactNode;
}

/** The form that creating and editing an appointment share. */
export function AppointmentEditor({
  title,
  appointmentForm,
  submission,
  appointmentCount,
  editedIds,
  seriesSection,
}: AppointmentEditorProps): ReactNode {
  const { form, draft, updateDraft } = appointmentForm;
  const saveLabel = appointmentCount === 1 ? 'Save appointment' : `Save ${appointmentCount} visits`;

  return (
    <StackScreen
      title={title}
      dismissAction="close"
      footer={
        <SaveButton
          label={saveLabel}
          submission={submission}
          summary={<PriceSummary {...appointmentForm} />}
        />
      }
    >
      <ScreenScrollView>
        <ClientSection {...appointmentForm} />
        <ServicesSection {...appointmentForm} />
        <TimeSection {...appointmentForm} editedIds={editedIds} />
        {seriesSection}
        <RowGroup>
          <MaterialsRow
            lines={draft.materials}
            onChange={(materialLines) => updateDraft({ materials: materialLines })}
          />
          <ReminderRow
            title="Remind me"
            reminderMin={draft.reminderMin}
            onChange={(reminderMin) => updateDraft({ reminderMin })}
          />
        </RowGroup>
        <ReminderWarning dueAt={draft.start} reminderMin={draft.reminderMin} />
        <FormTextField
          form={form}
          name="comment"
          label="Comment"
          placeholder="A formula, a plan, a request"
          multiline
        />
      </ScreenScrollView>
    </StackScreen>
  );
}
