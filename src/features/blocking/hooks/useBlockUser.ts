import Ban from 'lucide-react-native/icons/ban';
import { useCallback } from 'react';

import { confirmAction } from '@/components/dialogs';
import { showErrorToast } from '@/components/showErrorToast';
import { showToast } from '@/components/toasts';
import type { Session } from '@/lib/session/Session';
import { useSession } from '@/lib/session/useSession';

import { type BlockedUser, getBlockStore } from '../store';

export const BLOCK_EXPLANATION =
  'You won’t see each other’s lists or meetups, and their messages are hidden. They aren’t told.';
const SEAT_WARNING = 'If you joined their meetup, you lose your seat.';
const BLOCK_LIMITS =
  'They still see your profile and messages, and anything public from another account.';

async function confirmAndBlock(session: Session, user: BlockedUser): Promise<void> {
  const isConfirmed = await confirmAction({
    icon: Ban,
    title: `Block ${user.handle}?`,
    message: `${BLOCK_EXPLANATION} ${SEAT_WARNING}\n\n${BLOCK_LIMITS}`,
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
