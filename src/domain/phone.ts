import {
  getCountryCallingCode,
  isSupportedCountry,
  parsePhoneNumberFromString,
  type CountryCode,
} from 'libphonenumber-js';
import { z } from 'zod';

import { normalizeDigits, normalizeLine } from './text';

export const e164Schema = z.string().regex(/^\+[1-9]\d{1,19}$/);

export const phoneCountrySchema = z.custom<CountryCode>(
  (value) => typeof value === 'string' && isSupportedCountry(value),
);

/** Returns the number in E.164 format, or null when `text` is not a possible phone number. */
export function parsePhone(text: string, country: CountryCode): string | null {
  // libphonenumber-js requires the plus sign to come first, but people also write "(+44) 20…".
  const numberText = normalizeLine(text)
    .replace(/^tel:\s*/i, '')
    .replace(/^\(\+/, '+(');
  const phone = parsePhoneNumberFromString(numberText, { defaultCountry: country, extract: false });
  return phone?.isPossible() ? phone.number : null;
}

/** Uses the national format when it parses back to the same number in `country`. */
export function formatPhone(e164Phone: string, country: CountryCode): string {
  const phone = parsePhoneNumberFromString(e164Phone);
  if (!phone) return e164Phone;
  const nationalText = phone.formatNational();
  const isNational =
    phone.countryCallingCode === getCountryCallingCode(country) &&
    parsePhone(nationalText, country) === e164Phone;
  return isNational ? nationalText : phone.formatInternational();
}

function extractDigits(text: string): string {
  return normalizeDigits(text).replace(/\D/g, '');
}

/** Returns the digits of the international form (after 00) and of the national form. */
export function createPhoneSearchText(e164Phone: string): string {
  const nationalText = parsePhoneNumberFromString(e164Phone)?.formatNational() ?? '';
  return `00${extractDigits(e164Phone)} ${extractDigits(nationalText)}`;
}

/** Returns the digits to match against phone numbers, or null when `searchText` is not a number. */
export function parsePhoneSearchDigits(searchText: string): string | null {
  const digits = extractDigits(searchText.replace('(0)', ''));
  return digits === '' || /\p{L}/u.test(searchText) ? null : digits;
}

/** An optional phone field: empty text becomes null and any other text must parse. */
export function createPhoneFieldSchema(country: CountryCode): z.ZodType<string | null, string> {
  return z.string().transform((phoneText, context) => {
    if (normalizeLine(phoneText) === '') return null;
    const phone = parsePhone(phoneText, country);
    if (phone === null) {
      context.addIssue('Check the number. For another country, start with + and its code.');
    }
    return phone;
  });
}
