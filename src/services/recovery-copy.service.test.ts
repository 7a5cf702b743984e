import { recoveryCopies } from '@/database/schema/recovery-copies';

import {
  createSignedInDevice,
  listDeviceClientNames,
  readDeviceData,
  seedServerBackup,
} from '../../test/builders/account';
import { seedAppointment } from '../../test/builders/appointments';
import { seedClient } from '../../test/builders/clients';
import type { TestContext } from '../../test/test-context';
import { downloadBackup, replaceBackup } from './backup.service';
import { deleteClient, eraseClient } from './client.service';
import { restoreBackup, restoreRecoveryCopy } from './restore.service';

const CLIENT_DETAILS = {
  name: 'Amara Diallo',
  phone: '+447700900142',
  birthday: '1990-04-17',
  notes: 'Prefers mornings',
  alert: 'PPD allergy',
};
const COMMENT = 'Gloss 9V';

function listStoredCopies(device: TestContext) {
  return device.database.reader.select().from(recoveryCopies);
}

async function restoreServerBackup(device: TestContext): Promise<void> {
  await restoreBackup(device, await downloadBackup(device));
}

/** The recovery copy holds the client as `id-000002`, and the restored data as `restoredClientId`. */
async function eraseClientAfterRestore(restoredClientId: string): Promise<TestContext> {
  const { device, server } = await createSignedInDevice();
  const client = await seedClient(device, CLIENT_DETAILS);
  await seedAppointment(device, { clientId: client.id, comment: COMMENT });
  await seedServerBackup(server, { clients: [{ ...client, id: restoredClientId }] });
  await restoreServerBackup(device);
  await deleteClient(device, restoredClientId);
  await eraseClient(device, restoredClientId);
  return device;
}

describe('recovery copies', () => {
  it("keeps the phone's original data through a second restore", async () => {
    const { device, server } = await createSignedInDevice();
    await seedServerBackup(server);
    await restoreServerBackup(device);
    await restoreServerBackup(device);

    const [firstCopy] = await listStoredCopies(device);
    await restoreRecoveryCopy(device, firstCopy);

    expect(await listDeviceClientNames(device)).toEqual(['Sofia Marchetti']);
  });

  it("keeps the phone's data when a replaced backup is recovered", async () => {
    const { device, server } = await createSignedInDevice();
    await seedServerBackup(server);
    await replaceBackup(device, await downloadBackup(device));
    const [replacedBackup] = await listStoredCopies(device);

    await restoreRecoveryCopy(device, replacedBackup);

    expect(await listStoredCopies(device)).toMatchObject([
      { source: 'device', snapshotJson: expect.stringContaining('Sofia Marchetti') },
    ]);
  });

  it('refuses to restore an expired copy that is not yet deleted', async () => {
    const { device, server } = await createSignedInDevice();
    await seedServerBackup(server);
    await restoreServerBackup(device);
    const [copy] = await listStoredCopies(device);
    device.clock.setNow('2027-01-19T11:30:00Z');

    await expect(restoreRecoveryCopy(device, copy)).rejects.toThrow('does not exist');
  });

  it.each(['id-000002', 'id-from-another-phone'])(
    'holds no detail of a client who is erased as %s',
    async (clientId) => {
      const device = await eraseClientAfterRestore(clientId);

      const [{ snapshotJson }] = await listStoredCopies(device);

      const details = [...Object.values(CLIENT_DETAILS), COMMENT];
      expect(details.filter((detail) => snapshotJson.includes(detail))).toEqual([]);
    },
  );

  it('keeps the other clients and the amounts after an erasure', async () => {
    const device = await eraseClientAfterRestore('id-000002');
    const [copy] = await listStoredCopies(device);

    await restoreRecoveryCopy(device, copy);

    expect(await readDeviceData(device)).toMatchObject({
      clients: [{ name: 'Sofia Marchetti' }, { deleted: true, erased: true }],
      appointments: [{ price: 5500, status: 'cancelled' }],
    });
  });
});
