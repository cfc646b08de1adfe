import { importBooksContract, type ImportItem } from '@inkgrove/domain';

import { callFunction } from '@/lib/firebase/callFunction';
import type { Session } from '@/lib/session/Session';

/** Safe to repeat. Rejects with `account_suspended` for a suspended user's rating or review. */
export async function writeImportItems({ firebase }: Session, items: ImportItem[]): Promise<void> {
  await callFunction(firebase, importBooksContract, { items });
}
