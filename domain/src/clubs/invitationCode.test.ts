import { randomInt } from 'node:crypto';

import { maskSlurs } from '../moderation/slurs';
import { findInvitationCode, generateInvitationCode } from './invitationCode';

test('findInvitationCode accepts a generated code', () => {
  const code = generateInvitationCode((length) => randomInt(length));

  expect(findInvitationCode(code)).toBe(code);
});

test.each([
  'k7qm2xwd',
  ' K7QM 2XWD ',
  'Join us: https://inkgrove.example/invitation/K7QM-2XWD now',
])('findInvitationCode reads %j', (text) => {
  expect(findInvitationCode(text)).toBe('K7QM-2XWD');
});

test.each(['TEAM-WORK', '2025-2029', 'R2D2-C3PO', 'K7QM-2XWDX'])('%s is no code', (text) => {
  expect(findInvitationCode(text)).toBeNull();
});

test('a code in another reader’s text is masked', () => {
  expect(maskSlurs('Join K7QM-2XWD!')).toBe('Join ****-****!');
});
