import { DAY_MS } from '@inkgrove/domain';
import type { Timestamp } from 'firebase-admin/firestore';

import { adminFirestore } from '../admin';

interface Identifiers {
  id: string;
  handle: string;
  email: string;
}

/** Returns every document whose path or fields hold the uid, handle or e-mail address. */
export async function scanDatabase({ id, handle, email }: Identifiers) {
  const queries = [
    ...(await adminFirestore.listCollections()),
    adminFirestore.collectionGroup('messages'),
  ];
  const snapshots = await Promise.all(queries.map((query) => query.get()));
  return snapshots
    .flatMap(({ docs }) => docs)
    .filter((document) => {
      const text = JSON.stringify([document.ref.path, document.data()]).toLowerCase();
      return [id, handle, email].some((identifier) => text.includes(identifier.toLowerCase()));
    });
}

/** Returns each distinct collection and time to expiry among the matches of `scanDatabase`. */
export async function listRetentions(user: Identifiers) {
  const retentions = (await scanDatabase(user)).map((document) => {
    const expiresAt: Timestamp | undefined = document.get('expiresAt');
    const dayCount = Math.round(((expiresAt?.toMillis() ?? Infinity) - Date.now()) / DAY_MS);
    return `${document.ref.parent.id}: ${dayCount} days`;
  });
  return [...new Set(retentions)].sort();
}
