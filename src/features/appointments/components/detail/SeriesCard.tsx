import { useState, type ReactNode } from 'react';

import { Button } from '@/components/Button';
import { RowGroup } from '@/components/Card';
import { Field } from '@/components/Field';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { Sheet } from '@/components/overlay/Sheet';
import { Section } from '@/components/Section';
import { Stepper } from '@/components/Stepper';
import { formatServiceNames, type AppointmentDetails } from '@/domain/appointment-details';
import type { LocalDate } from '@/domain/date';
import { getDate } from '@/domain/date-time';
import {
  DEFAULT_OCCURRENCE_COUNT,
  formatFrequency,
  listExtensionDates,
  MAX_OCCURRENCE_COUNT,
} from '@/domain/recurrence';
import type { SeriesPosition } from '@/domain/series';
import { formatCount } from '@/domain/text';
import { convertSpanToRange } from '@/domain/time-span';
import { useDoubleTapGuard } from '@/hooks/use-double-tap-guard';
import { useFormatter } from '@/hooks/use-environment';
import { useServiceContext } from '@/hooks/use-service-context';
import { useServiceMutation } from '@/hooks/use-service-mutation';
import { extendSeries } from '@/services/booking.service';

import { OccurrenceConflicts } from '../OccurrenceConflicts';

interface SeriesCardProps {
  appointment: AppointmentDetails;
  position: SeriesPosition;
}

/** Extend is offered on this many appointments at the end of a series. */
const EXTENDABLE_OCCURRENCE_COUNT = 3;

function listRemainingAppointments(position: SeriesPosition): AppointmentDetails[] {
  return position.laterAppointments.filter(({ status }) => status !== 'cancelled');
}

function getLastSeriesDate({ appointment, position }: SeriesCardProps): LocalDate {
  return getDate((listRemainingAppointments(position).at(-1) ?? appointment).start);
}

function ExtendSeriesSheet({
  appointment,
  position,
  onClose,
}: SeriesCardProps & { onClose: () => void }): ReactNode {
  const { toast } = useServiceContext();
  const { formatDate, formatMoney, formatTimeRange } = useFormatter();
  const isDoubleTap = useDoubleTapGuard();
  const [addedCount, setAddedCount] = useState(DEFAULT_OCCURRENCE_COUNT);
  const [excludedDates, setExcludedDates] = useState<LocalDate[]>([]);
  const extension = useServiceMutation(extendSeries);
  const allDates = listExtensionDates(
    position.series,
    getLastSeriesDate({ appointment, position }),
    addedCount,
  );
  const dates = allDates.filter((date) => !excludedDates.includes(date));
  const lastDate = dates.at(-1);

  function addOccurrences(): void {
    if (isDoubleTap()) return;
    extension.mutate(
      { appointment, dates },
      {
        onSuccess: () => {
          onClose();
          toast.show(`${formatCount(dates.length, 'visit')} added`);
        },
      },
    );
  }

  return (
    <Sheet
      title="Extend the series"
      isFullHeight
      onClose={onClose}
      footer={
        <Button
          label={`Add ${formatCount(dates.length, 'visit')}`}
          isBusy={extension.isPending}
          isDisabled={lastDate === undefined}
          onPress={addOccurrences}
        />
      }
    >
      <Field
        hint={
          lastDate &&
          `${formatFrequency(position.series)}, the last on ${formatDate(lastDate, 'shortWeekdayDayMonth')}.`
        }
      >
        <Stepper
          label="visits"
          value={addedCount}
          valueText={`${addedCount} more`}
          minValue={1}
          maxValue={MAX_OCCURRENCE_COUNT}
          onChange={setAddedCount}
        />
      </Field>
      <Section title="Each one copies this visit">
        <RowGroup>
          <ListRow
            title={formatServiceNames(appointment.services)}
            subtitle={formatTimeRange(convertSpanToRange(appointment))}
            amountText={formatMoney(appointment.price)}
          />
        </RowGroup>
      </Section>
      <OccurrenceConflicts
        span={appointment}
        dates={allDates}
        excludedDates={excludedDates}
        onChange={setExcludedDates}
      />
    </Sheet>
  );
}

export function SeriesCard(props: SeriesCardProps): ReactNode {
  const { formatDate } = useFormatter();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const laterCount = listRemainingAppointments(props.position).length;
  const isExtendable =
    laterCount < EXTENDABLE_OCCURRENCE_COUNT && !props.appointment.client.deleted;

  return (
    <>
      <RowGroup>
        <ListRow
          title={formatFrequency(props.position.series)}
          subtitle={
            laterCount === 0
              ? 'This is the last visit'
              : `${laterCount} more, until ${formatDate(getLastSeriesDate(props), 'shortDayMonth')}`
          }
          leading={<IconTile icon="repeat" />}
          trailing={
            isExtendable && (
              <Button
                label="Extend"
                variant="link"
                size="compact"
                onPress={() => setIsSheetOpen(true)}
              />
            )
          }
        />
      </RowGroup>
      {isSheetOpen && <ExtendSeriesSheet {...props} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
