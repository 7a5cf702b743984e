import Ionicons from '@expo/vector-icons/Ionicons';
import { useState, type ReactNode } from 'react';

import {
  addMonths,
  getDayOfMonth,
  getMonthRange,
  getWeekday,
  getWeekRange,
  getYear,
  listDates,
  listWeekdays,
  type LocalDate,
} from '@/domain/date';

import { getBrowserLocale } from '../locale';

interface DateGridProps {
  selectedDate: LocalDate;
  onSelect: (date: LocalDate) => void;
}

const YEARS = Array.from({ length: 201 }, (_, index) => 1900 + index);

function formatDate(date: LocalDate, options: Intl.DateTimeFormatOptions): string {
  return new Date(date).toLocaleDateString(navigator.language, { ...options, timeZone: 'UTC' });
}

export function DateGrid({ selectedDate, onSelect }: DateGridProps): ReactNode {
  const [visibleDate, setVisibleDate] = useState(selectedDate);
  const { firstWeekday } = getBrowserLocale();
  const weekdays = listWeekdays(firstWeekday);
  const visibleYear = getYear(visibleDate);

  function shiftMonth(monthCount: number): void {
    setVisibleDate(addMonths(visibleDate, monthCount));
  }

  return (
    <div role="group" aria-label="Date picker">
      <div className="date-grid-header">
        <span aria-live="polite">{formatDate(visibleDate, { month: 'long' })}</span>
        <select
          aria-label="Year"
          value={visibleYear}
          onChange={(event) => shiftMonth((Number(event.target.value) - visibleYear) * 12)}
        >
          {YEARS.map((year) => (
            <option key={year}>{year}</option>
          ))}
        </select>
        <button aria-label="Previous month" onClick={() => shiftMonth(-1)}>
          <Ionicons name="chevron-back" size={22} color="var(--accent)" />
        </button>
        <button aria-label="Next month" onClick={() => shiftMonth(1)}>
          <Ionicons name="chevron-forward" size={22} color="var(--accent)" />
        </button>
      </div>
      <div className="date-grid">
        {listDates(getWeekRange(visibleDate, firstWeekday)).map((date) => (
          <span key={date} aria-hidden>
            {formatDate(date, { weekday: 'short' })}
          </span>
        ))}
        {listDates(getMonthRange(visibleDate)).map((date) => (
          <button
            key={date}
            style={{ gridColumn: weekdays.indexOf(getWeekday(date)) + 1 }}
            aria-label={formatDate(date, { dateStyle: 'long' })}
            aria-pressed={date === selectedDate}
            onClick={() => onSelect(date)}
          >
            {getDayOfMonth(date)}
          </button>
        ))}
      </div>
    </div>
  );
}
