import { DELETED_CLIENT_NAME, EMPTY_CLIENT_INPUT, type Client } from './client';
import type { LocalDateTime } from './date-time';
import type { UserData } from './user-data';

export function createErasedClient(client: Client, updatedAt: string): Client {
  return {
    ...client,
    ...EMPTY_CLIENT_INPUT,
    name: DELETED_CLIENT_NAME,
    deleted: true,
    erased: true,
    updatedAt,
  };
}

/** A person who was entered on two phones has two ids. */
function isSamePerson(first: Client, second: Client): boolean {
  if (first.id === second.id) return true;
  return first.phone !== null && first.phone === second.phone && first.name === second.name;
}

/** Returns `data` as it would be after `client` was deleted at `now` and then erased. */
export function eraseClientFromData<Data extends UserData>(
  data: Data,
  client: Client,
  now: LocalDateTime,
  updatedAt: string,
): Data {
  const clientIds = new Set(
    data.clients.filter((other) => isSamePerson(other, client)).map(({ id }) => id),
  );
  return {
    ...data,
    clients: data.clients.map((other) =>
      clientIds.has(other.id) ? createErasedClient(other, updatedAt) : other,
    ),
    appointments: data.appointments.map((appointment) => {
      if (!clientIds.has(appointment.clientId)) return appointment;
      const isUpcoming = appointment.status === 'scheduled' && appointment.start >= now;
      return { ...appointment, comment: '', status: isUpcoming ? 'cancelled' : appointment.status };
    }),
  };
}
