import { z } from 'zod';

import { normalizeDigits, normalizeLine } from './text';

export const SIGN_IN_CODE_LENGTH = 6;

/** The server refuses a second code for an address sooner than this. */
export const RESEND_DELAY_SECONDS = 60;

const MAX_EMAIL_LENGTH = 254;
const INVALID_EMAIL_MESSAGE = 'Check the address. It should look like name@example.com';

/** Accepts the forms in which an address is pasted: `Anna <anna@…>` and `mailto:anna@…`. */
function normalizeEmail(emailText: string): string {
  const line = normalizeLine(emailText).toLowerCase();
  return (/<(.+)>/.exec(line)?.[1] ?? line).replace(/^mailto:/, '').replace(/ ?@ ?/, '@');
}

export const emailFormSchema = z.object({
  email: z
    .string()
    .overwrite(normalizeEmail)
    .min(1, 'Enter your email address')
    .max(MAX_EMAIL_LENGTH, INVALID_EMAIL_MESSAGE)
    .regex(z.regexes.html5Email, INVALID_EMAIL_MESSAGE)
    .regex(/@.+\./, INVALID_EMAIL_MESSAGE),
});

/** Returns up to six digits from typed or pasted text, which can be a whole email. */
export function extractSignInCode(codeText: string): string {
  const line = normalizeDigits(normalizeLine(codeText));
  const completeCode = /\b\d{3}[ -]?\d{3}\b/.exec(line)?.[0];
  return (completeCode ?? line).replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH);
}
