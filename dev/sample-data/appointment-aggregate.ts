import type { Appointment } from '@/domain/appointment';
import type { Service } from '@/domain/catalog';
import type { LocalDate } from '@/domain/date';
import { getDate } from '@/domain/date-time';

import { DEFAULT_MATERIALS } from './catalog';
import type { AppointmentAggregate } from './dataset';
import { createTimestamp } from './timestamp';

type AppointmentFields = Pick<Appointment, 'id' | 'clientId' | 'start'> &
  Partial<Pick<Appointment, 'status' | 'comment' | 'seriesId'>>;

/** Unless `fields` has a status, an appointment before `today` is completed and any other is scheduled. */
export function createAggregate(
  fields: AppointmentFields,
  services: Service[],
  today: LocalDate,
): AppointmentAggregate {
  const isPast = fields.start < today;
  const { id, status = isPast ? 'completed' : 'scheduled', comment = '', seriesId = null } = fields;

  return {
    appointment: {
      ...fields,
      status,
      comment,
      seriesId,
      durationMin: services.reduce((total, service) => total + service.durationMin, 0),
      price: services.reduce((total, service) => total + service.price, 0),
      reminderMin: 30,
      remindedStart: null,
      updatedAt: createTimestamp(isPast ? getDate(fields.start) : today),
    },
    services: services.map((service, sortIndex) => ({
      appointmentId: id,
      serviceId: service.id,
      sortIndex,
      nameAtBooking: service.name,
      priceAtBooking: service.price,
      durationAtBooking: service.durationMin,
    })),
    materialUses: DEFAULT_MATERIALS.filter(({ service }) => services.includes(service)).map(
      ({ material, quantity }) => ({
        appointmentId: id,
        materialId: material.id,
        nameAtUse: material.name,
        unitAtUse: material.unit,
        quantity,
        costAtUse: material.unitCost,
      }),
    ),
  };
}
