import type { AppointmentStatus } from '@/domain/appointment';
import type { Service } from '@/domain/catalog';
import { addDays, DAYS_PER_WEEK, type LocalDate } from '@/domain/date';

import { createAggregate } from './appointment-aggregate';
import { SERVICES } from './catalog';
import { createDemoClients } from './clients';
import type { AppointmentAggregate, ClientHistory } from './dataset';
import { getWorkdayDate, WORKDAYS_PER_WEEK } from './schedule';

/** One client's appointments at the same weekday and time. */
interface AppointmentPattern {
  clientId: string;
  /** Workdays after today's weekday, from 0 to 5. */
  workdayIndex: number;
  time: string;
  services: Service[];
  weekOffsets: number[];
  /** Set on past appointments that have the default status. */
  comment?: string;
  statusByWeekOffset?: Record<number, AppointmentStatus>;
  seriesId?: string;
}

const SERIES_ID = 'series-mei';
const FIRST_WEEK_OFFSET = -12;
const EVERY_WEEK = Array.from({ length: 14 }, (_, index) => FIRST_WEEK_OFFSET + index);
const EVEN_WEEKS = EVERY_WEEK.filter((weekOffset) => weekOffset % 2 === 0);
const ODD_WEEKS = EVERY_WEEK.filter((weekOffset) => weekOffset % 2 !== 0);

const { balayage, blowDry, clipperCut, cut, gloss, highlights, keratin, rootColor, treatment } =
  SERVICES;

const PATTERNS: AppointmentPattern[] = [
  {
    clientId: 'client-priya',
    workdayIndex: 0,
    time: '09:00',
    services: [cut],
    weekOffsets: [-12, -8, -4, 0],
    comment: 'Long layers, 2 cm off.',
    statusByWeekOffset: { 0: 'completed' },
  },
  {
    clientId: 'client-sofia',
    workdayIndex: 0,
    time: '10:00',
    services: [balayage, gloss],
    weekOffsets: [-6, 0],
    comment: 'Clay lightener, 20 vol, 35 min. Gloss 9V and 9G in equal parts.',
  },
  {
    clientId: 'client-sofia',
    workdayIndex: 0,
    time: '10:00',
    services: [cut],
    weekOffsets: [-13, -12],
    statusByWeekOffset: { [-13]: 'noShow' },
  },
  {
    clientId: 'client-hannah',
    workdayIndex: 0,
    time: '14:00',
    services: [rootColor],
    weekOffsets: [-10, -5, 0],
    comment: '5N and 5G, 2:1, 20 vol, 35 min. Start at the temples.',
  },
  {
    clientId: 'client-mei',
    workdayIndex: 0,
    time: '15:30',
    services: [blowDry],
    weekOffsets: [...EVERY_WEEK, 2],
    statusByWeekOffset: { [-3]: 'cancelled' },
    seriesId: SERIES_ID,
  },
  {
    clientId: 'client-amara',
    workdayIndex: 1,
    time: '09:00',
    services: [keratin],
    weekOffsets: [-12, 0],
    comment: 'Processed for 40 min. Irons at 200 °C, seven passes.',
  },
  {
    clientId: 'client-tom',
    workdayIndex: 1,
    time: '12:15',
    services: [clipperCut],
    weekOffsets: EVEN_WEEKS,
    comment: 'Grade 2 on the sides, scissors on top.',
    statusByWeekOffset: { [-4]: 'noShow' },
  },
  {
    clientId: 'client-grace',
    workdayIndex: 1,
    time: '14:00',
    services: [highlights, cut],
    weekOffsets: [-8, 0],
    comment: 'Fine weave, 20 vol, 40 min. Toned with 10P for 5 min.',
  },
  {
    clientId: 'client-elodie',
    workdayIndex: 2,
    time: '10:00',
    services: [rootColor, cut],
    weekOffsets: [-13, -9],
    comment: '6N and 6C in equal parts, 20 vol, 30 min.',
  },
  {
    clientId: 'client-jonas',
    workdayIndex: 3,
    time: '12:00',
    services: [clipperCut],
    weekOffsets: [-13, -10, -7],
  },
  {
    clientId: 'client-priya',
    workdayIndex: 3,
    time: '16:30',
    services: [blowDry, treatment],
    weekOffsets: EVERY_WEEK,
    statusByWeekOffset: { [-2]: 'cancelled' },
  },
  {
    clientId: 'client-hannah',
    workdayIndex: 4,
    time: '09:30',
    services: [cut, gloss],
    weekOffsets: [-11, -7, -3, 1],
    comment: 'Collarbone length. Gloss 6G for 10 min.',
  },
  {
    clientId: 'client-amara',
    workdayIndex: 4,
    time: '11:00',
    services: [treatment, blowDry],
    weekOffsets: ODD_WEEKS,
    statusByWeekOffset: { [-1]: 'scheduled' },
  },
  {
    clientId: 'client-hannah',
    workdayIndex: 2,
    time: '16:00',
    services: [gloss, blowDry],
    weekOffsets: EVERY_WEEK,
  },
  {
    clientId: 'client-amara',
    workdayIndex: 2,
    time: '14:00',
    services: [rootColor],
    weekOffsets: ODD_WEEKS,
  },
  {
    clientId: 'client-mei',
    workdayIndex: 3,
    time: '09:00',
    services: [highlights, gloss],
    weekOffsets: [-12, -8, -1],
  },
  {
    clientId: 'client-grace',
    workdayIndex: 3,
    time: '14:00',
    services: [treatment, blowDry],
    weekOffsets: EVERY_WEEK,
  },
  {
    clientId: 'client-priya',
    workdayIndex: 1,
    time: '09:00',
    services: [balayage, gloss],
    weekOffsets: [-9, -1],
  },
  {
    clientId: 'client-mei',
    workdayIndex: 4,
    time: '09:30',
    services: [cut],
    weekOffsets: [-9, -4, -1],
  },
  {
    clientId: 'client-grace',
    workdayIndex: 5,
    time: '10:00',
    services: [blowDry],
    weekOffsets: EVERY_WEEK,
    statusByWeekOffset: { [-1]: 'scheduled' },
  },
];

function expandPattern(pattern: AppointmentPattern, today: LocalDate): AppointmentAggregate[] {
  const { clientId, seriesId } = pattern;
  return pattern.weekOffsets.map((weekOffset) => {
    const date = getWorkdayDate(today, weekOffset * WORKDAYS_PER_WEEK + pattern.workdayIndex);
    const start = `${date}T${pattern.time}`;
    const status = pattern.statusByWeekOffset?.[weekOffset];
    const comment = weekOffset < 0 && !status ? pattern.comment : '';
    const fields = { id: `appointment-${start}`, clientId, start, status, comment, seriesId };
    return createAggregate(fields, pattern.services, today);
  });
}

export function createDemoHistory(today: LocalDate): ClientHistory {
  const firstDate = addDays(today, FIRST_WEEK_OFFSET * DAYS_PER_WEEK);
  return {
    clients: createDemoClients(today),
    appointmentSeries: [{ id: SERIES_ID, firstDate, unit: 'week', interval: 1 }],
    aggregates: PATTERNS.flatMap((pattern) => expandPattern(pattern, today)),
  };
}
