import type { Contacts, DeviceContact } from '@/core/device/contacts';

import { usePreviewOptions } from '../preview-options.store';

/** Includes a client of the demo data, a foreign number, an invalid number and missing fields. */
const SAMPLE_CONTACTS: DeviceContact[] = [
  { name: 'Aisha Rahman', phones: ['07700 900214'], birthday: '1991-06-04' },
  { name: 'Beth Clarke', phones: ['07700 900338', '020 7946 0338'], birthday: '--11-19' },
  { name: 'Carmen García', phones: ['+44 7700 900451'], birthday: null },
  { name: 'Daniel Reid', phones: ['+1 (202) 555-0143'], birthday: null },
  { name: 'Freya Jensen', phones: [], birthday: '--02-29' },
  { name: 'Kasia Kowalska', phones: ['07700900672'], birthday: '1987-09-27' },
  { name: "Niamh O'Neill", phones: ['07700 900789'], birthday: null },
  { name: 'Salon Supplies Ltd', phones: ['0161 496 0120'], birthday: null },
  { name: 'Sofia Marchetti', phones: ['07700 900142'], birthday: null },
  { name: 'Voicemail', phones: ['121'], birthday: null },
  { name: 'Марина Коваль', phones: ['07700 900826'], birthday: '1995-03-08' },
  { name: '', phones: ['07700 900990'], birthday: null },
];

const LIMITED_CONTACT_COUNT = 3;

export const previewContacts: Contacts = {
  requestAccess: async () => usePreviewOptions.getState().contacts,
  async listContacts() {
    const access = usePreviewOptions.getState().contacts;
    if (access === 'denied') throw new Error('listContacts called with contacts=denied');
    return access === 'limited' ? SAMPLE_CONTACTS.slice(0, LIMITED_CONTACT_COUNT) : SAMPLE_CONTACTS;
  },
};
