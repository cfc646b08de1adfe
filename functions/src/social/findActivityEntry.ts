import { type Activity, getListEntryId, type ListEntry } from '@inkgrove/domain';
import type { Transaction } from 'firebase-admin/firestore';

import { getCollection } from '../lib/documents';
import { parseListEntry } from '../lib/parseListEntry';

export async function findActivityEntry(
  { actorId, bookId }: Activity,
  transaction: Transaction,
): Promise<ListEntry | null> {
  const reference = getCollection('listEntries').doc(getListEntryId(actorId, bookId));
  return parseListEntry(await transaction.get(reference));
}
