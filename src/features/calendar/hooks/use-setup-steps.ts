import type { IconName } from '@/components/Icon';
import { hasAppointments } from '@/database/appointment.repository';
import { listServices } from '@/database/catalog.repository';
import { countClients } from '@/database/client.repository';
import { useDatabaseQuery } from '@/hooks/use-database-query';
import { usePreferencesStore } from '@/store/preferences.store';

export interface SetupStep {
  title: string;
  icon: IconName;
  routeName: 'WorkSchedule' | 'ServiceEditor' | 'ClientEditor';
  isDone: boolean;
}

/** Returns null once every step is done, the card is dismissed or an appointment exists. */
export function useSetupSteps(): SetupStep[] | null {
  const { isSetupCardDismissed, hasReviewedSchedule } = usePreferencesStore();
  const { data: progress } = useDatabaseQuery(['setupProgress'], async (reader) => {
    if (await hasAppointments(reader)) return null;
    return {
      hasServices: (await listServices(reader)).length > 0,
      hasClients: (await countClients(reader)) > 0,
    };
  });
  if (!progress || isSetupCardDismissed) return null;

  const steps: SetupStep[] = [
    {
      title: 'Set your hours',
      icon: 'time-outline',
      routeName: 'WorkSchedule',
      isDone: hasReviewedSchedule,
    },
    {
      title: 'Add a service',
      icon: 'sparkles-outline',
      routeName: 'ServiceEditor',
      isDone: progress.hasServices,
    },
    {
      title: 'Add a client',
      icon: 'person-add-outline',
      routeName: 'ClientEditor',
      isDone: progress.hasClients,
    },
  ];
  return steps.every((step) => step.isDone) ? null : steps;
}
