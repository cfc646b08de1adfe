import { type RoomMember, roomMemberSchema } from '@inkgrove/domain';
import { onDocumentWritten } from 'firebase-functions/firestore';

import { parseSnapshot } from '../lib/documents';
import { awardStars } from '../stars/awardStars';
import { updateMemberCount } from './roomCounters';
import { findRoom } from './roomDocuments';

/** A leave event also proves a join, so the award does not depend on the order of events. */
export async function syncRoomMembership({
  roomId,
  userId,
}: Pick<RoomMember, 'roomId' | 'userId'>): Promise<void> {
  const room = await findRoom(roomId);
  if (room === null) {
    return;
  }
  await Promise.all([
    updateMemberCount(roomId),
    awardStars({ userId, action: 'join_room', targetId: roomId, targetTitle: room.name }),
  ]);
}

export const onRoomMemberWritten = onDocumentWritten(
  { document: 'roomMembers/{roomMemberId}', retry: true },
  async ({ data }) => {
    const snapshot = data?.after.exists ? data.after : data?.before;
    if (snapshot?.exists) {
      await syncRoomMembership(parseSnapshot(snapshot, roomMemberSchema));
    }
  },
);
