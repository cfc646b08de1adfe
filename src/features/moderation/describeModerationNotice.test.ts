import { buildNotification } from '../../../tests/support/factories';
import { describeModerationNotice } from './describeModerationNotice';

test.each([
  ['content_hidden', 'message', 'Fantasy', 'A moderator hid your message in “Fantasy”'],
  ['content_hidden', 'review', 'Dune', 'A moderator hid your review of “Dune”'],
  ['content_hidden', 'user', null, 'A moderator reset your handle'],
  ['content_under_review', 'message', 'Fantasy', 'Reports hid your message in “Fantasy”'],
  ['content_restored', 'entry', 'Zine', 'A moderator restored your book “Zine”'],
] as const)('titles %s for a %s', (type, targetType, subjectTitle, expectedTitle) => {
  const moderationNotice = { targetType, violation: 'spam' } as const;
  const notification = buildNotification({ userId: 'ana', type, subjectTitle, moderationNotice });

  expect(describeModerationNotice(notification).title).toBe(expectedTitle);
});

test('names the rule, and how to contact a moderator', () => {
  const notification = buildNotification({
    userId: 'ana',
    type: 'content_hidden',
    moderationNotice: { targetType: 'message', violation: 'abuse' },
  });

  expect(describeModerationNotice(notification).body).toBe(
    'Rule: “Be kind”, no bullying or hate. Tap to write to a moderator.',
  );
});
