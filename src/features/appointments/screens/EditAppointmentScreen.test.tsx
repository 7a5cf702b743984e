import { screen } from '@testing-library/react-native';

import { findAppointment } from '@/database/appointment-details.repository';
import { appointmentSchema } from '@/domain/appointment';
import { createDraftLines } from '@/domain/appointment-draft';
import { saveMaterial, saveService } from '@/services/catalog.service';

import { seedAppointment } from '../../../../test/builders/appointments';
import { buildMaterialLine, seedMaterial, seedService } from '../../../../test/builders/catalog';
import { createDevice, renderApp } from '../../../../test/render-app';
import { pressButton } from '../../../../test/user-actions';

describe('EditAppointmentScreen', () => {
  it('changes no value on Save after the catalog has changed', async () => {
    const device = await createDevice();
    const material = await seedMaterial(device);
    const service = await seedService(device, { materials: [buildMaterialLine(material, 1250)] });
    const appointment = await seedAppointment(device, {
      ...createDraftLines([service.id], [service]),
      durationMin: 47,
      price: 1999,
      reminderMin: 20,
      comment: '6N\n20 vol',
    });
    await saveService(device, { ...service, name: 'Restyle', price: 9000 }, service.id);
    await saveMaterial(device, { ...material, unitCost: 900 }, material.id);
    await renderApp(device);

    await pressButton(/^Sofia Marchetti/);
    await pressButton('Edit appointment');
    await pressButton(/^Materials/);
    await pressButton('Done');
    await pressButton('Save appointment');

    await screen.findByRole('button', { name: 'Complete' });
    expect(await findAppointment(device.database.reader, appointment.id)).toMatchObject({
      ...appointmentSchema.parse(appointment),
      services: appointment.services,
      materials: appointment.materials,
    });
  });
});
