import type { Client } from './client';
import type { MailingRecipient, MessageTemplate } from './mailing';
import { APPOINTMENT_PLACEHOLDERS, CLIENT_PLACEHOLDERS, type Placeholder } from './placeholder';

export type TemplateKind = MessageTemplate['kind'];

export type RecipientState = MailingRecipient['state'];

/** A client who can receive a message. */
export interface Recipient extends Pick<Client, 'id' | 'name' | 'channel'> {
  phone: string;
}

interface TemplateDefinition {
  name: string;
  defaultText: string;
  placeholders: readonly Placeholder[];
}

export const TEMPLATES: Record<TemplateKind, TemplateDefinition> = {
  confirmation: {
    name: 'Confirmation',
    defaultText:
      "Hi {first name}, you're booked for {date} at {time}: {service}, {price}. See you then!",
    placeholders: APPOINTMENT_PLACEHOLDERS,
  },
  reminder: {
    name: 'Reminder',
    defaultText:
      "Hi {first name}, a reminder of your visit on {date} at {time}. Please let me know if you can't make it.",
    placeholders: APPOINTMENT_PLACEHOLDERS,
  },
  birthday: {
    name: 'Birthday',
    defaultText: 'Happy birthday, {first name}! Have a wonderful day.',
    placeholders: CLIENT_PLACEHOLDERS,
  },
  rebooking: {
    name: 'Time to come back',
    defaultText:
      "Hi {first name}, it's been a while! Shall I find you a time in the next week or two?",
    placeholders: CLIENT_PLACEHOLDERS,
  },
};

/** The templates that need no appointment. */
export const CLIENT_TEMPLATE_KINDS: TemplateKind[] = ['rebooking', 'birthday'];

export function hasPhone<Candidate extends { phone: string | null }>(
  candidate: Candidate,
): candidate is Candidate & { phone: string } {
  return candidate.phone !== null;
}

/** Uses the app's scheme: an https link would send the number and the text to a website. */
export function createWhatsAppUrl(e164Phone: string, messageText: string): string {
  return `whatsapp://send?phone=${e164Phone.slice(1)}&text=${encodeURIComponent(messageText)}`;
}
