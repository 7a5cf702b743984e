import { useState, type ReactNode } from 'react';

import { RowGroup } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { getDate } from '@/domain/date-time';
import { formatFrequency } from '@/domain/recurrence';
import { listBookingDates } from '@/domain/series';
import { formatCount } from '@/domain/text';
import { repeatSpan } from '@/domain/time-span';

import type { AppointmentForm } from '../../hooks/use-appointment-form';
import { RecurrenceSheet } from './RecurrenceSheet';
import { SeriesConflictBanner } from './SeriesConflictBanner';

export function RecurrenceSection({ input, updateDraft }: AppointmentForm): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { recurrence } = input;
  const dates = listBookingDates(getDate(input.start), recurrence);

  return (
    <>
      <RowGroup>
        <ListRow
          title="Repeat"
          value={
            recurrence
              ? `${formatFrequency(recurrence.rule)} · ${formatCount(dates.length, 'visit')}`
              : 'Never'
          }
          leading={<IconTile icon="repeat" />}
          onPress={() => setIsSheetOpen(true)}
        />
      </RowGroup>
      {recurrence && (
        <SeriesConflictBanner
          spans={repeatSpan(input, dates.slice(1))}
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      {isSheetOpen && (
        <RecurrenceSheet
          span={input}
          recurrence={recurrence}
          onChange={(nextRecurrence) => updateDraft({ recurrence: nextRecurrence })}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
