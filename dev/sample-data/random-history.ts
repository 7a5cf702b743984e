import type { AppointmentStatus } from '@/domain/appointment';
import { createBirthday } from '@/domain/birthday';
import type { Client } from '@/domain/client';
import type { LocalDate } from '@/domain/date';

import { createAggregate } from './appointment-aggregate';
import { SERVICES } from './catalog';
import { createClient } from './clients';
import type { AppointmentAggregate, ClientHistory } from './dataset';
import { createRandom, type Random } from './random';
import { getWorkdayDate } from './schedule';

export interface HistorySize {
  clientCount: number;
  /** A multiple of the five appointments a day. */
  appointmentCount: number;
}

const FIRST_NAMES =
  'Aisha Amara Beth Carmen Chloe Daniel Élodie Fatima Freya Grace Hannah Imogen Inés Isla Jonas Kasia Leila Lucy Maya Mei Niamh Noor Olivia Priya Rosa Ruth Sofia Søren Tom Yasmin Zoë Марина'.split(
    ' ',
  );
const LAST_NAMES =
  "Adeyemi Ahmed Bennett Brennan Campbell Chen Clarke Costa Davies Diallo Evans Fraser García Hughes Jensen Kaur Khan Kowalska Lewis Marchetti Martin Müller Nair Nguyen O'Neill Okafor Patel Reid Silva Tanaka Walsh Weber".split(
    ' ',
  );

/** Ranges of 1,000 numbers each that Ofcom reserves for fiction. */
const PHONE_PREFIXES = ['+447700900', '+442079460', '+441614960'];

const COMMENTS = [
  '',
  '',
  '',
  'Same as last time.',
  'Wants to go shorter next time.',
  'Ends are dry. Suggested a weekly mask.',
];

const { balayage, blowDry, clipperCut, cut, gloss, rootColor, treatment } = SERVICES;
const LONG_OPTIONS = [
  [balayage, gloss],
  [rootColor, treatment],
  [rootColor, gloss],
];
const MEDIUM_OPTIONS = [[rootColor], [cut, gloss], [blowDry, treatment], [cut]];
const SHORT_OPTIONS = [[cut], [blowDry], [clipperCut]];

/** Every option ends before the next slot or the break. */
const DAILY_SLOTS = [
  { time: '09:00', serviceOptions: [...LONG_OPTIONS, ...MEDIUM_OPTIONS] },
  { time: '11:00', serviceOptions: [...LONG_OPTIONS, ...SHORT_OPTIONS] },
  { time: '14:00', serviceOptions: MEDIUM_OPTIONS },
  { time: '15:30', serviceOptions: MEDIUM_OPTIONS },
  { time: '17:00', serviceOptions: SHORT_OPTIONS },
];

const FUTURE_WORKDAY_COUNT = 9;

/** Clients are drawn from a window that moves through the list, so that they join and lapse. */
const ACTIVE_CLIENT_COUNT = 150;

function generateClient(clientIndex: number, creationDate: LocalDate, random: Random): Client {
  const phonePrefix = PHONE_PREFIXES[Math.floor(clientIndex / 1000)];
  const hasPhone = random.getInteger(100) < 95;
  const hasBirthday = random.getInteger(100) < 50;
  const birthdayParts = {
    year: null,
    month: random.getInteger(12) + 1,
    day: random.getInteger(28) + 1,
  };
  return createClient(
    {
      id: `client-${clientIndex}`,
      name: `${random.pickItem(FIRST_NAMES)} ${random.pickItem(LAST_NAMES)}`,
      phone: hasPhone ? `${phonePrefix}${String(clientIndex % 1000).padStart(3, '0')}` : null,
      birthday: hasBirthday ? createBirthday(birthdayParts) : null,
      alert: random.getInteger(100) < 5 ? 'PPD allergy' : '',
    },
    creationDate,
  );
}

function generatePastStatus(random: Random): AppointmentStatus {
  const percentile = random.getInteger(100);
  if (percentile < 2) return 'noShow';
  return percentile < 8 ? 'cancelled' : 'completed';
}

/** A larger `size` makes the history longer; the number of appointments a day is constant. */
export function generateRandomHistory(
  size: HistorySize,
  today: LocalDate,
  seed: number,
): ClientHistory {
  const random = createRandom(seed);
  const workdayCount = size.appointmentCount / DAILY_SLOTS.length;
  const aggregates: AppointmentAggregate[] = [];

  for (let dayIndex = 0; dayIndex < workdayCount; dayIndex++) {
    const date = getWorkdayDate(today, FUTURE_WORKDAY_COUNT - dayIndex);
    const windowOffset = Math.ceil(
      (dayIndex / workdayCount) * (size.clientCount - ACTIVE_CLIENT_COUNT),
    );
    for (const { time, serviceOptions } of DAILY_SLOTS) {
      const fields = {
        id: `appointment-${date}T${time}`,
        clientId: `client-${windowOffset + random.getInteger(ACTIVE_CLIENT_COUNT)}`,
        start: `${date}T${time}`,
        status: date < today ? generatePastStatus(random) : 'scheduled',
        comment: random.pickItem(COMMENTS),
      };
      aggregates.push(createAggregate(fields, random.pickItem(serviceOptions), today));
    }
  }

  const creationDate = getWorkdayDate(today, -workdayCount);
  const clients = Array.from({ length: size.clientCount }, (_, clientIndex) =>
    generateClient(clientIndex, creationDate, random),
  );
  // Oldest first, which is the order in which a practitioner's rows are stored.
  return { clients, appointmentSeries: [], aggregates: aggregates.reverse() };
}
