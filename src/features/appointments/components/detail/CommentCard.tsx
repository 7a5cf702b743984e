import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { AddRow } from '@/components/AddRow';
import { Card, RowGroup } from '@/components/Card';
import { FormTextField } from '@/components/FormTextField';
import { FormSheet } from '@/components/overlay/FormSheet';
import { SaveButton } from '@/components/SaveButton';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { appointmentSchema } from '@/domain/appointment';
import type { AppointmentDetails } from '@/domain/appointment-details';
import { useFormSubmission } from '@/hooks/use-form-submission';
import { patchAppointments } from '@/services/appointment.service';

import type { AppointmentSheetProps } from './appointment-sheet-props';

const commentFormSchema = appointmentSchema.pick({ comment: true });

function CommentSheet({ appointment, onClose }: AppointmentSheetProps): ReactNode {
  const form = useForm({
    resolver: zodResolver(commentFormSchema),
    defaultValues: { comment: appointment.comment },
  });
  const submission = useFormSubmission({
    form,
    save: (context, { comment }) =>
      patchAppointments(context, { appointmentIds: [appointment.id], comment }),
    onSaved: onClose,
  });
  return (
    <FormSheet
      title="This visit"
      isDirty={form.formState.isDirty}
      onClose={onClose}
      footer={<SaveButton label="Save comment" submission={submission} />}
    >
      <FormTextField
        form={form}
        name="comment"
        label="Comment"
        hint="You will see it on their next visit."
        multiline
        autoFocus
      />
    </FormSheet>
  );
}

export function CommentCard({ appointment }: { appointment: AppointmentDetails }): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      {appointment.comment === '' ? (
        <RowGroup>
          <AddRow label="Add a comment" onPress={() => setIsSheetOpen(true)} />
        </RowGroup>
      ) : (
        <Touchable
          aria-label={`Comment: ${appointment.comment}`}
          onPress={() => setIsSheetOpen(true)}
        >
          <Card>
            <Section title="Comment">
              <Text>{appointment.comment}</Text>
            </Section>
          </Card>
        </Touchable>
      )}
      {isSheetOpen && (
        <CommentSheet appointment={appointment} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}
