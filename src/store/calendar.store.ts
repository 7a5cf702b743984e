import { create } from 'zustand';

import type { LocalDate } from '@/domain/date';

interface CalendarState {
  /** Null follows today, also when the date changes at midnight. */
  selectedDate: LocalDate | null;
}

export const useCalendarStore = create<CalendarState>(() => ({ selectedDate: null }));
