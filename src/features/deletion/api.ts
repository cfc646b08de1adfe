import { requestDeletionContract } from '@inkgrove/domain';

import { callFunction } from '@/lib/firebase/callFunction';
import type { Session } from '@/lib/session/Session';
import { fetchUser } from '@/lib/session/userDocument';

export async function requestDeletion(
  { firebase }: Session,
  { shouldEraseMessages }: { shouldEraseMessages: boolean },
): Promise<void> {
  await callFunction(firebase, requestDeletionContract, { shouldEraseMessages });
}

/** Reads the server's user first, because the device's copy can be older than a link. */
export async function deleteAccountIfAnonymous(session: Session): Promise<void> {
  const user = await fetchUser(session.firebase, session.uid);
  if (user?.isAnonymous) {
    await requestDeletion(session, { shouldEraseMessages: false });
  }
}
