import { createClientValues } from './placeholder';
import { describeSmsCount } from './sms-count';

describe('describeSmsCount', () => {
  it.each([
    [157, ['Mei'], '1 SMS'],
    [158, ['Mei'], '2 SMS'],
    [100, ['Mei', 'Élodie'], '1 SMS each'],
    [155, ['Mei', 'Alexandra'], '1–2 SMS each'],
    [100, ['Al', 'Оля', 'Alexandra'], '1–2 SMS each'],
  ])('counts %i characters plus the names %j as %s', (characterCount, names, expectedText) => {
    const recipientValues = names.map((name) => createClientValues({ name }));

    expect(describeSmsCount(`${'a'.repeat(characterCount)}{name}`, recipientValues)).toBe(
      expectedText,
    );
  });
});
