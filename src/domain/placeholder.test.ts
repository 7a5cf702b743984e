import fc from 'fast-check';

import {
  CLIENT_PLACEHOLDERS,
  createClientValues,
  createMessageFieldSchema,
  fillPlaceholders,
} from './placeholder';

describe('fillPlaceholders', () => {
  it.each([
    ['Hi {name}', 'Mei Ling Tanaka', 'Hi Mei Ling Tanaka'],
    ['Hi {first name}, {first name}!', 'Mei Tanaka', 'Hi Mei, Mei!'],
    ['Hi { First_Name }', 'Mei Tanaka', 'Hi Mei'],
    ['Hi {{name}}', 'Mei', 'Hi Mei'],
    ['Hi {name}', 'A $& {first name}', 'Hi A $& {first name}'],
  ])('fills %p for %p', (template, name, expectedText) => {
    expect(fillPlaceholders(template, createClientValues({ name }))).toBe(expectedText);
  });

  it('leaves no placeholder in any text that the field accepts', () => {
    const schema = createMessageFieldSchema(CLIENT_PLACEHOLDERS);
    const word = fc.oneof(
      fc.constantFrom('{name}', '{first name}', '{date}', '{', '}', '$&'),
      fc.string({ unit: 'binary' }),
    );
    fc.assert(
      fc.property(fc.array(word), (words) => {
        const { data: template = '' } = schema.safeParse(words.join(' '));
        expect(fillPlaceholders(template, createClientValues({ name: 'Mei' }))).not.toMatch(
          /\{(name|first name|date)\}/,
        );
      }),
      { seed: 1, numRuns: 1000 },
    );
  });
});

describe('createMessageFieldSchema', () => {
  it.each([
    ['Hi {nmae}', "{nmae} can't be filled in"],
    ['See you {date}', "{date} can't be filled in"],
    ['Hi {name, hello', "{name can't be filled in"],
    [' ', 'Write a message'],
    ['a'.repeat(1001), 'Use 1,000 characters or fewer'],
  ])('rejects case %#', (template, expectedMessage) => {
    expect(() => createMessageFieldSchema(CLIENT_PLACEHOLDERS).parse(template)).toThrow(
      expectedMessage,
    );
  });
});
