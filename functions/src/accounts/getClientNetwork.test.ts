import { getClientNetwork } from './getClientNetwork';

test.each([
  ['203.0.113.7', '203.0.113.7'],
  ['::ffff:203.0.113.7', '203.0.113.7'],
  ['2001:db8:1:2:3:4:5:6', '2001:db8:1:2::/64'],
  ['2001:0DB8:1:2::9', '2001:db8:1:2::/64'],
  ['2001:db8::1', '2001:db8:0:0::/64'],
  ['2001:db8::2:3:4:5:6', '2001:db8:0:2::/64'],
])('getClientNetwork maps %s to %s', (address, expectedNetwork) => {
  expect(getClientNetwork(address)).toBe(expectedNetwork);
});

test('getClientNetwork ignores the entries that the client supplied', () => {
  expect(getClientNetwork('198.51.100.1, 198.51.100.2,203.0.113.7')).toBe('203.0.113.7');
});

test.each(['', 'unknown', '203.0.113.7,'])(
  'getClientNetwork gives the malformed header %j one shared subject',
  (header) => {
    expect(getClientNetwork(header)).toBe('invalid');
  },
);

test('getClientNetwork returns null without the header', () => {
  expect(getClientNetwork(undefined)).toBeNull();
});
