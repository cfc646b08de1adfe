import { onSchedule } from 'firebase-functions/scheduler';

import { getCollection } from '../lib/documents';
import { countMembers, MAX_LIVE_MEMBER_COUNT } from './roomCounters';

/** Counts once, since the count of a busy room changes faster than `reconcileField` could confirm it. */
export async function recountLargeRooms(): Promise<void> {
  const query = getCollection('rooms').where('memberCount', '>', MAX_LIVE_MEMBER_COUNT);
  const { docs: rooms } = await query.select('memberCount').get();
  for (const room of rooms) {
    const memberCount = await countMembers(room.id);
    if (memberCount !== room.get('memberCount')) {
      await room.ref.update({ memberCount });
    }
  }
}

export const recountLargeRoomsOnSchedule = onSchedule(
  { schedule: 'every 60 minutes', timeoutSeconds: 540 },
  () => recountLargeRooms(),
);
