import type { UseQueryResult } from '@tanstack/react-query';

import { listScheduleTemplates } from '@/database/schedule.repository';
import type { ScheduleTemplate } from '@/domain/schedule';

import { useDatabaseQuery } from './use-database-query';

export function useScheduleTemplates(): UseQueryResult<ScheduleTemplate[]> {
  return useDatabaseQuery(['scheduleTemplates'], listScheduleTemplates);
}
