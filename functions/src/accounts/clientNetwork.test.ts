import { parseClientNetwork } from './clientNetwork';

test.each([
  ['203.0.113.7', '203.0.113.7'],
  ['::ffff:203.0.113.7', '203.0.113.7'],
  ['2001:db8:1:2:3:4:5:6', '2001:db8:1:2::/64'],
  ['2001:0DB8:1:2::9', '2001:db8:1:2::/64'],
  ['2001:db8::1', '2001:db8:0:0::/64'],
  ['2001:db8::2:3:4:5:6', '2001:db8:0:2::/64'],
])('parseClientNetwork maps %s to %s', (address, expectedNetwork) => {
  expect(parseClientNetwork(address)).toBe(expectedNetwork);
});

test('parseClientNetwork ignores the entries that the client supplied', () => {
  expect(parseClientNetwork('198.51.100.1, 198.51.100.2,203.0.113.7')).toBe('203.0.113.7');
});

test.each(['', 'unknown', '203.0.113.7,'])(
  'parseClientNetwork gives the malformed header %j one shared subject',
  (header) => {
    expect(parseClientNetwork(header)).toBe('invalid');
  },
);

test('parseClientNetwork returns null without the header', () => {
  expect(parseClientNetwork(undefined)).toBeNull();
});
