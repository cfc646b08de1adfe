import { confirmAction } from '@/components/dialogs';
import { showErrorToast } from '@/components/showErrorToast';
import { useSession } from '@/lib/session/useSession';

import { type BlockedUser, getBlockStore } from '../store';

/** Returns a function that asks for confirmation and then unblocks the user, offline too. */
export function useUnblockUser(): (user: BlockedUser) => void {
  const store = getBlockStore(useSession());

  async function confirmAndUnblock(user: BlockedUser): Promise<void> {
    const isConfirmed = await confirmAction({
      title: `Unblock ${user.handle}?`,
      message:
        'You’ll see their messages and meetups again, and they can follow you. Earlier follows don’t come back.',
      confirmLabel: 'Unblock',
    });
    if (isConfirmed) {
      await store.getState().unblockUser(user);
    }
  }

  return (user) => {
    confirmAndUnblock(user).catch(showErrorToast);
  };
}
