import { runEdit } from '@/services/service-context';

import { generateDataset } from '../../dev/sample-data/generate-dataset';
import { insertDataset } from '../../dev/sample-data/insert-dataset';
import { createDevice, renderApp } from '../render-app';
import type { TestContext } from '../test-context';
import { fillField, openTab, pressButton, pressControl } from '../user-actions';
import { recordStatements } from './database-inspection';

const DEMO_DATASET = generateDataset('demo', '2027-01-12', 1);
const CLIENT_NAME = DEMO_DATASET.clients[0].name;

/** A step of a query plan that reads one of the tables that grow with every appointment. */
const APPOINTMENT_STEP = /^(SCAN|SEARCH) (appointments|appointment_services|material_uses)\b/;

/** A search by status alone uses an index too, but reads the whole history. */
const BOUNDED_SEARCH = /^SEARCH \w+ (EXISTS )?USING (COVERING )?INDEX \w+ \((?!status=\?\))/;

/** The plan of `hasAppointments` is a scan, but it stops at the first row. */
const EXISTENCE_CHECK = 'select "id" from "appointments" limit ?';

async function selectClient(): Promise<void> {
  await fillField('Search name or phone', CLIENT_NAME);
  await pressButton(new RegExp(`^${CLIENT_NAME}.*last visit`));
}

const DAILY_FLOWS: Record<string, () => Promise<void>> = {
  'Calendar and its month grid': () => pressButton(/choose a day$/),
  'free times': () => pressButton('Free times'),
  'booking an appointment': async () => {
    await pressButton('New appointment');
    await selectClient();
    await pressButton('Save appointment');
  },
  'the client lists': async () => {
    await openTab('Clients');
    await pressButton('Sort by last visit');
    await pressControl('radio', /^Due back/);
  },
  'client detail': async () => {
    await openTab('Clients');
    await selectClient();
  },
  Finance: () => openTab('Finance'),
};

async function listAppointmentSteps(
  device: TestContext,
  statements: TestContext['sqlite']['statements'],
) {
  const connection = await device.openDatabaseConnection();
  const steps = [];
  for (const { statement, parameters } of statements) {
    if (statement === EXISTENCE_CHECK) continue;
    const plan = await connection.executeStatement(`explain query plan ${statement}`, parameters);
    steps.push(...plan.map((row) => ({ statement, detail: String(row.at(-1)) })));
  }
  return steps.filter(({ detail }) => APPOINTMENT_STEP.test(detail));
}

describe('query plans', () => {
  it.each(Object.entries(DAILY_FLOWS))(
    'of %s search appointments through an index',
    async (_, runFlow) => {
      const device = await createDevice();
      await runEdit(device, (transaction) => insertDataset(transaction, DEMO_DATASET));

      const statements = await recordStatements(device, async () => {
        await renderApp(device);
        await runFlow();
      });

      const steps = await listAppointmentSteps(device, statements);
      expect(steps).not.toEqual([]);
      expect(steps.filter(({ detail }) => !BOUNDED_SEARCH.test(detail))).toEqual([]);
    },
  );
});
