import { EMPTY_CLIENT_INPUT, type Client, type ClientInput } from '@/domain/client';
import { addDays, type LocalDate } from '@/domain/date';

import { createTimestamp } from './timestamp';

type ClientFields = Pick<Client, 'id' | 'name'> & Partial<ClientInput>;

export function createClient(fields: ClientFields, creationDate: LocalDate): Client {
  const createdAt = createTimestamp(creationDate);
  return {
    ...EMPTY_CLIENT_INPUT,
    ...fields,
    createdAt,
    updatedAt: createdAt,
    deleted: false,
    erased: false,
  };
}

export function createDemoClients(today: LocalDate): Client[] {
  // Relative dates keep exactly one birthday within 30 days. Leap years make every date valid.
  const getMonthDay = (dayOffset: number): string => addDays(today, dayOffset).slice(5);
  const clients: ClientFields[] = [
    {
      id: 'client-amara',
      name: 'Amara Diallo',
      phone: '+447700900118',
      birthday: `--${getMonthDay(9)}`,
      notes: 'Sulphate-free shampoo only. Low heat.',
    },
    {
      id: 'client-elodie',
      name: 'Élodie Martin',
      phone: '+447700900377',
      notes: 'Travels for work and books at short notice.',
    },
    {
      id: 'client-grace',
      name: 'Grace Whitfield',
      phone: '+447700900486',
      alert: 'Stiff neck: use the basin cushion',
      notes: 'Tea with milk, no sugar.',
    },
    {
      id: 'client-hannah',
      name: 'Hannah Okafor',
      phone: '+447700900560',
      birthday: `1980-${getMonthDay(170)}`,
      notes: 'About 40% grey at the temples.',
    },
    { id: 'client-jonas', name: 'Jonas Weber', phone: '+447700900903', mailingOptOut: true },
    {
      id: 'client-mei',
      name: 'Mei Tanaka',
      phone: '+447700900264',
      channel: 'whatsapp',
      notes: 'Large round brush, no hairspray.',
    },
    {
      id: 'client-priya',
      name: 'Priya Nair',
      phone: '+447700900731',
      birthday: `1992-${getMonthDay(250)}`,
    },
    {
      id: 'client-sofia',
      name: 'Sofia Marchetti',
      phone: '+447700900142',
      birthday: `--${getMonthDay(61)}`,
      alert: 'PPD allergy',
      notes: 'Prefers mornings. Growing out her fringe.',
    },
    {
      id: 'client-tom',
      name: 'Tom Brennan',
      phone: '+447700900655',
      notes: 'Comes in his lunch hour.',
    },
  ];
  return clients.map((fields) => createClient(fields, addDays(today, -100)));
}
