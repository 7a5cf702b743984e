import type { Contacts, ContactsAccess, DeviceContact } from '@/core/device/contacts';

export interface FakeContacts extends Contacts {
  /** Sets the result of `requestAccess`. It starts as `granted`. */
  setAccess(access: ContactsAccess): void;
  /** Sets the contacts that the app may read. There are none at first. */
  setContacts(contacts: DeviceContact[]): void;
}

export function createFakeContacts(): FakeContacts {
  let access: ContactsAccess = 'granted';
  let isRequested = false;
  let contacts: DeviceContact[] = [];

  return {
    async requestAccess() {
      isRequested = true;
      return access;
    },
    async listContacts() {
      if (!isRequested || access === 'denied') {
        throw new Error(`listContacts called with isRequested=${isRequested}, access=${access}`);
      }
      return contacts;
    },
    setAccess(nextAccess) {
      access = nextAccess;
    },
    setContacts(nextContacts) {
      contacts = nextContacts;
    },
  };
}
