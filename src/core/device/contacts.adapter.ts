import {
  Contact,
  ContactField,
  requestPermissionsAsync,
  type ContactDate,
  type PartialContactDetails,
} from 'expo-contacts';
import { Platform } from 'react-native';

import { createBirthday } from '@/domain/birthday';

import type { Contacts, DeviceContact } from './contacts';

const COMMON_FIELDS = [ContactField.FULL_NAME, ContactField.PHONES] as const;

function convertToDeviceContact(
  details: PartialContactDetails<typeof COMMON_FIELDS>,
  birthDate: ContactDate | null | undefined,
): DeviceContact {
  return {
    name: details.fullName ?? '',
    phones: details.phones.flatMap((phone) => phone.number ?? []),
    birthday: birthDate ? createBirthday({ ...birthDate, year: birthDate.year ?? null }) : null,
  };
}

async function listIosContacts(): Promise<DeviceContact[]> {
  const contacts = await Contact.getAllDetails([...COMMON_FIELDS, ContactField.BIRTHDAY]);
  return contacts.map((details) => convertToDeviceContact(details, details.birthday));
}

/** Android rejects the birthday field and lists the birthday among the contact's dates. */
async function listAndroidContacts(): Promise<DeviceContact[]> {
  const contacts = await Contact.getAllDetails([...COMMON_FIELDS, ContactField.DATES]);
  return contacts.map((details) =>
    convertToDeviceContact(details, details.dates.find(({ label }) => label === 'birthday')?.date),
  );
}

export const deviceContacts: Contacts = {
  async requestAccess() {
    const { granted, accessPrivileges } = await requestPermissionsAsync();
    if (!granted) return 'denied';
    return accessPrivileges === 'limited' ? 'limited' : 'granted';
  },
  listContacts: Platform.OS === 'ios' ? listIosContacts : listAndroidContacts,
};
