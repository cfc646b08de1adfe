import { useEffect } from 'react';
import { useStore } from 'zustand';

import { showToast } from '@/components/toasts';
import { ERROR_MESSAGES } from '@/lib/errorMessages';
import { useSession } from '@/lib/session/useSession';

import { getBlockStore } from '../store';

/** Says why a queued block was rolled back. Mounted once for the session. */
export function useRejectedBlockToast(): void {
  const rejection = useStore(getBlockStore(useSession()), (state) => state.lastRejection);
  useEffect(() => {
    if (rejection !== null) {
      showToast({
        tone: 'error',
        message: 'Your blocked readers weren’t updated',
        detail: ERROR_MESSAGES[rejection.reason],
      });
    }
  }, [rejection]);
}
