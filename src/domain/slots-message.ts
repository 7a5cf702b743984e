import { SLOT_STEP_MIN, type DaySlots } from './available-slots';
import type { Formatter } from './formatter';

/** A longer run of consecutive start times is written as a range. */
const MAX_LISTED_RUN_LENGTH = 3;

function groupConsecutiveStarts(startMins: number[]): number[][] {
  const runs: number[][] = [];
  for (const startMin of startMins) {
    const run = runs.at(-1);
    if (run && startMin - Math.max(...run) <= SLOT_STEP_MIN) run.push(startMin);
    else runs.push([startMin]);
  }
  return runs;
}

/** Writes the slots as text for a client, with absolute dates because it may be read later. */
export function formatSlotsMessage(
  heading: string,
  days: DaySlots[],
  { formatDate, formatTime, formatTimeRange }: Formatter,
): string {
  const lines = days.map(({ date, startMins }) => {
    const times = groupConsecutiveStarts(startMins).flatMap((run) =>
      run.length > MAX_LISTED_RUN_LENGTH
        ? formatTimeRange({ startMin: Math.min(...run), endMin: Math.max(...run) })
        : run.map(formatTime),
    );
    return `${formatDate(date, 'shortWeekdayDayMonth')}: ${times.join(', ')}`;
  });
  return [heading, ...lines].join('\n');
}
