import type { ReactNode } from 'react';

import { Banner } from '@/components/Banner';
import { getDate } from '@/domain/date-time';
import type { TimeSpan } from '@/domain/time-span';
import { useConflictingSpans } from '@/hooks/use-day-plans';
import { useFormatter } from '@/hooks/use-environment';

interface SeriesConflictBannerProps {
  /** The later occurrences of a series. */
  spans: TimeSpan[];
  editedIds?: string[];
  onPress?: () => void;
}

const MAX_LISTED_DATE_COUNT = 6;

export function SeriesConflictBanner({
  spans,
  editedIds,
  onPress,
}: SeriesConflictBannerProps): ReactNode {
  const { formatDate } = useFormatter();
  const conflictingSpans = useConflictingSpans(spans, editedIds);
  if (conflictingSpans.length === 0) return null;

  const dateTexts = conflictingSpans
    .slice(0, MAX_LISTED_DATE_COUNT)
    .map(({ start }) => formatDate(getDate(start), 'shortDayMonth'));
  const unlistedCount = conflictingSpans.length - dateTexts.length;
  return (
    <Banner
      tone="warning"
      message={`You aren't free on ${dateTexts.join(', ')}${unlistedCount > 0 ? ` and ${unlistedCount} more` : ''}`}
      onPress={onPress}
    />
  );
}
