import { randomInt } from 'node:crypto';

import { buildEventInput } from '../../../tests/support/factories';
import { handleSchema } from '../accounts/handle';
import { bookDetailsSchema } from '../books/customBook';
import { eventInputSchema } from '../events/eventInput';
import { findEventViolations } from '../events/findEventViolations';
import { maskSlurs } from '../moderation/slurs';
import { reviewFormSchema } from '../reading-list/forms';
import { findInvitationCode, generateInvitationCode } from './invitationCode';

test('findInvitationCode accepts a generated code', () => {
  const code = generateInvitationCode((length) => randomInt(length));

  expect(findInvitationCode(code)).toBe(code);
});

test.each([
  'k7qm2xwd',
  ' K7QM 2XWD ',
  'k 7 q m 2 x w d',
  'K.7.Q.M - 2.X.W.D',
  '_K7QM_2XWD_',
  'K7QM📚2XWD',
  'Ｋ７ＱＭ－２ＸＷＤ',
  'Join us: https://inkgrove.example/invitation/K7QM-2XWD now',
])('findInvitationCode reads %j', (text) => {
  expect(findInvitationCode(text)).toBe('K7QM-2XWD');
});

test.each(['TEAM-WORK', '2025-2029', 'R2D2-C3PO', 'K7QM-2XWDX', 'book 2 ch 5 through 9'])(
  '%s is no code',
  (text) => {
    expect(findInvitationCode(text)).toBeNull();
  },
);

test.each(['K7QM-2XWD', 'k 7 q m 2 x w d', 'Ｋ７ＱＭ２ＸＷＤ'])(
  '%s in another reader’s text is masked',
  (code) => {
    expect(maskSlurs(`Join ${code}!`)).toBe('Join ****-****!');
  },
);

test('a code is rejected as a handle, in a review and in an added book', () => {
  const review = { rating: null, review: 'Join K7QM-2XWD', hasSpoilers: false };
  const results = [
    handleSchema.safeParse('K7QM-2XWD'),
    reviewFormSchema.safeParse(review),
    bookDetailsSchema.shape.title.safeParse('Join K7QM-2XWD'),
  ];

  expect(results.map(({ success }) => success)).toEqual([false, false, false]);
});

test('a code is rejected in a meetup’s description', () => {
  const input = eventInputSchema.parse(buildEventInput({ description: 'Join K7QM-2XWD' }));

  expect(findEventViolations(input, null, Date.now())).toEqual([
    { field: 'description', reason: 'contains_invitation' },
  ]);
});
