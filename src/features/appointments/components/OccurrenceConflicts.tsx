import type { ReactNode } from 'react';

import { RowGroup } from '@/components/Card';
import { CheckRow } from '@/components/CheckRow';
import { IconTile } from '@/components/IconTile';
import { Section } from '@/components/Section';
import { describeConflict } from '@/domain/booking-conflict';
import type { LocalDate } from '@/domain/date';
import { getDate } from '@/domain/date-time';
import { toggleItem } from '@/domain/selection';
import { repeatSpan, type TimeSpan } from '@/domain/time-span';
import { useConflictingSpans } from '@/hooks/use-day-plans';
import { useFormatter } from '@/hooks/use-environment';

interface OccurrenceConflictsProps {
  /** Supplies the time of day and the duration of each occurrence. */
  span: TimeSpan;
  dates: LocalDate[];
  excludedDates: LocalDate[];
  onChange: (excludedDates: LocalDate[]) => void;
}

/** Lists the dates of a series that have a conflict, each with a checkbox that keeps or drops it. */
export function OccurrenceConflicts({
  span,
  dates,
  excludedDates,
  onChange,
}: OccurrenceConflictsProps): ReactNode {
  const formatter = useFormatter();
  const conflictingSpans = useConflictingSpans(repeatSpan(span, dates));
  if (conflictingSpans.length === 0) return null;

  return (
    <Section title="Untick the dates to skip">
      <RowGroup>
        {conflictingSpans.map(({ start, conflicts }) => (
          <CheckRow
            key={start}
            role="checkbox"
            title={formatter.formatDate(getDate(start), 'shortWeekdayDayMonth')}
            subtitle={conflicts.map((conflict) => describeConflict(conflict, formatter)).join('\n')}
            leading={<IconTile icon="warning-outline" tone="warning" />}
            isChecked={!excludedDates.includes(getDate(start))}
            onPress={() => onChange(toggleItem(excludedDates, getDate(start)))}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
