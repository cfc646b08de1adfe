import { codeSchema, emailSchema, extractCodeDigits } from './signInCode';

test('emailSchema trims and lower-cases an address', () => {
  expect(emailSchema.parse(' Ana@Example.com ')).toBe('ana@example.com');
});

test.each([
  ['  ', 'E-mail required'],
  ['ana', 'Enter an address like name@example.com'],
  ['ana@example.com, ben@example.com', 'Enter an address like name@example.com'],
  ['ana@example.com\nBcc: ben@example.com', 'Enter an address like name@example.com'],
])('emailSchema rejects %j with %j', (email, expectedMessage) => {
  expect(emailSchema.safeParse(email).error?.issues[0]?.message).toBe(expectedMessage);
});

test('emailSchema rejects 255 characters and names the limit', () => {
  const result = emailSchema.safeParse(`${'a'.repeat(243)}@example.com`);

  expect(result.error?.issues[0]?.message).toBe('Use at most 254 characters');
});

test.each(['12345', '1234567', '12345a'])('codeSchema rejects %s', (code) => {
  expect(codeSchema.safeParse(code).success).toBe(false);
});

test.each([
  ['04', '04'],
  ['042 917', '042917'],
  ['0429178', '042917'],
  ['Valid for 10 minutes: 042917.', '042917'],
  ['abc', ''],
])('extractCodeDigits maps %j to %j', (text, expectedDigits) => {
  expect(extractCodeDigits(text)).toBe(expectedDigits);
});
