import { replaceReadingGoal, userSchema } from '@inkgrove/domain';
import { runTransaction } from 'firebase/firestore';

import { parseSnapshot } from '@/lib/firebase/parseSnapshot';
import { getDocumentReference } from '@/lib/firebase/references';
import { requireOnline } from '@/lib/session/requireOnline';
import type { Session } from '@/lib/session/Session';
import { withTimeout } from '@/lib/withTimeout';

/** A transaction, since a plain write would show as saved while the server is unreachable. */
export async function saveReadingGoal(
  session: Session,
  year: number,
  bookCount: number | null,
): Promise<void> {
  requireOnline(session);
  const reference = getDocumentReference(session.firebase, 'users', session.uid);
  await withTimeout(
    runTransaction(session.firebase.firestore, async (transaction) => {
      const { readingGoals } = parseSnapshot(await transaction.get(reference), userSchema);
      transaction.update(reference, {
        readingGoals: replaceReadingGoal(readingGoals, year, bookCount),
      });
    }),
  );
}
