import { router } from 'expo-router';
import LogOut from 'lucide-react-native/icons/log-out';

import { chooseAction } from '@/components/dialogs';
import { formatCount } from '@/lib/formatNumbers';
import type { Session } from '@/lib/session/Session';
import { useSession } from '@/lib/session/useSession';
import { useSessionManager } from '@/lib/session/useSessionManager';

function confirmSignOut(session: Session): Promise<'link' | 'sign_out' | null> {
  const unsentCount = session.outbox.store.getState().operations.length;
  const unsentWarning =
    unsentCount > 0 ? ` ${formatCount(unsentCount, 'unsent change')} will be lost.` : '';

  if (session.userStore.getState().isAnonymous) {
    return chooseAction({
      icon: LogOut,
      isDestructive: true,
      title: 'Your data will be lost',
      message: `You can’t sign back in to an anonymous account. Link it first to keep your list, rooms and stars.${unsentWarning}`,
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

/** Returns a function that warns of what would be lost, then signs out and wipes the device. */
export function useSignOut(): () => void {
  const session = useSession();
  const sessionManager = useSessionManager();

  async function signOut(): Promise<void> {
    const choice = await confirmSignOut(session);
    if (choice === 'link') {
      router.push('/link-account');
    } else if (choice === 'sign_out') {
      await sessionManager.signOut();
    }
  }
  return () => void signOut();
}
