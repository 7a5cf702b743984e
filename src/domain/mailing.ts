import { z } from 'zod';

import { instantSchema } from './date-time';
import { countCharacters, idSchema, removeInvisibleCharacters } from './text';

const MAX_MESSAGE_LENGTH = 1000;

export const MAX_OLDER_THAN_DAYS = 3650;

/** `unknown` means that the composer opened and reported no result. */
export const RECIPIENT_STATES = ['pending', 'sent', 'unknown', 'skipped'] as const;

export const TEMPLATE_KINDS = ['confirmation', 'reminder', 'birthday', 'rebooking'] as const;

export const messageTextSchema = z
  .string()
  .overwrite(removeInvisibleCharacters)
  .trim()
  .min(1, 'Write a message')
  .refine(
    (message) => countCharacters(message) <= MAX_MESSAGE_LENGTH,
    'Use 1,000 characters or fewer',
  );

const mailingFilterSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('all') }),
  z.object({
    type: z.literal('lastAppointment'),
    olderThanDays: z.int().min(1).max(MAX_OLDER_THAN_DAYS),
  }),
  z.object({ type: z.literal('birthdayMonth'), month: z.int().min(1).max(12) }),
]);

export const mailingSchema = z.object({
  id: idSchema,
  text: messageTextSchema,
  filter: mailingFilterSchema,
  createdAt: instantSchema,
  /** Null until a composer has returned `sent` or `unknown`. */
  sentAt: instantSchema.nullable(),
});

export const mailingRecipientSchema = z.object({
  mailingId: idSchema,
  clientId: idSchema,
  sortIndex: z.int().min(0),
  state: z.enum(RECIPIENT_STATES),
});

/** The user's replacement for the default text of a template. */
export const messageTemplateSchema = z.object({
  kind: z.enum(TEMPLATE_KINDS),
  text: messageTextSchema,
});

export type MailingFilter = z.infer<typeof mailingFilterSchema>;
export type Mailing = z.infer<typeof mailingSchema>;
export type MailingRecipient = z.infer<typeof mailingRecipientSchema>;
export type MessageTemplate = z.infer<typeof messageTemplateSchema>;
