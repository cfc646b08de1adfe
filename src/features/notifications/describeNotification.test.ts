import type { Notification } from '@inkgrove/domain';

import { describeNotification } from './describeNotification';

const notification: Notification = {
  id: 'user1_message_reply_message1',
  userId: 'user1',
  type: 'event_updated',
  actorId: 'user2',
  actorHandle: 'elif.reads',
  subjectId: 'subject1',
  subjectTitle: 'Gothic night',
  changedFields: [],
  eventSummary: null,
  moderationNotice: null,
  createdAt: 0,
  readAt: null,
};

test.each([
  ['new_follower', 'elif.reads follows you', '/reader/subject1'],
  ['message_reply', 'elif.reads replied to you', '/room/subject1?messageId=message1'],
  ['event_updated', 'Meetup changed', '/meetup/subject1'],
  ['event_cancelled', 'Meetup cancelled', '/meetup/subject1'],
  ['event_waitlist_promoted', 'A seat opened up. You’re going!', '/meetup/subject1'],
  ['event_attendee_removed', 'The host removed you from a meetup', '/meetup/subject1'],
  ['event_next_scheduled', 'The next date is open. Join again?', '/meetup/subject1'],
  ['event_club_scheduled', 'elif.reads planned a club meetup', '/meetup/subject1'],
  ['club_join_requested', 'elif.reads asks to join', '/club/subject1/invite'],
  ['club_poll_started', 'Vote on the next book', '/club/subject1'],
  ['follow_requested', 'elif.reads asks to follow you', '/follow-requests'],
  ['event_hidden', 'A moderator removed this meetup', '/info/community-rules'],
  ['event_restored', 'This meetup is back on', '/meetup/subject1'],
  ['account_suspended', 'Your account was suspended', '/info/community-rules'],
  ['account_restored', 'Your suspension was lifted', '/info/community-rules'],
] as const)('describeNotification titles %s "%s" and opens %s', (type, title, path) => {
  expect(describeNotification({ ...notification, type })).toMatchObject({ title, path });
});

test.each<[Notification['changedFields'], string]>([
  [['time'], 'Meetup has a new time'],
  [['time', 'link'], 'Meetup has a new time and link'],
  [['time', 'venue', 'link'], 'Meetup has a new time, venue and link'],
])('describeNotification names the changed fields %j', (changedFields, expectedTitle) => {
  expect(describeNotification({ ...notification, changedFields }).title).toBe(expectedTitle);
});

test('describeNotification gives the end date of a suspension', () => {
  const createdAt = new Date('2020-03-01T12:00').getTime();

  expect(describeNotification({ ...notification, type: 'account_suspended', createdAt }).body).toBe(
    'Until 8 March 2020, for breaking the community rules',
  );
});

test.each(['event_updated', 'event_cancelled'] as const)(
  "describeNotification of %s gives the venue's time, the reader's time and the place",
  (type) => {
    const eventSummary = {
      mode: 'in_person',
      startsAt: Date.parse('2098-01-15T23:00Z'),
      endsAt: Date.parse('2098-01-16T01:00Z'),
      timeZone: 'Australia/Lord_Howe',
      venueName: 'Island Museum',
      venueArea: 'Lord Howe Island',
    } as const;

    const { body } = describeNotification({ ...notification, type, eventSummary });

    expect(body.split('\n')).toEqual([
      'Gothic night',
      expect.stringMatching(
        /^Thursday 16\sJanuary 2098, 10:00–12:00 Lord\sHowe\stime \(.+ your time\)$/,
      ),
      'Island Museum, Lord Howe Island',
    ]);
  },
);
