import { extractSignInCode, isValidEmail, normalizeHandle } from './accountFields';

it.each([
  ['a typed digit', '123', '12', '123'],
  ['a deleted digit', '12345', '123456', '12345'],
  ['a typed letter', '12a', '12', '12'],
  ['a seventh digit', '1234567', '123456', '123456'],
  ['a code pasted after earlier digits', '12654321', '12', '654321'],
  ['a code pasted with a space', '654 321', '', '654321'],
  ['a pasted mail', 'Valid for 10 minutes: 054321.', '', '054321'],
])('reads the code field after %s', (_edit, text, previousCode, expectedCode) => {
  expect(extractSignInCode(text, previousCode)).toBe(expectedCode);
});

it('removes spaces and the at sign from a pasted handle', () => {
  expect(normalizeHandle(' @late_apex ')).toBe('late_apex');
});

it.each([
  ['rider+track@example.com', true],
  ['józef@przykład.pl', true],
  ['rider', false],
  ['rider @example.com', false],
])('validates %s as an email address', (email, isValid) => {
  expect(isValidEmail(email)).toBe(isValid);
});
