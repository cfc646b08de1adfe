import type {
  DocumentData,
  DocumentReference,
  DocumentSnapshot,
  Query,
  QueryDocumentSnapshot,
  WriteBatch,
} from 'firebase-admin/firestore';

import { firestore } from './admin';

const PAGE_SIZE = 250;

/** Yields every match of `query`, one bounded page at a time. */
export async function* iteratePages(query: Query): AsyncGenerator<QueryDocumentSnapshot[]> {
  let pageQuery = query.limit(PAGE_SIZE);
  for (;;) {
    const { docs } = await pageQuery.get();
    if (docs.length > 0) {
      yield docs;
    }
    if (docs.length < PAGE_SIZE) {
      return;
    }
    pageQuery = query.startAfter(docs.at(-1)).limit(PAGE_SIZE);
  }
}

/** Commits one batch for each page of `query`; `addWrite` is called once for each document. */
export async function writeInBatches(
  query: Query,
  addWrite: (batch: WriteBatch, document: QueryDocumentSnapshot) => void,
): Promise<void> {
  for await (const documents of iteratePages(query)) {
    const batch = firestore.batch();
    documents.forEach((document) => addWrite(batch, document));
    await batch.commit();
  }
}

export function updateDocuments(query: Query, fields: DocumentData): Promise<void> {
  return writeInBatches(query, (batch, document) => batch.update(document.ref, fields));
}

export function deleteDocuments(query: Query): Promise<void> {
  return writeInBatches(query, (batch, document) => batch.delete(document.ref));
}

/** Moves each match of `query` and sets `fields` on it. An existing target is kept as it is. */
export async function moveDocuments(
  query: Query,
  getTarget: (document: DocumentSnapshot) => DocumentReference,
  fields: DocumentData,
): Promise<void> {
  for await (const documents of iteratePages(query)) {
    await firestore.runTransaction(async (transaction) => {
      const sources = await transaction.getAll(...documents.map(({ ref }) => ref));
      const targets = await transaction.getAll(...documents.map(getTarget));
      sources.forEach((source, index) => {
        const target = targets[index];
        if (source.exists && target?.exists === false) {
          transaction.create(target.ref, { ...source.data(), ...fields });
        }
        transaction.delete(source.ref);
      });
    });
  }
}
