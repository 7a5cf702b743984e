import type { UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';

import { listDayPlans } from '@/database/day-plan.repository';
import { listAvailableSlots, type DaySlots } from '@/domain/available-slots';
import { listBookingConflicts, type ConflictingSpan } from '@/domain/booking-conflict';
import { listDates, type DateRange, type LocalDate } from '@/domain/date';
import { calculateDayLoad, type DayLoad } from '@/domain/day-load';
import type { DayPlan } from '@/domain/day-plan';
import { splitSpanByDate, type TimeSpan } from '@/domain/time-span';

import { useDatabaseQuery, type QueryState } from './use-database-query';
import { useNow } from './use-now';

/** See `listDayPlans` for the parameters. */
function useDayPlans(dates: LocalDate[], excludedIds: string[] = []): UseQueryResult<DayPlan[]> {
  return useDatabaseQuery(['dayPlans', dates, excludedIds], (reader) =>
    listDayPlans(reader, dates, excludedIds),
  );
}

/** The map is empty until the loads are read. */
export function useDayLoads(dates: LocalDate[]): Map<LocalDate, DayLoad> {
  const { data: dayPlans } = useDayPlans(dates);
  return useMemo(
    () => new Map(dayPlans?.map((dayPlan) => [dayPlan.date, calculateDayLoad(dayPlan)])),
    [dayPlans],
  );
}

export function useAvailableSlots(
  range: DateRange,
  durationMin: number,
  excludedIds?: string[],
): QueryState<DaySlots[]> {
  const now = useNow();
  const { data: dayPlans, isError, refetch } = useDayPlans(listDates(range), excludedIds);
  return { data: dayPlans && listAvailableSlots(dayPlans, durationMin, now), isError, refetch };
}

/** Returns those of `spans` that have a conflict. `spans` must be in ascending order. */
export function useConflictingSpans(spans: TimeSpan[], excludedIds?: string[]): ConflictingSpan[] {
  const dates = spans.flatMap(splitSpanByDate).map((part) => part.date);
  const { data: dayPlans = [] } = useDayPlans(dates, excludedIds);
  return spans
    .map((span) => ({ ...span, conflicts: listBookingConflicts(span, dayPlans) }))
    .filter((span) => span.conflicts.length > 0);
}
