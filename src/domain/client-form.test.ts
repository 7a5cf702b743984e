import { EMPTY_CLIENT_INPUT } from './client';
import { createClientFormSchema, createClientFormValues } from './client-form';

const schema = createClientFormSchema('US', '2027-01-12');
const validValues = createClientFormValues({ ...EMPTY_CLIENT_INPUT, name: 'Mei' }, 'US');

describe('createClientFormSchema', () => {
  it.each([
    [{ name: ' \u200B ' }, 'Enter a name'],
    [{ name: 'a'.repeat(81) }, 'Use 80 characters or fewer'],
    [{ phone: '12345' }, 'Check the number'],
    [{ birthday: { day: '14', month: null, year: '' } }, 'Choose the month'],
    [{ birthday: { day: '29', month: 2, year: '1991' } }, "That date doesn't exist"],
    [{ birthday: { day: '1', month: 2, year: '91' } }, 'Enter all four digits'],
    [{ birthday: { day: '1', month: 2, year: '2027' } }, "can't be in the future"],
  ])('rejects %j', (changes, expectedMessage) => {
    expect(() => schema.parse({ ...validValues, ...changes })).toThrow(expectedMessage);
  });

  it('counts an emoji as one character of a name', () => {
    expect(schema.safeParse({ ...validValues, name: '💅'.repeat(80) }).success).toBe(true);
  });

  it('returns every value unchanged when the form is not edited', () => {
    const client = {
      name: 'Mei',
      phone: '+442079460123',
      birthday: '--02-29',
      notes: 'Line 1\nLine 2',
      alert: 'PPD',
      channel: 'whatsapp',
      mailingOptOut: true,
    };

    expect(schema.parse(createClientFormValues(client, 'US'))).toEqual(client);
  });
});
