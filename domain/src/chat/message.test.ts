import { messageBodySchema } from './message';

test.each([
  ['blank lines', `a${'\n'.repeat(998)}b`, 'a\n\nb'],
  ['a direction override', 'a\u202Eb', 'ab'],
])('a body with %s is cleaned', (_description, body, expectedBody) => {
  expect(messageBodySchema.parse(body)).toBe(expectedBody);
});

test.each(['\u200B', '\u2060', '\u3164'])('a body of only %j is refused', (body) => {
  expect(messageBodySchema.safeParse(body).success).toBe(false);
});
