import { z } from 'zod';

import { HOUR_MS } from '../durations';
import type { ListEntry } from '../reading-list/listEntry';
import { timestampSchema } from '../schemas';

/** In every time zone, from UTC-12 to UTC+14, a local date lies this close to its noon in UTC. */
const MAX_OFFSET_FROM_UTC_NOON_MS = 26 * HOUR_MS;

export const ACTIVITY_ACTIONS = ['started', 'finished'] as const;
export type ActivityAction = (typeof ACTIVITY_ACTIONS)[number];

/** The time at which a user started or finished a book in the app. Feed items derive from it. */
export const activitySchema = z.object({
  id: z.string(),
  actorId: z.string(),
  bookId: z.string(),
  action: z.enum(ACTIVITY_ACTIONS),
  createdAt: timestampSchema,
});
export type Activity = z.infer<typeof activitySchema>;

export function getActivityId(entryId: string, action: ActivityAction): string {
  return `${entryId}_${action}`;
}

/** A removed or private entry has no activities. */
function isShared(entry: ListEntry | null): entry is ListEntry {
  return entry?.deletedAt === null && !entry.isPrivate;
}

/** Returns the local date of `action` in the current read, or null when that has none. */
export function getActionDate(entry: ListEntry | null, action: ActivityAction): string | null {
  if (!isShared(entry) || entry.status === 'want') {
    return null;
  }
  if (action === 'started') {
    return entry.startedAt;
  }
  return entry.status === 'read' ? entry.finishedAt : null;
}

/** Includes the finishes of earlier reads, so that a reread withdraws no feed item. */
export function listActionDates(entry: ListEntry | null, action: ActivityAction): string[] {
  const earlierReads = isShared(entry) && action === 'finished' ? entry.previousReads : [];
  return [...earlierReads.map(({ finishedAt }) => finishedAt), getActionDate(entry, action)].filter(
    (date) => date !== null,
  );
}

function isOnDate({ createdAt }: Activity, date: string): boolean {
  return Math.abs(createdAt - Date.parse(`${date}T12:00:00Z`)) <= MAX_OFFSET_FROM_UTC_NOON_MS;
}

/** True when the activity belongs to the entry's current read. */
export function isActivityCurrent(activity: Activity, entry: ListEntry | null): boolean {
  const date = getActionDate(entry, activity.action);
  return date !== null && isOnDate(activity, date);
}

/** False when the entry is removed or private, has lost the status, or is dated to another day. */
export function isActivityShown(activity: Activity, entry: ListEntry | null): boolean {
  return listActionDates(entry, activity.action).some((date) => isOnDate(activity, date));
}
