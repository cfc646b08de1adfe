import { collection, doc, type DocumentData, type Firestore, writeBatch } from 'firebase/firestore';

/** Writes `fields` over the entry's stored data `before` through the rules, with the change record. */
export function commitListChange(
  { firestore }: { firestore: Firestore },
  entryId: string,
  before: DocumentData | null,
  fields: DocumentData,
  recordOverrides: DocumentData = {},
) {
  const changeReference = doc(collection(firestore, 'listChanges'));
  const after = { ...before, ...fields, changeId: changeReference.id };
  const change = { userId: entryId.split('_')[0], entryId, before, after };
  return writeBatch(firestore)
    .set(doc(firestore, 'listEntries', entryId), after)
    .set(changeReference, { ...change, ...recordOverrides })
    .commit();
}
