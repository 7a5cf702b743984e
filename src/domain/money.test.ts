import fc from 'fast-check';

import { amountSchema, formatAmountInput, parseAmount } from './money';

describe('parseAmount', () => {
  it.each([
    ['12,50', '.', 1250],
    ['12,50', ',', 1250],
    ['12.50', '.', 1250],
    ['12.50', ',', 1250],
    ['12.5', ',', 1250],
    ['.5', '.', 50],
    ['12.', '.', 1200],
    ['0', '.', 0],
    ['19.99', '.', 1999],
    ['1 250,50', '.', 125050],
    ['1\u202F250,50\u00A0€', ',', 125050],
    ['$1,250.50', ',', 125050],
    ['1.250,50', '.', 125050],
    ["CHF 1'250.50", '.', 125050],
    ['R$ 45', ',', 4500],
    ['45 zł', ',', 4500],
    ['1,250', '.', 125000],
    ['1.250', ',', 125000],
    ['1,25,000', '.', 12500000],
    ['١٥٠٠', '.', 150000],
    ['١٢٫٥', '.', 1250],
    ['１２．５', '.', 1250],
    ['999,999,999.99', '.', 99999999999],
  ])('parses %p with separator %p as %p', (amountText, separator, expectedAmount) => {
    expect(parseAmount(amountText, separator)).toEqual({ ok: true, amount: expectedAmount });
  });

  it.each([
    ['1,250', ',', 'tooManyDecimals'],
    ['0,125', '.', 'tooManyDecimals'],
    ['-5', '.', 'negative'],
    ['-£5', '.', 'negative'],
    ['1e3', '.', 'notNumeric'],
    ['12k', '.', 'notNumeric'],
    ['12 50', '.', 'notNumeric'],
    ['1,2,3', '.', 'notNumeric'],
    ['.', '.', 'notNumeric'],
    ['', '.', 'empty'],
    ['  ', '.', 'empty'],
    ['1000000000', '.', 'tooLarge'],
  ])('rejects %p with separator %p as %p', (amountText, separator, expectedReason) => {
    expect(parseAmount(amountText, separator)).toEqual({ ok: false, reason: expectedReason });
  });

  it('reads back every amount that formatAmountInput writes', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: 0, max: 99_999_999_999 }),
        fc.constantFrom('.', ','),
        (amount, separator) => {
          expect(parseAmount(formatAmountInput(amount, separator), separator)).toEqual({
            ok: true,
            amount,
          });
        },
      ),
      { seed: 1 },
    );
  });

  it('returns a valid amount or a reason for any text', () => {
    const numberLikeText = fc.string({ unit: fc.constantFrom(...'0123456789., $-٥') });
    fc.assert(
      fc.property(fc.oneof(fc.string({ unit: 'binary' }), numberLikeText), (amountText) => {
        const result = parseAmount(amountText, '.');
        expect(
          result.ok ? amountSchema.safeParse(result.amount).success : result.reason !== undefined,
        ).toBe(true);
      }),
      { seed: 1, numRuns: 2000 },
    );
  });
});
