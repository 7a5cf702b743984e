import fc from 'fast-check';

import { e164Schema, formatPhone, parsePhone } from './phone';

describe('parsePhone', () => {
  it.each([
    ['020 7946 0123', 'GB', '+442079460123'],
    ['\u202D+1 (202) 555-0143\u202C', 'GB', '+12025550143'],
    ['(+44) 20 7946 0123', 'US', '+442079460123'],
    ['+44 (0)20 7946 0123', 'US', '+442079460123'],
    ['0039 347 123 4567', 'GB', '+393471234567'],
    ['tel:202.555.0143', 'US', '+12025550143'],
    ['202\u2011555\u20110143', 'US', '+12025550143'],
    ['٠٢٠٧٩٤٦٠١٢٣', 'GB', '+442079460123'],
  ])('parses %p in %s as %s', (phoneText, country, expectedPhone) => {
    expect(parsePhone(phoneText, country)).toBe(expectedPhone);
  });

  it.each(['12345', '', 'ask her sister', '202 555 0143 or 202 555 0144'])(
    'rejects %p',
    (phoneText) => {
      expect(parsePhone(phoneText, 'US')).toBeNull();
    },
  );

  it('returns an E.164 number or null for any text', () => {
    const phoneLikeText = fc.string({
      unit: fc.constantFrom(...'0123456789+() -'),
      minLength: 8,
      maxLength: 18,
    });
    fc.assert(
      fc.property(fc.oneof(fc.string({ unit: 'binary' }), phoneLikeText), (phoneText) => {
        expect(e164Schema.nullable().safeParse(parsePhone(phoneText, 'GB')).success).toBe(true);
      }),
      { seed: 1, numRuns: 1000 },
    );
  });
});

describe('formatPhone', () => {
  it.each([
    ['GB', '020 7946 0123'],
    ['US', '+44 20 7946 0123'],
  ])('formats a London number in %s as %s', (country, expectedText) => {
    expect(formatPhone('+442079460123', country)).toBe(expectedText);
  });
});
