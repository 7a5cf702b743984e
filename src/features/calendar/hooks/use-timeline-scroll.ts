import { useEffect, useRef, type RefObject } from 'react';
import { ScrollView } from 'react-native';

import { getLocalNow } from '@/core/device/clock';
import type { LocalDate } from '@/domain/date';
import { getDate, getMinuteOfDay, MINUTES_PER_HOUR } from '@/domain/date-time';
import { roundDownToMultiple } from '@/domain/integer';
import { useServiceContext } from '@/hooks/use-service-context';
import { useCalendarStore } from '@/store/calendar.store';

import { useTimelineScale } from './use-timeline-scale';

interface TimelineScroll {
  scrollRef: RefObject<ScrollView | null>;
  /** Call it when the content has been measured, because an earlier scroll has no effect. */
  handleContentMeasured: () => void;
}

/** How much of the time before the target stays in view. */
const LOOKBACK_MIN = 90;

/**
 * Opens today's timeline at the current time, and scrolls to a new booking. `timelineStartMin` is
 * null when the content must stay at its top.
 */
export function useTimelineScroll(
  date: LocalDate,
  timelineStartMin: number | null,
): TimelineScroll {
  const { clock } = useServiceContext();
  const { pointsPerMinute } = useTimelineScale();
  const scrollTarget = useCalendarStore((state) => state.scrollTarget);
  const scrollRef = useRef<ScrollView>(null);
  const measuredViewRef = useRef<ScrollView>(null);

  function scrollToTarget(): void {
    const target = scrollTarget ?? getLocalNow(clock);
    if (timelineStartMin === null || getDate(target) !== date) return;
    const offsetMin = roundDownToMultiple(
      getMinuteOfDay(target) - LOOKBACK_MIN - timelineStartMin,
      MINUTES_PER_HOUR,
    );
    scrollRef.current?.scrollTo({ y: Math.max(0, offsetMin) * pointsPerMinute, animated: false });
    useCalendarStore.setState({ scrollTarget: null });
  }

  useEffect(() => {
    if (scrollTarget !== null && measuredViewRef.current === scrollRef.current) scrollToTarget();
  });

  return {
    scrollRef,
    handleContentMeasured() {
      if (measuredViewRef.current === scrollRef.current) return;
      measuredViewRef.current = scrollRef.current;
      scrollToTarget();
    },
  };
}
