/** Minutes from midnight. Half-open: `startMin` is included and `endMin` is not. */
export interface TimeRange {
  startMin: number;
  endMin: number;
}

/** Ranges that only touch do not overlap. */
export function doRangesOverlap(first: TimeRange, second: TimeRange): boolean {
  return first.startMin < second.endMin && second.startMin < first.endMin;
}

export function containsRange(outer: TimeRange, inner: TimeRange): boolean {
  return outer.startMin <= inner.startMin && inner.endMin <= outer.endMin;
}

export function getRangeMinutes(range: TimeRange): number {
  return range.endMin - range.startMin;
}

/** Minutes that are in several ranges are counted once for each range. */
export function sumRangeMinutes(ranges: TimeRange[]): number {
  return ranges.reduce((total, range) => total + getRangeMinutes(range), 0);
}

export function sortRanges<Range extends TimeRange>(ranges: Range[]): Range[] {
  return [...ranges].sort((first, second) => first.startMin - second.startMin);
}

function subtractRange(range: TimeRange, excludedRange: TimeRange): TimeRange[] {
  if (!doRangesOverlap(range, excludedRange)) return [range];
  return [
    { startMin: range.startMin, endMin: excludedRange.startMin },
    { startMin: excludedRange.endMin, endMin: range.endMin },
  ].filter(hasMinutes);
}

function hasMinutes(range: TimeRange): boolean {
  return range.endMin > range.startMin;
}

/** Returns the parts of `ranges` outside every excluded range, in ascending order. */
export function subtractRanges(ranges: TimeRange[], excludedRanges: TimeRange[]): TimeRange[] {
  let remainingRanges = ranges.filter(hasMinutes);
  for (const excludedRange of excludedRanges.filter(hasMinutes)) {
    remainingRanges = remainingRanges.flatMap((range) => subtractRange(range, excludedRange));
  }
  return sortRanges(remainingRanges);
}
