import { emailFormSchema, extractSignInCode } from './sign-in';

describe('emailFormSchema', () => {
  it.each([
    ' Anna@Example.com ',
    'anna @example.com',
    '\u202Danna@example.com\u202C\n',
    'mailto:anna@example.com',
    'Anna Berg <anna@example.com>',
  ])('normalizes %j', (email) => {
    expect(emailFormSchema.parse({ email })).toEqual({ email: 'anna@example.com' });
  });

  it.each([
    '',
    'anna',
    'anna@example',
    'anna@example,com',
    'anna berg@example.com',
    'a@b.com, c@d.com',
  ])('rejects %j', (email) => {
    expect(emailFormSchema.safeParse({ email }).success).toBe(false);
  });
});

describe('extractSignInCode', () => {
  it.each([
    ['012', '012'],
    ['012 345', '012345'],
    [' 0 1 2 3 4 5\n', '012345'],
    ['012-345', '012345'],
    ['٠١٢٣٤٥', '012345'],
    ['0123456', '012345'],
    ['For 10 minutes your code is 012345.', '012345'],
  ])('reads %j as %s', (codeText, expectedCode) => {
    expect(extractSignInCode(codeText)).toBe(expectedCode);
  });
});
