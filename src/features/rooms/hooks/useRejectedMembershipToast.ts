import { useEffect } from 'react';
import { useStore } from 'zustand';

import { showToast } from '@/components/toasts';
import { ERROR_MESSAGES } from '@/lib/errorMessages';
import { useSession } from '@/lib/session/useSession';

import { getMembershipStore } from '../stores/membershipStore';

/** Says why a queued join was rolled back. Mounted once for the session. */
export function useRejectedMembershipToast(): void {
  const rejection = useStore(getMembershipStore(useSession()), (state) => state.lastRejection);
  useEffect(() => {
    if (rejection !== null) {
      showToast({
        tone: 'error',
        message: 'Your rooms weren’t updated',
        detail: ERROR_MESSAGES[rejection.reason],
      });
    }
  }, [rejection]);
}
