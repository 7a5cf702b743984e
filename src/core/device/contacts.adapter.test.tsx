import { Contact, requestPermissionsAsync, type ContactsPermissionResponse } from 'expo-contacts';
import { Platform } from 'react-native';

import { deviceContacts } from './contacts.adapter';

jest.mock('expo-contacts', () => ({
  ContactField: { FULL_NAME: 'fullName', PHONES: 'phones', BIRTHDAY: 'birthday', DATES: 'dates' },
  Contact: { getAllDetails: jest.fn() },
  requestPermissionsAsync: jest.fn(),
}));

const getAllDetails = Contact.getAllDetails as jest.Mock;

describe('deviceContacts', () => {
  it.each([
    { response: { granted: true }, expectedAccess: 'granted' },
    { response: { granted: true, accessPrivileges: 'limited' }, expectedAccess: 'limited' },
    { response: { granted: false, accessPrivileges: 'none' }, expectedAccess: 'denied' },
  ])('maps $response to $expectedAccess', async ({ response, expectedAccess }) => {
    jest.mocked(requestPermissionsAsync).mockResolvedValue(response as ContactsPermissionResponse);

    expect(await deviceContacts.requestAccess()).toBe(expectedAccess);
  });

  it('requests only fields that the platform accepts', async () => {
    getAllDetails.mockResolvedValue([]);

    await deviceContacts.listContacts();

    expect(getAllDetails).toHaveBeenLastCalledWith([
      'fullName',
      'phones',
      Platform.select({ ios: 'birthday', android: 'dates' }),
    ]);
  });

  it.each([
    { date: { year: 1991, month: 6, day: 4 }, expectedBirthday: '1991-06-04' },
    { date: { month: 2, day: 29 }, expectedBirthday: '--02-29' },
    { date: { year: 1991, month: 2, day: 30 }, expectedBirthday: null },
  ])('reads the birthday $date as $expectedBirthday', async ({ date, expectedBirthday }) => {
    const anniversary = { label: 'anniversary', date: { month: 1, day: 1 } };
    const birthdayFields =
      Platform.OS === 'ios'
        ? { birthday: date }
        : { dates: [anniversary, { label: 'birthday', date }] };
    getAllDetails.mockResolvedValue([
      { fullName: 'Aisha Rahman', phones: [{ number: '07700 900214' }], ...birthdayFields },
    ]);

    expect(await deviceContacts.listContacts()).toEqual([
      { name: 'Aisha Rahman', phones: ['07700 900214'], birthday: expectedBirthday },
    ]);
  });

  it('lists a contact without a name, a number or a birthday', async () => {
    getAllDetails.mockResolvedValue([{ fullName: null, phones: [{ label: 'home' }], dates: [] }]);

    expect(await deviceContacts.listContacts()).toEqual([{ name: '', phones: [], birthday: null }]);
  });
});
