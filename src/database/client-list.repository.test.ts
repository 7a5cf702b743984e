import { seedClient } from '../../test/builders/clients';
import { createTestContext } from '../../test/test-context';
import { listClients } from './client-list.repository';

async function searchClientNames(searchText: string) {
  const context = await createTestContext();
  for (const name of [
    'Марина',
    'Inés García',
    'Søren',
    'Οδυσσέας',
    'Niamh O’Brien',
    '100% Nails',
  ]) {
    await seedClient(context, { name });
  }
  await seedClient(context, { name: 'Priya', phone: '+442079460123' });
  const matches = await listClients(
    context.database.reader,
    { searchText, sortOrder: 'name' },
    { offset: 0, limit: 50 },
  );
  return matches.map((client) => client.name);
}

describe('listClients', () => {
  it.each([
    ['мар', 'Марина'],
    ['ines', 'Inés García'],
    [' garcia  INES', 'Inés García'],
    ['soren', 'Søren'],
    ['ΟΔΥΣ', 'Οδυσσέας'],
    ["o'brien", 'Niamh O’Brien'],
    ['%', '100% Nails'],
    ['020 79', 'Priya'],
    ['+44 20 79', 'Priya'],
    ['0044 20', 'Priya'],
  ])('for search text %p finds only %s', async (searchText, expectedName) => {
    expect(await searchClientNames(searchText)).toEqual([expectedName]);
  });

  it('treats an underscore as an ordinary character', async () => {
    expect(await searchClientNames('_')).toEqual([]);
  });
});
