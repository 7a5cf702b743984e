import { useCallback } from 'react';

import type { LocalDate } from '@/domain/date';
import { useCalendarStore } from '@/store/calendar.store';

import { useEnvironment } from './use-environment';

interface DateSelection {
  selectedDate: LocalDate;
  selectDate: (date: LocalDate) => void;
}

/** The date that Calendar shows. */
export function useSelectedDate(): DateSelection {
  const { today } = useEnvironment();
  const selectedDate = useCalendarStore((state) => state.selectedDate) ?? today;
  const selectDate = useCallback(
    (date: LocalDate) => useCalendarStore.setState({ selectedDate: date === today ? null : date }),
    [today],
  );
  return { selectedDate, selectDate };
}
