import { z } from 'zod';

import { eventSummarySchema } from '../events/eventSummary';
import { moderationNoticeSchema } from '../moderation/moderationNotice';
import { timestampSchema } from '../schemas';

const NOTIFICATION_TYPES = [
  'new_follower',
  'follow_requested',
  'follow_accepted',
  'message_reply',
  'club_join_requested',
  'club_join_accepted',
  'club_poll_started',
  'club_transferred',
  'event_updated',
  'event_cancelled',
  'event_club_scheduled',
  'event_next_scheduled',
  'event_waitlist_promoted',
  'event_attendee_removed',
  'event_hidden',
  'event_restored',
  'content_under_review',
  'content_hidden',
  'content_restored',
  'account_suspended',
  'account_restored',
] as const;
export type NotificationType = (typeof NOTIFICATION_TYPES)[number];

/** Holds no message text, so neither a spoiler nor hidden text can appear in a notification. */
export const notificationSchema = z.object({
  id: z.string(),
  /** The recipient. */
  userId: z.string(),
  type: z.enum(NOTIFICATION_TYPES),
  actorId: z.string().nullable(),
  actorHandle: z.string().nullable(),
  /** The id of the user, room or event that opens on a tap. */
  subjectId: z.string(),
  /** The room name or event title. */
  subjectTitle: z.string().nullable(),
  /** What changed, for `event_updated`. */
  changedFields: z.array(z.enum(['time', 'venue', 'link', 'directions'])),
  /** The event's time and place after the change that an `event_…` notification reports. */
  eventSummary: eventSummarySchema.nullable().default(null),
  moderationNotice: moderationNoticeSchema.nullable().default(null),
  createdAt: timestampSchema,
  readAt: timestampSchema.nullable(),
});
export type Notification = z.infer<typeof notificationSchema>;

/** Social notifications are the ones that `notificationsEnabled: false` suppresses. */
export function isSocialNotification(type: NotificationType): boolean {
  return ['new_follower', 'follow_requested', 'follow_accepted', 'message_reply'].includes(type);
}

export function getNotificationId(
  userId: string,
  type: NotificationType,
  sourceId: string,
): string {
  return `${userId}_${type}_${sourceId}`;
}

/** Returns the `sourceId` that `getNotificationId` received, such as the id of a reply. */
export function getNotificationSourceId({ id, userId, type }: Notification): string {
  return id.slice(getNotificationId(userId, type, '').length);
}

export function isFromBlockedUser(
  { actorId }: Notification,
  blockedUserIds: ReadonlySet<string>,
): boolean {
  return actorId !== null && blockedUserIds.has(actorId);
}
