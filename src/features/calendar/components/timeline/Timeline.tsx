import { memo, type ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import type { LocalDate } from '@/domain/date';
import { getDate, getMinuteOfDay, MINUTES_PER_HOUR } from '@/domain/date-time';
import type { DayTimeline, TimelineItem } from '@/domain/day-timeline';
import { getRangeMinutes } from '@/domain/time-range';
import type { TimelinePosition } from '@/domain/timeline-layout';
import { useNow } from '@/hooks/use-now';
import { spacing } from '@/theme/metrics';

import { useTimelineScale } from '../../hooks/use-timeline-scale';
import { AppointmentBlock } from './AppointmentBlock';
import { AvailableBlock } from './AvailableBlock';
import { HourLine, NowLine } from './HourGrid';
import { NoteBlock } from './NoteBlock';
import { UnavailableBlock } from './UnavailableBlock';

interface TimelineProps {
  date: LocalDate;
  timeline: DayTimeline;
}

function TimelineBlock({ date, item }: { date: LocalDate; item: TimelineItem }): ReactNode {
  switch (item.type) {
    case 'appointment':
      return <AppointmentBlock appointment={item.appointment} position={item} />;
    case 'note':
      return <NoteBlock note={item.note} position={item} />;
    case 'available':
      return <AvailableBlock date={date} range={item} />;
    case 'break':
      return <UnavailableBlock icon="cafe-outline" label="Break" range={item} />;
    case 'outsideHours':
      return <UnavailableBlock icon="moon-outline" label="Not working" range={item} />;
  }
}

function CurrentTimeLine({ date, timeline: { range } }: TimelineProps): ReactNode {
  const now = useNow();
  const { pointsPerMinute } = useTimelineScale();
  const nowMin = getMinuteOfDay(now);
  if (getDate(now) !== date || nowMin < range.startMin || nowMin > range.endMin) return null;
  return <NowLine minuteOfDay={nowMin} top={(nowMin - range.startMin) * pointsPerMinute} />;
}

/** Draws a day to scale. */
export const Timeline = memo(function Timeline({ date, timeline }: TimelineProps): ReactNode {
  const { pointsPerMinute, gutterWidth } = useTimelineScale();
  const { range, items } = timeline;
  const hourOffsetsMin = Array.from(
    { length: getRangeMinutes(range) / MINUTES_PER_HOUR + 1 },
    (_, index) => index * MINUTES_PER_HOUR,
  );

  function getItemFrame(item: TimelinePosition): ViewStyle {
    return {
      top: (item.startMin - range.startMin) * pointsPerMinute,
      height: getRangeMinutes(item) * pointsPerMinute,
      left: `${(100 * item.columnIndex) / item.columnCount}%`,
      width: `${100 / item.columnCount}%`,
    };
  }

  return (
    <View style={styles.timeline}>
      {hourOffsetsMin.map((offsetMin) => (
        <HourLine
          key={offsetMin}
          minuteOfDay={range.startMin + offsetMin}
          top={offsetMin * pointsPerMinute}
        />
      ))}
      <View style={{ height: getRangeMinutes(range) * pointsPerMinute, marginLeft: gutterWidth }}>
        {items.map((item) => (
          <View
            key={`${item.type}:${item.startMin}:${item.columnIndex}`}
            style={[styles.item, getItemFrame(item)]}
          >
            <TimelineBlock date={date} item={item} />
          </View>
        ))}
      </View>
      <CurrentTimeLine date={date} timeline={timeline} />
    </View>
  );
});

const styles = StyleSheet.create({
  timeline: { marginVertical: spacing.md },
  item: { position: 'absolute', pointerEvents: 'box-none' },
});
