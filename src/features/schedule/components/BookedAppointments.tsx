import type { ReactNode } from 'react';

import { AppointmentRow } from '@/components/AppointmentRow';
import { RowGroup } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { QueryView } from '@/components/QueryView';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import type { DateRange } from '@/domain/date';
import { formatCount } from '@/domain/text';
import { useScheduledAppointments } from '@/hooks/use-scheduled-appointments';

/** A long range is summarized by its first appointments and the total count. */
const MAX_LISTED_COUNT = 50;

export function BookedAppointments({ range }: { range: DateRange }): ReactNode {
  return (
    <QueryView query={useScheduledAppointments(range)}>
      {(booked) =>
        booked.length > 0 && (
          <Section title={`${formatCount(booked.length, 'visit')} still booked`}>
            <RowGroup>
              {booked.slice(0, MAX_LISTED_COUNT).map((appointment) => (
                <AppointmentRow key={appointment.id} appointment={appointment} />
              ))}
              {booked.length > MAX_LISTED_COUNT && (
                <ListRow
                  title={`And ${booked.length - MAX_LISTED_COUNT} more`}
                  titleColor="textMuted"
                />
              )}
            </RowGroup>
            <Text variant="caption">Changing your hours does not move or cancel them.</Text>
          </Section>
        )
      }
    </QueryView>
  );
}
