import { useWindowDimensions } from 'react-native';

import { MIN_ITEM_DURATION_MIN } from '@/domain/timeline-layout';
import { useEnvironment } from '@/hooks/use-environment';
import { MIN_TARGET_SIZE } from '@/theme/metrics';
import { MAX_FONT_SCALE } from '@/theme/typography';

export interface TimelineScale {
  pointsPerMinute: number;
  /** Width of the column with the hour labels. */
  gutterWidth: number;
}

/** The shortest item is one touch target high. The scale grows with the system's text size. */
export function useTimelineScale(): TimelineScale {
  const textScale = Math.min(Math.max(useWindowDimensions().fontScale, 1), MAX_FONT_SCALE);
  const { uses24HourClock } = useEnvironment().locale;
  return {
    pointsPerMinute: (MIN_TARGET_SIZE / MIN_ITEM_DURATION_MIN) * textScale,
    gutterWidth: uses24HourClock ? 50 : 66,
  };
}
