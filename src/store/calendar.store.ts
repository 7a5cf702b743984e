import { create } from 'zustand';

import type { LocalDate } from '@/domain/date';
import type { LocalDateTime } from '@/domain/date-time';

interface CalendarState {
  /** Null follows today, also when the date changes at midnight. */
  selectedDate: LocalDate | null;
  /** The start of a new booking, until the timeline has scrolled to it. */
  scrollTarget: LocalDateTime | null;
}

export const useCalendarStore = create<CalendarState>(() => ({
  selectedDate: null,
  scrollTarget: null,
}));
