import { FieldValue } from 'firebase-admin/firestore';

import { getCollection } from '../lib/documents';

/**
 * Makes the members' devices listen to the room. The time has a document of its own, because no
 * query can return a room that was deleted.
 */
export async function markRoomChanged(roomId: string): Promise<void> {
  await getCollection('roomChanges')
    .doc(roomId)
    .set({ roomId, changedAt: FieldValue.serverTimestamp() });
}
