import type { CountryCode } from 'libphonenumber-js';
import { z } from 'zod';

import { convertBirthdayToDate, createBirthday, getBirthdayParts, type Birthday } from './birthday';
import { clientSchema, type ClientInput } from './client';
import type { LocalDate } from './date';
import { parseInteger } from './integer';
import { createPhoneFieldSchema, formatPhone } from './phone';

export interface ClientFormValues extends Omit<ClientInput, 'phone' | 'birthday'> {
  phone: string;
  birthday: { day: string; month: number | null; year: string };
}

const MIN_BIRTH_YEAR = 1900;

function createBirthdayFieldSchema(
  today: LocalDate,
): z.ZodType<Birthday | null, ClientFormValues['birthday']> {
  return z
    .object({ day: z.string().trim(), month: z.int().nullable(), year: z.string().trim() })
    .transform((fields, context) => {
      function rejectField(fieldName: keyof typeof fields, message: string): never {
        context.addIssue({ code: 'custom', path: [fieldName], message });
        return z.NEVER;
      }

      if (fields.day === '' && fields.month === null && fields.year === '') return null;
      const day = parseInteger(fields.day);
      const year = parseInteger(fields.year);
      if (day === null) return rejectField('day', 'Enter the day of the month');
      if (fields.month === null) return rejectField('month', 'Choose the month');
      if (fields.year !== '' && (year === null || year < MIN_BIRTH_YEAR)) {
        return rejectField('year', 'Enter all four digits of the year, or leave it empty');
      }
      const birthday = createBirthday({ year, month: fields.month, day });
      if (birthday === null) return rejectField('day', "That date doesn't exist");
      if (convertBirthdayToDate(birthday) > today)
        return rejectField('year', "A birthday can't be in the future");
      return birthday;
    });
}

export function createClientFormSchema(
  phoneCountry: CountryCode,
  today: LocalDate,
): z.ZodType<ClientInput, ClientFormValues> {
  return clientSchema
    .pick({ name: true, notes: true, alert: true, channel: true, mailingOptOut: true })
    .extend({
      phone: createPhoneFieldSchema(phoneCountry),
      birthday: createBirthdayFieldSchema(today),
    });
}

export function createClientFormValues(
  client: ClientInput,
  phoneCountry: CountryCode,
): ClientFormValues {
  const birthday = client.birthday === null ? null : getBirthdayParts(client.birthday);
  return {
    name: client.name,
    phone: client.phone === null ? '' : formatPhone(client.phone, phoneCountry),
    birthday: {
      day: String(birthday?.day ?? ''),
      month: birthday?.month ?? null,
      year: String(birthday?.year ?? ''),
    },
    notes: client.notes,
    alert: client.alert,
    channel: client.channel,
    mailingOptOut: client.mailingOptOut,
  };
}
