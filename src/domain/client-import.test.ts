import { classifyEntries } from './client-import';

describe('classifyEntries', () => {
  const existingClients = [
    { name: 'Inés', phone: '+447700900118' },
    { name: 'Mei', phone: null },
  ];

  it.each([
    ['Someone', '+447700900118', 'duplicate'],
    ['ines', null, 'duplicate'],
    ['MEI', '+447700900264', 'duplicate'],
    ['Inés', '+447700900999', 'new'],
  ])('marks %s with number %s as %s', (name, phone, expectedStatus) => {
    expect(
      classifyEntries([{ input: { name, phone }, problem: null }], existingClients),
    ).toMatchObject([{ status: expectedStatus }]);
  });

  it('marks the second of two equal entries as a duplicate', () => {
    const entry = { input: { name: 'Zoe', phone: null }, problem: null };

    expect(classifyEntries([entry, entry], []).map(({ status }) => status)).toEqual([
      'new',
      'duplicate',
    ]);
  });
});
