import {
  type Activity,
  ACTIVITY_ACTIONS,
  getActionDate,
  getActivityId,
  type ListEntry,
} from '@inkgrove/domain';

import { getCollection } from '../../functions/src/lib/documents';
import { writeDocuments } from './writeDocuments';

function listActivities(entry: ListEntry): Activity[] {
  return ACTIVITY_ACTIONS.flatMap((action) => {
    const date = getActionDate(entry, action);
    if (date === null) {
      return [];
    }
    const createdAt = Math.min(entry.updatedAt, Date.parse(`${date}T21:00:00Z`));
    return [
      {
        id: getActivityId(entry.id, action),
        actorId: entry.userId,
        bookId: entry.bookId,
        action,
        createdAt,
      },
    ];
  });
}

/** Stores what the list trigger would have recorded. A follow then copies the latest to a feed. */
export function seedActivities(entries: ListEntry[]): Promise<void> {
  return writeDocuments(getCollection('activities'), entries.flatMap(listActivities));
}
