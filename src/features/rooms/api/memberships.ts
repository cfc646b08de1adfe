import {
  getRoomMemberId,
  joinRoomContract,
  type RoomMember,
  roomMemberSchema,
} from '@inkgrove/domain';
import {
  deleteDoc,
  type DocumentReference,
  query,
  Timestamp,
  updateDoc,
  where,
} from 'firebase/firestore';

import { callFunction } from '@/lib/firebase/callFunction';
import { fetchDocument } from '@/lib/firebase/fetchDocuments';
import { getCollection, getDocumentReference } from '@/lib/firebase/references';
import { type Observer, subscribeToQuery, type Unsubscribe } from '@/lib/firebase/subscriptions';
import type { Session } from '@/lib/session/Session';

function getMembershipReference({ firebase, uid }: Session, roomId: string): DocumentReference {
  return getDocumentReference(firebase, 'roomMembers', getRoomMemberId(roomId, uid));
}

export function subscribeToMemberships(
  session: Session,
  observer: Observer<RoomMember[]>,
): Unsubscribe {
  const members = getCollection(session.firebase, 'roomMembers');
  const ownQuery = query(members, where('userId', '==', session.uid));
  return subscribeToQuery(ownQuery, roomMemberSchema, observer);
}

export function fetchMembership(session: Session, roomId: string): Promise<RoomMember | null> {
  return fetchDocument(getMembershipReference(session, roomId), roomMemberSchema);
}

export async function createMembership(session: Session, roomId: string): Promise<void> {
  await callFunction(session.firebase, joinRoomContract, { roomId });
}

export function deleteMembership(session: Session, roomId: string): Promise<void> {
  return deleteDoc(getMembershipReference(session, roomId));
}

export function writeReadTime(session: Session, roomId: string, readAt: number): Promise<void> {
  return updateDoc(getMembershipReference(session, roomId), {
    lastReadAt: Timestamp.fromMillis(readAt),
  });
}
