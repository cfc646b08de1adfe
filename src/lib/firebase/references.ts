import type { CollectionId } from '@inkgrove/domain';
import {
  collection,
  type CollectionReference,
  doc,
  type DocumentReference,
} from 'firebase/firestore';

import type { FirebaseClient } from './FirebaseClient';

export function getCollection(
  firebase: FirebaseClient,
  collectionId: CollectionId,
): CollectionReference {
  return collection(firebase.firestore, collectionId);
}

export function getDocumentReference(
  firebase: FirebaseClient,
  collectionId: CollectionId,
  documentId: string,
): DocumentReference {
  return doc(firebase.firestore, collectionId, documentId);
}
