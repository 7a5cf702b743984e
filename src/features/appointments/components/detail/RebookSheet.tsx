import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import { Banner } from '@/components/Banner';
import { Sheet } from '@/components/overlay/Sheet';
import { Pager } from '@/components/Pager';
import { QueryView } from '@/components/QueryView';
import { SlotList } from '@/containers/calendar/SlotList';
import { listServices } from '@/database/catalog.repository';
import { getClientStatistics } from '@/database/client-list.repository';
import type { AppointmentDetails } from '@/domain/appointment-details';
import { createDraftLines, sumServiceDurations } from '@/domain/appointment-draft';
import { addDays, createDateRange, DAYS_PER_WEEK } from '@/domain/date';
import { getDate, type LocalDateTime } from '@/domain/date-time';
import { DEFAULT_INTERVAL_DAYS, formatIntervalDays, getRebookingDate } from '@/domain/rebooking';
import { useDatabaseQuery } from '@/hooks/use-database-query';
import { useAvailableSlots } from '@/hooks/use-day-plans';
import { useEnvironment } from '@/hooks/use-environment';

import type { AppointmentSheetProps } from './appointment-sheet-props';

interface RebookSlotsProps {
  appointment: AppointmentDetails;
  medianIntervalDays: number | null;
  durationMin: number;
  onSelect: (start: LocalDateTime) => void;
}

/** The listed week starts this many days before the client's usual date. */
const LEADING_DAY_COUNT = 2;

function RebookSlots({
  appointment,
  medianIntervalDays,
  durationMin,
  onSelect,
}: RebookSlotsProps): ReactNode {
  const { today, formatter } = useEnvironment();
  const [weekOffset, setWeekOffset] = useState(0);
  const firstDate = addDays(
    getRebookingDate(getDate(appointment.start), medianIntervalDays),
    -LEADING_DAY_COUNT,
  );
  const range = createDateRange(
    addDays(firstDate < today ? today : firstDate, weekOffset * DAYS_PER_WEEK),
    DAYS_PER_WEEK,
  );
  const slotsQuery = useAvailableSlots(range, durationMin);

  return (
    <>
      <Banner
        tone="accent"
        icon="repeat"
        message={
          medianIntervalDays === null
            ? `No usual gap yet, so here is ${formatIntervalDays(DEFAULT_INTERVAL_DAYS)} on`
            : `Usually comes back after ${formatIntervalDays(medianIntervalDays)}`
        }
      />
      <Pager
        title={formatter.formatDateRange(range)}
        unitName="week"
        onShift={(direction) => setWeekOffset(weekOffset + direction)}
      />
      <SlotList query={slotsQuery} onSelect={onSelect} />
    </>
  );
}

export function RebookSheet({ appointment, onClose }: AppointmentSheetProps): ReactNode {
  const navigation = useNavigation();
  const { clientId } = appointment;
  const serviceIds = appointment.services.map((line) => line.serviceId);
  const proposalQuery = useDatabaseQuery(
    ['rebookingProposal', clientId, serviceIds],
    async (reader) => ({
      medianIntervalDays: (await getClientStatistics(reader, clientId)).medianIntervalDays,
      durationMin: sumServiceDurations(
        createDraftLines(serviceIds, await listServices(reader)).services,
      ),
    }),
  );

  function openEditor(start: LocalDateTime): void {
    onClose();
    navigation.navigate('NewAppointment', { start, clientId, serviceIds });
  }

  return (
    <Sheet title="Book the next visit" isFullHeight onClose={onClose}>
      <QueryView query={proposalQuery}>
        {(proposal) => (
          <RebookSlots {...proposal} appointment={appointment} onSelect={openEditor} />
        )}
      </QueryView>
    </Sheet>
  );
}
