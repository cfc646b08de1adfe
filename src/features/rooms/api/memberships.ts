import {
  getRoomMemberId,
  MAX_JOINED_ROOMS,
  type RoomMember,
  roomMemberSchema,
} from '@inkgrove/domain';
import {
  deleteDoc,
  type DocumentReference,
  limit,
  query,
  serverTimestamp,
  setDoc,
  where,
} from 'firebase/firestore';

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
  const ownQuery = query(members, where('userId', '==', session.uid), limit(MAX_JOINED_ROOMS));
  return subscribeToQuery(ownQuery, roomMemberSchema, observer);
}

export function fetchMembership(session: Session, roomId: string): Promise<RoomMember | null> {
  return fetchDocument(getMembershipReference(session, roomId), roomMemberSchema);
}

export function createMembership(session: Session, roomId: string): Promise<void> {
  return setDoc(getMembershipReference(session, roomId), {
    roomId,
    userId: session.uid,
    joinedAt: serverTimestamp(),
  });
}

export function deleteMembership(session: Session, roomId: string): Promise<void> {
  return deleteDoc(getMembershipReference(session, roomId));
}
