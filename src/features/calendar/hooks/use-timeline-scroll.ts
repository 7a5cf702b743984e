import { useIsFocused } from '@react-navigation/native';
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
  const isFocused = useIsFocused();
  const scrollRef = useRef<ScrollView>(null);
  // Identifies the content that was last scrolled. Null until the first measurement.
  const scrolledKeyRef = useRef<string>(null);
  const contentKey = `${date}:${timelineStartMin === null}`;

  function scrollToTarget(): void {
    const target = scrollTarget ?? getLocalNow(clock);
    const isTargetShown = timelineStartMin !== null && getDate(target) === date;
    const offsetMin = isTargetShown ? getMinuteOfDay(target) - LOOKBACK_MIN - timelineStartMin : 0;
    scrollRef.current?.scrollTo({
      y: Math.max(0, roundDownToMultiple(offsetMin, MINUTES_PER_HOUR)) * pointsPerMinute,
      animated: false,
    });
    scrolledKeyRef.current = contentKey;
    if (isTargetShown) useCalendarStore.setState({ scrollTarget: null });
  }

  useEffect(() => {
    if (scrolledKeyRef.current === null || !isFocused) return;
    if (scrollTarget !== null || scrolledKeyRef.current !== contentKey) scrollToTarget();
  });

  return {
    scrollRef,
    handleContentMeasured() {
      if (scrolledKeyRef.current === null) scrollToTarget();
    },
  };
}
