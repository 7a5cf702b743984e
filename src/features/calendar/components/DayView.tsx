import { useNavigation } from '@react-navigation/native';
import { memo, useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { AppointmentRow } from '@/components/AppointmentRow';
import { Button } from '@/components/Button';
import { RowGroup } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { Section } from '@/components/Section';
import { getLocalNow } from '@/core/device/clock';
import { isBooked } from '@/domain/appointment-details';
import { createDateRange } from '@/domain/date';
import { getDate, getMinuteOfDay, MINUTES_PER_HOUR } from '@/domain/date-time';
import { createDayTimeline, type DayAgenda } from '@/domain/day-timeline';
import { roundDownToMultiple } from '@/domain/integer';
import { useFormatter } from '@/hooks/use-environment';
import { useServiceContext } from '@/hooks/use-service-context';
import { useTabBarLayout } from '@/hooks/use-tab-bar-layout';
import { MIN_TARGET_SIZE, spacing } from '@/theme/metrics';

import { useSetupSteps } from '../hooks/use-setup-steps';
import { useTimelineScale } from '../hooks/use-timeline-scale';
import { SetupCard } from './SetupCard';
import { Timeline } from './timeline/Timeline';

/** How much of the time before now stays in view when today opens. */
const LOOKBACK_MIN = 90;

/** The scrolling part of Calendar: the timeline, then the day's hours and released appointments. */
export const DayView = memo(function DayView({ agenda }: { agenda: DayAgenda }): ReactNode {
  const navigation = useNavigation();
  const { clock } = useServiceContext();
  const { formatTimeRange } = useFormatter();
  const { contentPadding } = useTabBarLayout();
  const { pointsPerMinute } = useTimelineScale();
  const setupSteps = useSetupSteps();
  const scrollRef = useRef<ScrollView>(null);
  const scrolledKeyRef = useRef<string>(null);
  const { date, workingHours } = agenda;
  const timeline = createDayTimeline(agenda);
  const releasedAppointments = agenda.appointments.filter((appointment) => !isBooked(appointment));
  const isSetupShown = setupSteps !== null;

  const scrollKey = `${date}:${isSetupShown}`;

  function scrollToInitialTime(): void {
    if (scrolledKeyRef.current === scrollKey) return;
    scrolledKeyRef.current = scrollKey;
    const now = getLocalNow(clock);
    if (timeline === null || getDate(now) !== date || isSetupShown) return;
    const offsetMin = roundDownToMultiple(
      getMinuteOfDay(now) - LOOKBACK_MIN - timeline.range.startMin,
      MINUTES_PER_HOUR,
    );
    scrollRef.current?.scrollTo({ y: Math.max(0, offsetMin) * pointsPerMinute, animated: false });
  }

  return (
    <ScrollView
      key={scrollKey}
      ref={scrollRef}
      onContentSizeChange={scrollToInitialTime}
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
      {releasedAppointments.length > 0 && (
        <Section title="Cancelled and no-shows">
          <RowGroup>
            {releasedAppointments.map((appointment) => (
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
