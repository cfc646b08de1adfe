import { AppError, type Schema } from '@inkgrove/domain';
import type { DocumentSnapshot } from 'firebase/firestore';

import { reportError } from '../reportError';

/** Throws `invalid_document` when the document fails `schema`. */
export function parseSnapshot<Value>(snapshot: DocumentSnapshot, schema: Schema<Value>): Value {
  const result = schema.safeParse({
    ...snapshot.data({ serverTimestamps: 'estimate' }),
    id: snapshot.id,
  });
  if (!result.success) {
    throw new AppError(
      'invalid_document',
      `${snapshot.ref.path} fails its schema: ${result.error.message}`,
    );
  }
  return result.data;
}

/** Reports and omits a document that fails `schema`, so that it cannot hide the rest of a list. */
export function parseSnapshots<Value>(
  snapshots: DocumentSnapshot[],
  schema: Schema<Value>,
): Value[] {
  return snapshots.flatMap((snapshot) => {
    try {
      return [parseSnapshot(snapshot, schema)];
    } catch (error) {
      reportError('parseSnapshot', error);
      return [];
    }
  });
}
