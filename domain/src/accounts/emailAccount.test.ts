import { getMailbox } from './emailAccount';

test.each([
  ['ana+7@example.com', 'ana@example.com'],
  ['ana+a+b@example.com', 'ana@example.com'],
  ['a.n.a+7@googlemail.com', 'ana@gmail.com'],
  ['ana.lee@example.com', 'ana.lee@example.com'],
])('getMailbox maps %s to %s', (email, expectedMailbox) => {
  expect(getMailbox(email)).toBe(expectedMailbox);
});
