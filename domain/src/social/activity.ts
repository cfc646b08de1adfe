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

/** Returns the local date of `action`, or null when the entry's state does not include it. */
export function getActionDate(entry: ListEntry | null, action: ActivityAction): string | null {
  if (entry?.deletedAt !== null || entry.status === 'want') {
    return null;
  }
  if (action === 'started') {
    return entry.startedAt;
  }
  return entry.status === 'read' ? entry.finishedAt : null;
}

/** False when the entry is removed, has lost the status, or is dated to another day. */
export function isActivityCurrent(activity: Activity, entry: ListEntry | null): boolean {
  const date = getActionDate(entry, activity.action);
  return (
    date !== null &&
    Math.abs(activity.createdAt - Date.parse(`${date}T12:00:00Z`)) <= MAX_OFFSET_FROM_UTC_NOON_MS
  );
}
