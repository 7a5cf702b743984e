import { z } from 'zod';

import {
  formatServiceNames,
  type AppointmentDetails,
  type ServiceLine,
} from './appointment-details';
import type { Client } from './client';
import { getDate, getMinuteOfDay } from './date-time';
import type { Formatter } from './formatter';
import { messageTextSchema } from './mailing';
import { normalizeLine } from './text';

export const CLIENT_PLACEHOLDERS = ['first name', 'name'] as const;
export const APPOINTMENT_PLACEHOLDERS = [
  ...CLIENT_PLACEHOLDERS,
  'date',
  'time',
  'service',
  'price',
] as const;

export type Placeholder = (typeof APPOINTMENT_PLACEHOLDERS)[number];

export type PlaceholderValues = Partial<Record<Placeholder, string>>;

/** Text in braces, or a word after an opening brace that is never closed. */
const TOKEN_PATTERN = /\{{1,2}[^{}\n]{1,40}\}{1,2}|\{\p{L}+/gu;

/** Ignores case, spaces and underscores: "{First_Name}" is "{first name}". */
function findPlaceholder(token: string): Placeholder | undefined {
  if (!token.endsWith('}')) return undefined;
  const key = token.toLowerCase().replace(/[{}\s_-]/g, '');
  return APPOINTMENT_PLACEHOLDERS.find((placeholder) => placeholder.replace(' ', '') === key);
}

function listTokens(template: string): string[] {
  return template.match(TOKEN_PATTERN) ?? [];
}

export function hasPlaceholders(template: string): boolean {
  return listTokens(template).length > 0;
}

/** Replaces in one pass, so a value that itself looks like a placeholder stays as it is. */
export function fillPlaceholders(template: string, values: PlaceholderValues): string {
  return template.replace(TOKEN_PATTERN, (token) => {
    const placeholder = findPlaceholder(token);
    return (placeholder && values[placeholder]) ?? token;
  });
}

/** A message whose placeholders are all in `allowedPlaceholders`. */
export function createMessageFieldSchema(allowedPlaceholders: readonly Placeholder[]): z.ZodString {
  return messageTextSchema.superRefine((template, context) => {
    const unknownToken = listTokens(template).find(
      (token) => !allowedPlaceholders.some((allowed) => allowed === findPlaceholder(token)),
    );
    if (unknownToken !== undefined)
      context.addIssue(`${unknownToken} can't be filled in here. Remove it or pick one below.`);
  });
}

export function createClientValues({ name }: Pick<Client, 'name'>): PlaceholderValues {
  return { name, 'first name': name.split(' ')[0] };
}

export function createAppointmentValues(
  appointment: Pick<AppointmentDetails, 'start' | 'price'> & {
    client: Pick<Client, 'name'>;
    services: Pick<ServiceLine, 'nameAtBooking'>[];
  },
  formatter: Formatter,
): PlaceholderValues {
  // `normalizeLine` replaces Intl's non-breaking spaces, which would cut an SMS to 70 characters.
  return {
    ...createClientValues(appointment.client),
    date: normalizeLine(formatter.formatDate(getDate(appointment.start), 'weekdayDayMonth')),
    time: formatter.formatTime(getMinuteOfDay(appointment.start)),
    service: formatServiceNames(appointment.services),
    price: normalizeLine(formatter.formatMoney(appointment.price)),
  };
}
