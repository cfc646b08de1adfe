import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import LogOut from 'lucide-react-native/icons/log-out';

import { chooseAction } from '@/components/dialogs';
import { showErrorToast } from '@/components/showErrorToast';
import { deleteAccountIfAnonymous } from '@/features/deletion/api';
import { formatCount } from '@/lib/formatNumbers';
import type { Session } from '@/lib/session/Session';
import { useSession } from '@/lib/session/useSession';
import { useSessionManager } from '@/lib/session/useSessionManager';

function confirmSignOut(session: Session, isOnline: boolean): Promise<'link' | 'sign_out' | null> {
  const unsentCount = session.outbox.store.getState().operations.length;
  const unsentWarning =
    unsentCount > 0 ? ` ${formatCount(unsentCount, 'unsent change')} will be lost.` : '';

  if (session.userStore.getState().isAnonymous) {
    const deletionWarning = isOnline
      ? 'so signing out deletes it.'
      : 'and it can’t be deleted while you’re offline.';
    return chooseAction({
      icon: LogOut,
      isDestructive: true,
      title: 'Your data will be lost',
      message: `You can’t sign back in to an anonymous account, ${deletionWarning} Link it first to keep your list, rooms and stars.${unsentWarning}`,
      actions: [
        { value: 'link', label: 'Link account' },
        { value: 'sign_out', label: 'Sign out anyway', variant: 'danger' },
      ],
    });
  }
  return chooseAction({
    icon: LogOut,
    isDestructive: true,
    title: 'Sign out?',
    message: `Your data leaves this phone and comes back when you sign in with your e-mail.${unsentWarning}`,
    actions: [{ value: 'sign_out', label: 'Sign out', variant: 'danger' }],
  });
}

/** Warns of what would be lost, deletes an anonymous account, then signs out and wipes the device. */
export function useSignOut(): { signOut: () => void; isSigningOut: boolean } {
  const session = useSession();
  const sessionManager = useSessionManager();
  const { mutate, isPending } = useMutation({
    mutationFn: async ({ shouldDeleteAccount }: { shouldDeleteAccount: boolean }) => {
      if (shouldDeleteAccount) {
        await deleteAccountIfAnonymous(session);
      }
      await sessionManager.signOut();
    },
    onError: showErrorToast,
  });

  async function signOut(): Promise<void> {
    const { isOnline } = session.connectivity.getState();
    const choice = await confirmSignOut(session, isOnline);
    if (choice === 'link') {
      router.navigate('/link-account');
    } else if (choice === 'sign_out') {
      mutate({ shouldDeleteAccount: isOnline && session.userStore.getState().isAnonymous });
    }
  }
  return { signOut: () => void signOut(), isSigningOut: isPending };
}
