import { useIsFocused } from '@react-navigation/native';
import { memo, useEffect, useRef, useState, type ReactNode } from 'react';
import {
  FlatList,
  StyleSheet,
  View,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
} from 'react-native';

import {
  addDays,
  countDaysBetween,
  createDateRange,
  DAYS_PER_WEEK,
  getWeekday,
  getWeekRange,
  listDates,
  type LocalDate,
} from '@/domain/date';
import { useColumnWidth } from '@/hooks/use-column-width';
import { useDayLoads } from '@/hooks/use-day-plans';
import { useEnvironment, useFormatter } from '@/hooks/use-environment';
import { MIN_TARGET_SIZE, spacing } from '@/theme/metrics';

import { DayButton } from './DayButton';

interface DayStripProps {
  selectedDate: LocalDate;
  onSelect: (date: LocalDate) => void;
}

interface WeekPageProps extends Pick<DayStripProps, 'onSelect'> {
  startDate: LocalDate;
  /** Null when the selected date is in another week. */
  selectedDate: LocalDate | null;
  width: number;
}

/** Weeks on each side of the center. At either end the list is rebuilt around the selected week. */
const WEEK_RADIUS = 52;
const WEEK_OFFSETS = Array.from({ length: 2 * WEEK_RADIUS + 1 }, (_, index) => index - WEEK_RADIUS);

/** The list counts as resting on a page when it is within this fraction of a page's width. */
const SETTLED_PAGE_TOLERANCE = 0.01;

const WeekPage = memo(function WeekPage({
  startDate,
  selectedDate,
  width,
  onSelect,
}: WeekPageProps): ReactNode {
  const { formatWeekday } = useFormatter();
  const dates = listDates(createDateRange(startDate, DAYS_PER_WEEK));
  const loads = useDayLoads(dates);
  // The padding shrinks on a narrow screen, so that each day keeps the minimum target size.
  const paddingHorizontal = Math.min(spacing.xl, (width - DAYS_PER_WEEK * MIN_TARGET_SIZE) / 2);
  return (
    <View aria-hidden={selectedDate === null} style={[styles.week, { width, paddingHorizontal }]}>
      {dates.map((date) => (
        <DayButton
          key={date}
          date={date}
          load={loads.get(date)}
          isSelected={date === selectedDate}
          weekdayName={formatWeekday(getWeekday(date), 'short')}
          onSelect={onSelect}
        />
      ))}
    </View>
  );
});

/** One week for each page. Paging selects the same weekday of the new week. */
export function DayStrip({ selectedDate, onSelect }: DayStripProps): ReactNode {
  const { locale } = useEnvironment();
  const width = useColumnWidth();
  const weekStartDate = getWeekRange(selectedDate, locale.firstWeekday).startDate;
  const [centerDate, setCenterDate] = useState(weekStartDate);
  const selectedOffset = countDaysBetween(centerDate, weekStartDate) / DAYS_PER_WEEK;
  const selectedIndex = selectedOffset + WEEK_RADIUS;
  const isFocused = useIsFocused();
  const listRef = useRef<FlatList<number>>(null);

  if (Math.abs(selectedOffset) >= WEEK_RADIUS) setCenterDate(weekStartDate);

  // A list on a covered screen ignores scroll commands, and a new booking can change the date then.
  useEffect(() => {
    if (isFocused)
      listRef.current?.scrollToOffset({ offset: selectedIndex * width, animated: false });
  }, [isFocused, selectedIndex, width]);

  function selectSettledWeek({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const pagePosition = nativeEvent.contentOffset.x / nativeEvent.layoutMeasurement.width;
    const pageIndex = Math.round(pagePosition);
    if (
      Math.abs(pagePosition - pageIndex) < SETTLED_PAGE_TOLERANCE &&
      pageIndex !== selectedIndex
    ) {
      onSelect(addDays(selectedDate, (pageIndex - selectedIndex) * DAYS_PER_WEEK));
    }
  }

  return (
    <FlatList
      key={`${centerDate}:${width}`}
      ref={listRef}
      testID="day-strip"
      data={WEEK_OFFSETS}
      keyExtractor={String}
      renderItem={({ item: weekOffset }) => (
        <WeekPage
          startDate={addDays(centerDate, weekOffset * DAYS_PER_WEEK)}
          selectedDate={weekOffset === selectedOffset ? selectedDate : null}
          width={width}
          onSelect={onSelect}
        />
      )}
      getItemLayout={(_, index) => ({ index, length: width, offset: index * width })}
      initialScrollIndex={WEEK_RADIUS}
      initialNumToRender={1}
      windowSize={3}
      horizontal
      pagingEnabled
      showsHorizontalScrollIndicator={false}
      onScroll={selectSettledWeek}
      style={styles.list}
    />
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0, flexShrink: 0, minHeight: 67 },
  week: { flexDirection: 'row' },
});
