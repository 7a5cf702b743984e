import { upsertExpense } from '@/database/expense.repository';
import { parsePastedList } from '@/domain/pasted-list';

import { seedAppointment } from '../../test/builders/appointments';
import { seedClient } from '../../test/builders/clients';
import { createTestContext, type TestContext } from '../../test/test-context';
import { deleteClient } from './client.service';
import { exportCsv, type ExportKind } from './export.service';

async function exportContent(context: TestContext, kind: ExportKind) {
  await exportCsv(context, kind);
  return context.fileSharer.sharedFiles[0].content;
}

describe('exportCsv', () => {
  it('starts with a byte order mark, so that accents survive in a spreadsheet', async () => {
    const context = await createTestContext();
    await seedClient(context, { name: 'Inés' });

    expect(await exportContent(context, 'clients')).toMatch(/^\uFEFFName,.*\r\nInés,/);
  });

  it.each([
    [{ name: '=1+1' }, `"'=1+1"`],
    [{ notes: '=1+1\nsecond line' }, `"'=1+1\nsecond line"`],
  ])('keeps %j as text', async (changes, expectedCell) => {
    const context = await createTestContext();
    await seedClient(context, changes);

    expect(await exportContent(context, 'clients')).toContain(expectedCell);
  });

  it("hides a deleted client's name", async () => {
    const context = await createTestContext();
    const { clientId } = await seedAppointment(context, { status: 'completed', price: 1250 });
    await deleteClient(context, clientId);

    expect(await exportContent(context, 'appointments')).toContain(
      '\r\n2027-01-12,14:00,60,Deleted client,Visit,Completed,12.50,0,',
    );
  });

  it('uses semicolons where the decimal separator is a comma', async () => {
    const context = await createTestContext();
    context.setLocale({ decimalSeparator: ',' });
    await context.database.runTransaction((transaction) =>
      upsertExpense(transaction, {
        id: 'rent',
        date: '2027-01-06',
        amount: 1250,
        category: 'Rent',
        note: '',
      }),
    );

    expect(await exportContent(context, 'expenses')).toContain('\r\n2027-01-06;Rent;12,50;');
  });

  it('writes clients that the import reads back', async () => {
    const context = await createTestContext();
    await seedClient(context, {
      name: 'García, Inés',
      phone: '+447700900118',
      notes: 'Line 1; more\nLine 2',
    });

    const { entries } = parsePastedList(await exportContent(context, 'clients'), 'US');

    expect(entries).toMatchObject([{ input: { name: 'García, Inés', phone: '+447700900118' } }]);
  });
});
