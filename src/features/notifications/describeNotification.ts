import {
  DAY_MS,
  formatEventLocation,
  getNotificationSourceId,
  type Notification,
  SUSPENSION_DAYS,
} from '@inkgrove/domain';

import { describeModerationNotice } from '@/features/moderation/describeModerationNotice';
import { getDetailPath, getMessagePath } from '@/lib/detailPaths';
import { formatDate } from '@/lib/formatDates';
import { formatEventDate, formatEventTimeRange, formatReaderTime } from '@/lib/formatEventTimes';

const COMMUNITY_RULES_PATH = '/info/community-rules';

interface NotificationDescription {
  title: string;
  body: string;
  /** The route that opens on a tap. */
  path: string;
}

/** "time", "time and link", "time, venue and link". */
function joinWords(words: string[]): string {
  return words.join(', ').replace(/, (\w+)$/, ' and $1');
}

/** The title, and the time and place that the notification reports. */
function describeEvent({ subjectTitle, eventSummary: event }: Notification): string {
  const title = subjectTitle ?? 'A meetup you joined';
  if (event === null) {
    return title;
  }
  const readerTime = formatReaderTime(event);
  const time = `${formatEventDate(event)}, ${formatEventTimeRange(event)}`;
  return [
    title,
    readerTime === null ? time : `${time} (${readerTime})`,
    formatEventLocation(event),
  ].join('\n');
}

export function describeNotification(notification: Notification): NotificationDescription {
  const { type, subjectId, subjectTitle, changedFields, createdAt } = notification;
  const actorHandle = notification.actorHandle ?? 'A reader';
  const meetup = {
    body: describeEvent(notification),
    path: getDetailPath('meetup', subjectId),
  };
  const club = { body: subjectTitle ?? 'Your club', path: getDetailPath('club', subjectId) };

  switch (type) {
    case 'new_follower':
      return {
        title: `${actorHandle} follows you`,
        body: 'See their profile',
        path: getDetailPath('reader', subjectId),
      };
    case 'follow_requested':
      return {
        title: `${actorHandle} asks to follow you`,
        body: 'Accept or decline',
        path: '/follow-requests',
      };
    case 'follow_accepted':
      return {
        title: `${actorHandle} accepted your request`,
        body: 'You follow them now',
        path: getDetailPath('reader', subjectId),
      };
    case 'message_reply':
      return {
        title: `${actorHandle} replied to you`,
        body: `In ${subjectTitle ?? 'one of your rooms'}`,
        path: getMessagePath(subjectId, getNotificationSourceId(notification)),
      };
    case 'club_join_requested':
      return { ...club, title: `${actorHandle} asks to join`, path: `${club.path}/invite` };
    case 'club_join_accepted':
      return { ...club, title: `${actorHandle} let you in` };
    case 'club_poll_started':
      return { ...club, title: 'Vote on the next book' };
    case 'club_transferred':
      return { ...club, title: 'You now own this club' };
    case 'event_updated':
      return {
        ...meetup,
        title:
          changedFields.length > 0
            ? `Meetup has ${changedFields[0] === 'directions' ? 'new' : 'a new'} ${joinWords(changedFields)}`
            : 'Meetup changed',
      };
    case 'event_cancelled':
      return { ...meetup, title: 'Meetup cancelled' };
    case 'event_club_scheduled':
      return { ...meetup, title: `${actorHandle} planned a club meetup` };
    case 'event_next_scheduled':
      return { ...meetup, title: 'The next date is open. Join again?' };
    case 'event_waitlist_promoted':
      return { ...meetup, title: 'A seat opened up. You’re going!' };
    case 'event_attendee_removed':
      return { ...meetup, title: 'The host removed you from a meetup' };
    case 'event_hidden':
      return { ...meetup, title: 'A moderator removed this meetup', path: COMMUNITY_RULES_PATH };
    case 'event_restored':
      return { ...meetup, title: 'This meetup is back on' };
    case 'content_under_review':
    case 'content_hidden':
    case 'content_restored':
      return { ...describeModerationNotice(notification), path: COMMUNITY_RULES_PATH };
    case 'account_suspended':
      return {
        title: 'Your account was suspended',
        body: `Until ${formatDate(createdAt + SUSPENSION_DAYS * DAY_MS)}, for breaking the community rules`,
        path: COMMUNITY_RULES_PATH,
      };
    case 'account_restored':
      return {
        title: 'Your suspension was lifted',
        body: 'You can post again',
        path: COMMUNITY_RULES_PATH,
      };
  }
}
