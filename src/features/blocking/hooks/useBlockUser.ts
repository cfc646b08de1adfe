import Ban from 'lucide-react-native/icons/ban';
import { useCallback } from 'react';

import { confirmAction } from '@/components/dialogs';
import { showErrorToast } from '@/components/showErrorToast';
import { showToast } from '@/components/toasts';
import type { Session } from '@/lib/session/Session';
import { useSession } from '@/lib/session/useSession';

import { type BlockedUser, getBlockStore } from '../store';

export const BLOCK_EXPLANATION =
  'You won’t see their messages or meetups. They can’t follow you, see your list or join your meetups. They aren’t told.';

async function confirmAndBlock(session: Session, user: BlockedUser): Promise<void> {
  const isConfirmed = await confirmAction({
    icon: Ban,
    title: `Block ${user.handle}?`,
    message: BLOCK_EXPLANATION,
    confirmLabel: 'Block',
    isDestructive: true,
  });
  if (isConfirmed) {
    await getBlockStore(session).getState().blockUser(user);
    showToast({ message: `Blocked ${user.handle}` });
  }
}

/** Returns a function that asks for confirmation and then blocks the user, offline too. */
export function useBlockUser(): (user: BlockedUser) => void {
  const session = useSession();
  return useCallback(
    (user) => {
      confirmAndBlock(session, user).catch(showErrorToast);
    },
    [session],
  );
}
