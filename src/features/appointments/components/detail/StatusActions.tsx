import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { Columns } from '@/components/Columns';
import { useStatusChange } from '@/hooks/use-status-change';

import type { AppointmentRecord } from '../../hooks/use-appointment';
import { requestScope } from '../../scope-dialogs';

export function StatusActions({ record }: { record: AppointmentRecord }): ReactNode {
  const { changeStatus, isChanging } = useStatusChange();
  const { appointment } = record;

  async function cancelAppointment(): Promise<void> {
    const scope = await requestScope(record, 'Cancel');
    if (scope !== null) changeStatus(appointment, 'cancelled', scope);
  }

  if (appointment.status !== 'scheduled') {
    return (
      <Button
        label="Reopen"
        icon="arrow-undo-outline"
        variant="secondary"
        isDisabled={isChanging}
        onPress={() => changeStatus(appointment, 'scheduled')}
      />
    );
  }
  return (
    <>
      <Button
        label="Complete"
        icon="checkmark"
        isDisabled={isChanging}
        onPress={() => changeStatus(appointment, 'completed')}
      />
      <Columns minColumnWidth={64}>
        <Button
          label="No-show"
          variant="secondary"
          size="compact"
          isDisabled={isChanging}
          onPress={() => changeStatus(appointment, 'noShow')}
        />
        <Button
          label="Cancel"
          variant="secondaryDestructive"
          size="compact"
          isDisabled={isChanging}
          onPress={cancelAppointment}
        />
      </Columns>
    </>
  );
}
