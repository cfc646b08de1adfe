import { getReactionId, reactionSchema, type ReactionType } from '@inkgrove/domain';
import { deleteDoc, type DocumentReference, serverTimestamp, setDoc } from 'firebase/firestore';

import { fetchDocument } from '@/lib/firebase/fetchDocuments';
import { getDocumentReference } from '@/lib/firebase/references';
import { requireOnline } from '@/lib/session/requireOnline';
import type { Session } from '@/lib/session/Session';

import type { MessageKey } from './messages';

function getReactionReference(
  { firebase, uid }: Session,
  { roomId, id }: MessageKey,
): DocumentReference {
  return getDocumentReference(firebase, 'reactions', getReactionId(roomId, id, uid));
}

export async function fetchOwnReaction(
  session: Session,
  key: MessageKey,
): Promise<ReactionType | null> {
  const reaction = await fetchDocument(getReactionReference(session, key), reactionSchema);
  return reaction?.type ?? null;
}

/** A null `type` deletes the reaction. */
export async function writeOwnReaction(
  session: Session,
  key: MessageKey,
  type: ReactionType | null,
): Promise<void> {
  requireOnline(session);
  const reference = getReactionReference(session, key);
  if (type === null) {
    await deleteDoc(reference);
    return;
  }
  await setDoc(reference, {
    roomId: key.roomId,
    messageId: key.id,
    userId: session.uid,
    type,
    createdAt: serverTimestamp(),
  });
}
