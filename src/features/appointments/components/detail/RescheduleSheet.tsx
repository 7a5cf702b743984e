import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Sheet } from '@/components/overlay/Sheet';
import { QueryView } from '@/components/QueryView';
import { Section } from '@/components/Section';
import { DayStrip } from '@/containers/calendar/DayStrip';
import { SlotGrid } from '@/containers/calendar/SlotList';
import { createDateRange } from '@/domain/date';
import { getDate, type LocalDateTime } from '@/domain/date-time';
import { formatDuration } from '@/domain/formatter';
import { useAvailableSlots } from '@/hooks/use-day-plans';
import { useEnvironment, useFormatter } from '@/hooks/use-environment';
import { useServiceMutation } from '@/hooks/use-service-mutation';
import { rescheduleAppointment } from '@/services/appointment.service';
import { showUndoSnackbar } from '@/store/snackbar.store';
import { MIN_TARGET_SIZE, spacing } from '@/theme/metrics';

import type { AppointmentSheetProps } from './appointment-sheet-props';

export function RescheduleSheet({ appointment, onClose }: AppointmentSheetProps): ReactNode {
  const navigation = useNavigation();
  const { formatDateTime, formatRelativeDate } = useFormatter();
  const { today } = useEnvironment();
  const { id, start, durationMin } = appointment;
  const [date, setDate] = useState(getDate(start) < today ? today : getDate(start));
  const slotsQuery = useAvailableSlots(createDateRange(date, 1), durationMin, [id]);
  const { mutate: reschedule } = useServiceMutation(rescheduleAppointment);

  function selectStart(nextStart: LocalDateTime): void {
    reschedule(
      { id, start: nextStart },
      {
        onSuccess: () => {
          onClose();
          showUndoSnackbar(`Moved: ${formatDateTime(nextStart)}`, () => reschedule({ id, start }));
        },
      },
    );
  }

  function openEditor(): void {
    onClose();
    navigation.navigate('EditAppointment', { appointmentId: id, scope: 'single' });
  }

  return (
    <Sheet
      title="Move visit"
      onClose={onClose}
      footer={<Button label="Choose another time" variant="secondary" onPress={openEditor} />}
    >
      <View style={styles.strip}>
        <DayStrip selectedDate={date} onSelect={setDate} />
      </View>
      <Section
        title={`${formatRelativeDate(date, 'weekdayDayMonth')} · free for ${formatDuration(durationMin)}`}
      >
        <View style={styles.slots}>
          <QueryView query={slotsQuery}>
            {([day]) =>
              day ? (
                <SlotGrid day={day} onSelect={selectStart} />
              ) : (
                <Banner tone="accent" message="Nothing fits on this day. Try another one." />
              )
            }
          </QueryView>
        </View>
      </Section>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  strip: { marginHorizontal: -spacing.xxl },
  // Four lines of chips, so that the strip stays in position from day to day.
  slots: { minHeight: 4 * MIN_TARGET_SIZE },
});
