import type { CollectionId, Schema } from '@inkgrove/domain';
import type {
  CollectionReference,
  DocumentReference,
  DocumentSnapshot,
  Query,
  Transaction,
} from 'firebase-admin/firestore';

import { firestore } from './admin';

export function getCollection(collectionId: CollectionId): CollectionReference {
  return firestore.collection(collectionId);
}

export function getMessageCollection(roomId: string): CollectionReference {
  return getCollection('rooms').doc(roomId).collection('messages');
}

export function parseSnapshot<Value>(snapshot: DocumentSnapshot, schema: Schema<Value>): Value {
  return schema.parse({ ...snapshot.data(), id: snapshot.id });
}

/** Returns null when the document does not exist. */
export async function readDocument<Value>(
  reference: DocumentReference,
  schema: Schema<Value>,
  transaction?: Transaction,
): Promise<Value | null> {
  const snapshot = await (transaction ? transaction.get(reference) : reference.get());
  return snapshot.exists ? parseSnapshot(snapshot, schema) : null;
}

export async function readDocuments<Value>(
  query: Query,
  schema: Schema<Value>,
  transaction?: Transaction,
): Promise<Value[]> {
  const snapshot = await (transaction ? transaction.get(query) : query.get());
  return snapshot.docs.map((document) => parseSnapshot(document, schema));
}

export async function countDocuments(query: Query, transaction?: Transaction): Promise<number> {
  const snapshot = await (transaction ? transaction.get(query.count()) : query.count().get());
  return snapshot.data().count;
}
