import type { ReactNode } from 'react';

import { MINUTES_PER_HOUR } from '@/domain/date-time';

import { Wheel } from './Wheel';

interface TimeWheelsProps {
  minuteOfDay: number;
  onSelect: (minuteOfDay: number) => void;
}

const hourFormat = new Intl.DateTimeFormat(navigator.language, {
  hour: 'numeric',
  timeZone: 'UTC',
});

const HOUR_LABELS = Array.from({ length: 24 }, (_, hour) =>
  hourFormat.format(Date.UTC(2000, 0, 1, hour)),
);
const MINUTE_LABELS = Array.from({ length: MINUTES_PER_HOUR }, (_, minute) =>
  String(minute).padStart(2, '0'),
);

export function TimeWheels({ minuteOfDay, onSelect }: TimeWheelsProps): ReactNode {
  const hour = Math.floor(minuteOfDay / MINUTES_PER_HOUR);
  const minute = minuteOfDay % MINUTES_PER_HOUR;

  return (
    <div className="time-wheels" role="group" aria-label="Time picker">
      <Wheel
        label="Hour"
        optionLabels={HOUR_LABELS}
        selectedIndex={hour}
        onSelect={(nextHour) => onSelect(nextHour * MINUTES_PER_HOUR + minute)}
      />
      <Wheel
        label="Minute"
        optionLabels={MINUTE_LABELS}
        selectedIndex={minute}
        onSelect={(nextMinute) => onSelect(hour * MINUTES_PER_HOUR + nextMinute)}
      />
    </div>
  );
}
