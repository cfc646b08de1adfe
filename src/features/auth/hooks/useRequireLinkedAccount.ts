import { router, useFocusEffect } from 'expo-router';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import { useCallback, useRef } from 'react';

import { confirmAction } from '@/components/dialogs';
import { useSession } from '@/lib/session/useSession';

/** `purpose` completes "Link an account to …", such as "host a meetup". */
type RequireLinkedAccount = (purpose: string, action: () => void) => void;

function confirmLinking(purpose: string): Promise<boolean> {
  return confirmAction({
    icon: UserRoundPlus,
    title: `Link an account to ${purpose}`,
    message: 'All it takes is your e-mail and a code. You keep your list, rooms and stars.',
    confirmLabel: 'Link account',
    cancelLabel: 'Not now',
  });
}

/** Runs the action at once for a linked user; otherwise when the user returns from linking. */
export function useRequireLinkedAccount(): RequireLinkedAccount {
  const { userStore } = useSession();
  const pendingActionRef = useRef<(() => void) | null>(null);

  useFocusEffect(
    useCallback(() => {
      const pendingAction = pendingActionRef.current;
      pendingActionRef.current = null;
      if (!userStore.getState().isAnonymous) {
        pendingAction?.();
      }
    }, [userStore]),
  );

  return useCallback(
    (purpose, action) => {
      if (!userStore.getState().isAnonymous) {
        action();
        return;
      }
      void confirmLinking(purpose).then((isConfirmed) => {
        if (isConfirmed) {
          pendingActionRef.current = action;
          router.navigate('/link-account');
        }
      });
    },
    [userStore],
  );
}
