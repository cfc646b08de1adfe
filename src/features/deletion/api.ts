import { requestDeletionContract } from '@inkgrove/domain';

import { callFunction } from '@/lib/firebase/callFunction';
import type { Session } from '@/lib/session/Session';

export async function requestDeletion(
  { firebase }: Session,
  shouldEraseMessages: boolean,
): Promise<void> {
  await callFunction(firebase, requestDeletionContract, { shouldEraseMessages });
}
