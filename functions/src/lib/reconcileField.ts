import type { DocumentData, DocumentReference } from 'firebase-admin/firestore';
import { isDeepStrictEqual } from 'node:util';

/**
 * Stores the result of `computeValue` in a derived field, and with a change also `extraFields`; does
 * nothing for a missing document. Every write is followed by another comparison, so concurrent calls
 * converge on the current value without a transaction, whose locks would make them contend.
 */
export async function reconcileField(
  reference: DocumentReference,
  fieldPath: string,
  computeValue: () => Promise<unknown>,
  extraFields: DocumentData = {},
): Promise<void> {
  for (;;) {
    const snapshot = await reference.get();
    if (!snapshot.exists) {
      return;
    }
    const value = await computeValue();
    if (isDeepStrictEqual(snapshot.get(fieldPath), value)) {
      return;
    }
    await reference.update({ ...extraFields, [fieldPath]: value });
  }
}
