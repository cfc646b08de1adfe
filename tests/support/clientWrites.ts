// Writes that pass through the rules with the user's current ID token.
import { serializeListEntry, type User } from '@inkgrove/domain';
import { doc, type Firestore, serverTimestamp, setDoc } from 'firebase/firestore';

import { buildBlock, buildListEntry, buildMessage } from './factories';

type Client = User & { firestore: Firestore };

export function writeMessageAs(user: Client, roomId: string) {
  const { id, ...fields } = buildMessage(roomId, { author: user });
  return setDoc(doc(user.firestore, 'rooms', roomId, 'messages', id), {
    ...fields,
    sentAt: serverTimestamp(),
  });
}

export function writeListEntryAs(user: Client) {
  const entry = buildListEntry({ userId: user.id });
  return setDoc(
    doc(user.firestore, 'listEntries', entry.id),
    serializeListEntry(entry, serverTimestamp()),
  );
}

export function writeBlockAs(user: Client, blockedId: string) {
  const { id, ...fields } = buildBlock(user.id, blockedId);
  return setDoc(doc(user.firestore, 'blocks', id), { ...fields, createdAt: serverTimestamp() });
}
