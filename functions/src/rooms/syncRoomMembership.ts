import { type RoomMember, roomMemberSchema } from '@inkgrove/domain';
import { FieldValue, GrpcStatus } from 'firebase-admin/firestore';
import { onDocumentWritten } from 'firebase-functions/firestore';

import { getCollection, parseSnapshot } from '../lib/documents';
import { awardStars } from '../stars/awardStars';
import { updateMemberCount } from './roomCounters';
import { findRoom } from './roomDocuments';

/** Makes the user's devices read their memberships again. A user under deletion has no document. */
async function markMembershipsChanged(userId: string): Promise<void> {
  await getCollection('users')
    .doc(userId)
    .update({ membershipsChangedAt: FieldValue.serverTimestamp() })
    .catch((error: { code?: unknown }) => {
      if (error.code !== GrpcStatus.NOT_FOUND) {
        throw error;
      }
    });
}

/** A leave event also proves a join, so the award does not depend on the order of events. */
export async function syncRoomMembership({
  roomId,
  userId,
}: Pick<RoomMember, 'roomId' | 'userId'>): Promise<void> {
  const [room] = await Promise.all([findRoom(roomId), markMembershipsChanged(userId)]);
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
