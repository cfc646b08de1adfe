import { createSmtpOptions } from './createSmtpOptions';

const settings = { host: 'smtp.example.com', port: 587, user: 'inkgrove', password: 'secret' };

test.each(['smtp.example.com', 'localhost.example.com', '127.0.0.1.example.com', '192.0.2.1'])(
  'createSmtpOptions requires TLS for %s',
  (host) => {
    expect(createSmtpOptions({ ...settings, host }).requireTLS).toBe(true);
  },
);

test('createSmtpOptions allows plain text on loopback', () => {
  expect(createSmtpOptions({ ...settings, host: '127.0.0.1' }).requireTLS).toBe(false);
});

test.each([
  [465, true],
  [587, false],
])('createSmtpOptions on port %i sets implicit TLS to %s', (port, expectedSecure) => {
  expect(createSmtpOptions({ ...settings, port }).secure).toBe(expectedSecure);
});

test('createSmtpOptions omits authentication for an empty user', () => {
  expect(createSmtpOptions({ ...settings, user: '' }).auth).toBeUndefined();
});
