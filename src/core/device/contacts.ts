import type { Birthday } from '@/domain/birthday';

/** `limited` means that the user shared only selected contacts, which iOS allows. */
export type ContactsAccess = 'granted' | 'limited' | 'denied';

export interface DeviceContact {
  /** Empty when the contact has no name. */
  name: string;
  /** As typed in the address book; not parsed. */
  phones: string[];
  birthday: Birthday | null;
}

/** Read-only access to the phone's address book. */
export interface Contacts {
  /** Shows the system prompt if the system still allows it. */
  requestAccess(): Promise<ContactsAccess>;
  /** Rejects unless access is `granted` or `limited`. */
  listContacts(): Promise<DeviceContact[]>;
}
