import { useNavigation } from '@react-navigation/native';
import { memo, useMemo, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { AppointmentRow } from '@/components/AppointmentRow';
import { Button } from '@/components/Button';
import { RowGroup } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { Section } from '@/components/Section';
import { isBooked } from '@/domain/appointment-details';
import { createDateRange } from '@/domain/date';
import { createDayTimeline, type DayAgenda } from '@/domain/day-timeline';
import { useFormatter } from '@/hooks/use-environment';
import { useTabBarLayout } from '@/hooks/use-tab-bar-layout';
import { MIN_TARGET_SIZE, spacing } from '@/theme/metrics';

import { useSetupSteps } from '../hooks/use-setup-steps';
import { useTimelineScroll } from '../hooks/use-timeline-scroll';
import { SetupCard } from './SetupCard';
import { Timeline } from './timeline/Timeline';

/** The scrolling part of Calendar: the timeline, cancelled appointments, no-shows and the hours. */
export const DayView = memo(function DayView({ agenda }: { agenda: DayAgenda }): ReactNode {
  const navigation = useNavigation();
  const { formatTimeRange } = useFormatter();
  const { contentPadding } = useTabBarLayout();
  const setupSteps = useSetupSteps();
  const { date, workingHours } = agenda;
  const timeline = useMemo(() => createDayTimeline(agenda), [agenda]);
  const unbookedAppointments = agenda.appointments.filter((appointment) => !isBooked(appointment));
  const isSetupShown = setupSteps !== null;
  const { scrollRef, handleContentMeasured } = useTimelineScroll(
    date,
    timeline && !isSetupShown ? timeline.range.startMin : null,
  );

  return (
    <ScrollView
      ref={scrollRef}
      onContentSizeChange={handleContentMeasured}
      contentContainerStyle={[styles.content, { paddingBottom: contentPadding + MIN_TARGET_SIZE }]}
    >
      {setupSteps && <SetupCard steps={setupSteps} />}
      {timeline ? (
        <Timeline date={date} timeline={timeline} />
      ) : (
        <EmptyState
          icon="sunny-outline"
          tone="orange"
          title="Your day off"
          hint="Nothing is booked. You can still fit someone in."
        >
          <Button
            label="Book a visit"
            icon="add"
            onPress={() => navigation.navigate('NewAppointment', { date })}
          />
        </EmptyState>
      )}
      {unbookedAppointments.length > 0 && (
        <Section title="Cancelled and no-shows">
          <RowGroup>
            {unbookedAppointments.map((appointment) => (
              <AppointmentRow key={appointment.id} appointment={appointment} />
            ))}
          </RowGroup>
        </Section>
      )}
      <RowGroup>
        <ListRow
          title="Hours on this day"
          value={workingHours.isWorkday ? formatTimeRange(workingHours) : 'Day off'}
          leading={<IconTile icon="time-outline" tone="teal" />}
          onPress={() => navigation.navigate('OverrideEditor', createDateRange(date, 1))}
        />
      </RowGroup>
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.xl, paddingHorizontal: spacing.xxl, paddingTop: spacing.md },
});
