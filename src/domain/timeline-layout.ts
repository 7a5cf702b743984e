import { listSlotStarts } from './available-slots';
import { MINUTES_PER_HOUR } from './date-time';
import { roundDownToMultiple, roundUpToMultiple } from './integer';
import { doRangesOverlap, sortRanges, type TimeRange } from './time-range';

/** A shorter item is drawn this long, so that it stays readable and large enough to tap. */
export const MIN_ITEM_DURATION_MIN = 30;

export interface TimelinePosition extends TimeRange {
  columnIndex: number;
  columnCount: number;
}

/** Splits sorted ranges into groups in which each range overlaps an earlier one of its group. */
function groupOverlappingRanges<Range extends TimeRange>(sortedRanges: Range[]): Range[][] {
  const groups: Range[][] = [];
  for (const range of sortedRanges) {
    const group = groups.at(-1);
    if (group?.some((other) => doRangesOverlap(other, range))) group.push(range);
    else groups.push([range]);
  }
  return groups;
}

function assignColumns<Item extends TimeRange>(group: Item[]): (Item & TimelinePosition)[] {
  const columnEndMins: number[] = [];
  const items = group.map((item) => {
    const freeIndex = columnEndMins.findIndex((endMin) => endMin <= item.startMin);
    const columnIndex = freeIndex === -1 ? columnEndMins.length : freeIndex;
    columnEndMins[columnIndex] = item.endMin;
    return { ...item, columnIndex };
  });
  return items.map((item) => ({ ...item, columnCount: columnEndMins.length }));
}

/** Extends short items to the minimum length and puts items that then overlap side by side. */
export function layOutTimelineItems<Item extends TimeRange>(
  items: Item[],
): (Item & TimelinePosition)[] {
  const drawnItems = items.map((item) => ({
    ...item,
    endMin: Math.max(item.endMin, item.startMin + MIN_ITEM_DURATION_MIN),
  }));
  return groupOverlappingRanges(sortRanges(drawnItems)).flatMap(assignColumns);
}

/** Returns the whole hours that cover `ranges`, or null when there are none. */
export function getTimelineRange(ranges: TimeRange[]): TimeRange | null {
  if (ranges.length === 0) return null;
  return {
    startMin: roundDownToMultiple(
      Math.min(...ranges.map((range) => range.startMin)),
      MINUTES_PER_HOUR,
    ),
    endMin: roundUpToMultiple(Math.max(...ranges.map((range) => range.endMin)), MINUTES_PER_HOUR),
  };
}

/** Splits an available range into consecutive slots of at least `MIN_ITEM_DURATION_MIN`. */
export function splitIntoSlots(range: TimeRange): TimeRange[] {
  const startMins = listSlotStarts(range, MIN_ITEM_DURATION_MIN).filter(
    (startMin) => startMin === range.startMin || startMin >= range.startMin + MIN_ITEM_DURATION_MIN,
  );
  return startMins.map((startMin, index) => ({
    startMin,
    endMin: startMins[index + 1] ?? range.endMin,
  }));
}
