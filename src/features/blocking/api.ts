import {
  type Block,
  blockSchema,
  getBlockId,
  type HiddenHost,
  hiddenHostSchema,
  MAX_BLOCKED_USERS,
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

import { getCollection, getDocumentReference } from '@/lib/firebase/references';
import { type Observer, subscribeToQuery, type Unsubscribe } from '@/lib/firebase/subscriptions';
import type { Session } from '@/lib/session/Session';

function getBlockReference({ firebase, uid }: Session, blockedId: string): DocumentReference {
  return getDocumentReference(firebase, 'blocks', getBlockId(uid, blockedId));
}

export function subscribeToBlocks(session: Session, observer: Observer<Block[]>): Unsubscribe {
  const blocks = getCollection(session.firebase, 'blocks');
  const ownQuery = query(blocks, where('blockerId', '==', session.uid), limit(MAX_BLOCKED_USERS));
  return subscribeToQuery(ownQuery, blockSchema, observer);
}

export function subscribeToHiddenHosts(
  { firebase, uid }: Session,
  observer: Observer<HiddenHost[]>,
): Unsubscribe {
  const hiddenHosts = getCollection(firebase, 'hiddenHosts');
  const ownQuery = query(hiddenHosts, where('userId', '==', uid), limit(MAX_BLOCKED_USERS));
  return subscribeToQuery(ownQuery, hiddenHostSchema, observer);
}

export function writeBlock(
  session: Session,
  blockedId: string,
  blockedHandle: string,
): Promise<void> {
  return setDoc(getBlockReference(session, blockedId), {
    blockerId: session.uid,
    blockedId,
    blockedHandle,
    createdAt: serverTimestamp(),
  });
}

export function deleteBlock(session: Session, blockedId: string): Promise<void> {
  return deleteDoc(getBlockReference(session, blockedId));
}
