import { type RoomChange, roomChangeSchema } from '@inkgrove/domain';
import { limit, query, Timestamp, where } from 'firebase/firestore';

import { getCollection } from '@/lib/firebase/references';
import { type Observer, subscribeToQuery, type Unsubscribe } from '@/lib/firebase/subscriptions';
import type { Session } from '@/lib/session/Session';

/** The limit of an `in` filter. */
export const MAX_ROOMS_PER_QUERY = 30;

/** Emits the latest change of each of `roomIds` that has changed after `startTime`. */
export function subscribeToRoomChanges(
  session: Session,
  roomIds: string[],
  startTime: number,
  observer: Observer<RoomChange[]>,
): Unsubscribe {
  const changesQuery = query(
    getCollection(session.firebase, 'roomChanges'),
    where('roomId', 'in', roomIds),
    where('changedAt', '>', Timestamp.fromMillis(startTime)),
    limit(roomIds.length),
  );
  return subscribeToQuery(changesQuery, roomChangeSchema, observer);
}
