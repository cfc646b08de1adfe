import { isPublicRoomId, type RoomMember, roomMemberSchema } from '@inkgrove/domain';
import type { DocumentSnapshot } from 'firebase-admin/firestore';
import { onDocumentCreated, onDocumentDeleted } from 'firebase-functions/firestore';

import { parseSnapshot } from '../lib/documents';
import { awardStars } from '../stars/awardStars';
import { MAX_LIVE_MEMBER_COUNT, updateMemberCount } from './roomCounters';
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
    room.memberCount <= MAX_LIVE_MEMBER_COUNT && updateMemberCount(roomId),
    isPublicRoomId(roomId) &&
      awardStars({ userId, action: 'join_room', targetId: roomId, targetTitle: room.name }),
  ]);
}

async function handleMemberEvent({ data }: { data?: DocumentSnapshot }): Promise<void> {
  if (data?.exists) {
    await syncRoomMembership(parseSnapshot(data, roomMemberSchema));
  }
}

// An update only moves the read position, which is frequent and needs no function.
const TRIGGER_OPTIONS = { document: 'roomMembers/{roomMemberId}', retry: true };
export const onRoomMemberCreated = onDocumentCreated(TRIGGER_OPTIONS, handleMemberEvent);
export const onRoomMemberDeleted = onDocumentDeleted(TRIGGER_OPTIONS, handleMemberEvent);
