import { DAY_MS, DELETION_RECORD_RETENTION_DAYS, deletionRequestSchema } from '@inkgrove/domain';
import { Timestamp } from 'firebase-admin/firestore';

import { iteratePages } from '../lib/batches';
import { getCollection, readDocument } from '../lib/documents';
import { deleteUserData } from './deleteUserData';

export async function processDeletionRequest(userId: string, now: number): Promise<void> {
  const reference = getCollection('deletionRequests').doc(userId);
  const request = await readDocument(reference, deletionRequestSchema);
  if (request?.status === 'pending') {
    await deleteUserData(request);
    const expiresAt = Timestamp.fromMillis(now + DELETION_RECORD_RETENTION_DAYS * DAY_MS);
    await reference.update({ status: 'done', expiresAt });
  }
}

/** A request that fails does not stop the others; the failures are thrown together at the end. */
export async function processPendingDeletionRequests(now: number): Promise<void> {
  const errors: unknown[] = [];
  for await (const documents of iteratePages(
    getCollection('deletionRequests').where('status', '==', 'pending'),
  )) {
    for (const { id } of documents) {
      await processDeletionRequest(id, now).catch((error: unknown) => errors.push(error));
    }
  }
  if (errors.length > 0) {
    throw new AggregateError(errors, `${errors.length} deletion requests failed`);
  }
}
