import { isBooked, type AppointmentDetails } from './appointment-details';
import { getMinuteOfDay } from './date-time';
import { listAvailableRanges, type DayPlan } from './day-plan';
import type { Note } from './note';
import { listWorkingRanges } from './schedule';
import { subtractRanges, type TimeRange } from './time-range';
import { splitSpanByDate } from './time-span';
import { getTimelineRange, layOutTimelineItems, type TimelinePosition } from './timeline-layout';

/** Everything that Calendar shows for one date. */
export interface DayAgenda extends DayPlan {
  appointments: AppointmentDetails[];
  notes: Note[];
}

type BackgroundType = 'available' | 'break' | 'outsideHours';

type RecordContent =
  { type: 'appointment'; appointment: AppointmentDetails } | { type: 'note'; note: Note };

export type TimelineItem = TimelinePosition & (RecordContent | { type: BackgroundType });

export interface DayTimeline {
  range: TimeRange;
  /** In drawing order: appointments and notes come last. */
  items: TimelineItem[];
}

function listRecordRanges(agenda: DayAgenda): (RecordContent & TimeRange)[] {
  const appointmentRanges = agenda.appointments.filter(isBooked).flatMap((appointment) =>
    splitSpanByDate(appointment)
      .filter((part) => part.date === agenda.date)
      .map(({ startMin, endMin }) => ({
        type: 'appointment' as const,
        appointment,
        startMin,
        endMin,
      })),
  );
  const noteRanges = agenda.notes.flatMap((note) => {
    if (note.dueAt === null) return [];
    const dueMin = getMinuteOfDay(note.dueAt);
    return { type: 'note' as const, note, startMin: dueMin, endMin: dueMin };
  });
  return [...appointmentRanges, ...noteRanges];
}

function createBackgroundItems(type: BackgroundType, ranges: TimeRange[]): TimelineItem[] {
  return ranges.map(({ startMin, endMin }) => ({
    type,
    startMin,
    endMin,
    columnIndex: 0,
    columnCount: 1,
  }));
}

/** Covers the working hours and every record. Returns null for a day off without records. */
export function createDayTimeline(agenda: DayAgenda): DayTimeline | null {
  const { workingHours } = agenda;
  const workdayRanges = listWorkingRanges(workingHours).length > 0 ? [workingHours] : [];
  const recordItems = layOutTimelineItems(listRecordRanges(agenda));
  const range = getTimelineRange([...workdayRanges, ...recordItems]);
  if (range === null) return null;

  // A short appointment is drawn longer than it is, and must not cover the next slot.
  const appointmentItems = recordItems.filter((item) => item.type === 'appointment');
  return {
    range,
    items: [
      ...createBackgroundItems(
        'outsideHours',
        subtractRanges([range], [...workdayRanges, ...appointmentItems]),
      ),
      ...createBackgroundItems(
        'break',
        subtractRanges(
          workdayRanges.flatMap((hours) => hours.breaks),
          appointmentItems,
        ),
      ),
      ...createBackgroundItems(
        'available',
        subtractRanges(listAvailableRanges(agenda), appointmentItems),
      ),
      ...recordItems,
    ],
  };
}
