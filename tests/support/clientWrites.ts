// Writes that pass through the rules with the user's current ID token.
import {
  createRateLimitFields,
  getMessageRateLimitId,
  MAX_MESSAGES_PER_MINUTE,
  MESSAGE_TOMBSTONE_FIELDS,
  serializeListEntry,
  type User,
} from '@inkgrove/domain';
import { doc, type Firestore, serverTimestamp, setDoc, writeBatch } from 'firebase/firestore';

import { buildBlock, buildListEntry, buildMessage } from './factories';
import { commitListChange } from './commitListChange';

type Client = User & { firestore: Firestore };

export const CLIENT_TOMBSTONE_FIELDS = { ...MESSAGE_TOMBSTONE_FIELDS, editedAt: serverTimestamp() };

let messageCount = 0;

/** Sends a message with the slot of the rate limit that the rules require. Each call takes the next slot. */
export function writeMessageAs(user: Client, roomId: string, overrides: object = {}) {
  const { id, ...fields } = {
    ...buildMessage(roomId, { author: user }),
    sentAt: serverTimestamp(),
    ...overrides,
  };
  const slotIndex = messageCount++ % MAX_MESSAGES_PER_MINUTE;
  return writeBatch(user.firestore)
    .set(doc(user.firestore, 'rooms', roomId, 'messages', id), fields)
    .set(
      doc(user.firestore, 'rateLimits', getMessageRateLimitId(user.id)),
      createRateLimitFields(user.id, { roomId, id }, slotIndex, serverTimestamp()),
      { merge: true },
    )
    .commit();
}

export function writeListEntryAs(user: Client) {
  const entry = buildListEntry({ userId: user.id });
  return commitListChange(user, entry.id, null, serializeListEntry(entry, serverTimestamp()));
}

export function writeBlockAs(user: Client, blockedId: string) {
  const { id, ...fields } = buildBlock(user.id, blockedId);
  return setDoc(doc(user.firestore, 'blocks', id), { ...fields, createdAt: serverTimestamp() });
}
