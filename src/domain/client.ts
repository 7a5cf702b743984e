import { z } from 'zod';

import { birthdaySchema } from './birthday';
import { instantSchema } from './date-time';
import { e164Schema } from './phone';
import { createLineSchema, idSchema, longTextSchema, nameSchema } from './text';

export const DELETED_CLIENT_NAME = 'Deleted client';

export const MESSAGE_CHANNELS = ['sms', 'whatsapp'] as const;

export type MessageChannel = (typeof MESSAGE_CHANNELS)[number];

export const CHANNEL_NAMES: Record<MessageChannel, string> = { sms: 'SMS', whatsapp: 'WhatsApp' };

export const clientSchema = z.object({
  id: idSchema,
  name: nameSchema,
  phone: e164Schema.nullable(),
  birthday: birthdaySchema.nullable(),
  notes: longTextSchema,
  /** One line shown on every appointment, such as an allergy. */
  alert: createLineSchema(80),
  channel: z.enum(MESSAGE_CHANNELS),
  mailingOptOut: z.boolean(),
  createdAt: instantSchema,
  updatedAt: instantSchema,
  deleted: z.boolean(),
  /** True once the personal details of a deleted client are removed permanently. */
  erased: z.boolean(),
});

export type Client = z.infer<typeof clientSchema>;

/** The fields that the user edits. */
export type ClientInput = Omit<Client, 'id' | 'createdAt' | 'updatedAt' | 'deleted' | 'erased'>;

export const EMPTY_CLIENT_INPUT: ClientInput = {
  name: '',
  phone: null,
  birthday: null,
  notes: '',
  alert: '',
  channel: 'sms',
  mailingOptOut: false,
};

/** Returns the first letter of the first and the last word of `name`, in upper case. */
export function getInitials(name: string): string {
  const letters = name.split(' ').flatMap((word) => /[\p{L}\p{N}]/u.exec(word)?.[0] ?? []);
  const [firstLetter = Array.from(name)[0] ?? '', ...otherLetters] = letters;
  return (firstLetter + (otherLetters.at(-1) ?? '')).toUpperCase();
}
