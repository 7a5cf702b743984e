import type { UseQueryResult } from '@tanstack/react-query';

import { listOverridesFrom, listScheduleTemplates } from '@/database/schedule.repository';
import type { ScheduleTemplate } from '@/domain/schedule';
import { groupOverrides, type OverridePeriod } from '@/domain/schedule-override';
import { useDatabaseQuery } from '@/hooks/use-database-query';
import { useEnvironment } from '@/hooks/use-environment';

export function useScheduleTemplates(): UseQueryResult<ScheduleTemplate[]> {
  return useDatabaseQuery(['scheduleTemplates'], listScheduleTemplates);
}

export function useUpcomingOverridePeriods(): UseQueryResult<OverridePeriod[]> {
  const { today } = useEnvironment();
  return useDatabaseQuery(['overridePeriods', today], async (reader) =>
    groupOverrides(await listOverridesFrom(reader, today)),
  );
}
