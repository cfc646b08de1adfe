import { getReactionId, type Reaction, reactionSchema, type ReactionType } from '@inkgrove/domain';
import {
  deleteDoc,
  orderBy,
  query,
  serverTimestamp,
  setDoc,
  startAt,
  Timestamp,
  where,
} from 'firebase/firestore';

import { getCollection, getDocumentReference } from '@/lib/firebase/references';
import { type Observer, subscribeToQuery, type Unsubscribe } from '@/lib/firebase/subscriptions';
import { requireOnline } from '@/lib/session/requireOnline';
import type { Session } from '@/lib/session/Session';

import type { MessageKey } from './messages';

/** Emits the reactions that the user has made in the room since `startTime`. */
export function subscribeToOwnReactions(
  { firebase, uid }: Session,
  roomId: string,
  startTime: number,
  observer: Observer<Reaction[]>,
): Unsubscribe {
  const ownQuery = query(
    getCollection(firebase, 'reactions'),
    where('userId', '==', uid),
    where('roomId', '==', roomId),
    // A range filter would leave out an unconfirmed reaction, whose time the server has yet to set.
    orderBy('createdAt'),
    startAt(Timestamp.fromMillis(startTime)),
  );
  return subscribeToQuery(ownQuery, reactionSchema, observer);
}

/** A null `type` deletes the reaction. */
export async function writeOwnReaction(
  session: Session,
  { roomId, id: messageId }: MessageKey,
  type: ReactionType | null,
): Promise<void> {
  requireOnline(session);
  const { firebase, uid: userId } = session;
  const reactionId = getReactionId(roomId, messageId, userId);
  const reference = getDocumentReference(firebase, 'reactions', reactionId);
  if (type === null) {
    await deleteDoc(reference);
  } else {
    await setDoc(reference, { roomId, messageId, userId, type, createdAt: serverTimestamp() });
  }
}
