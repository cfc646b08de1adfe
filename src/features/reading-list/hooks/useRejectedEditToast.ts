import { SECOND_MS } from '@inkgrove/domain';
import { useEffect } from 'react';

import { showToast } from '@/components/toasts';
import { ERROR_MESSAGES } from '@/lib/errorMessages';

import { useReadingList } from './useReadingList';

const TOAST_DURATION_MS = 10 * SECOND_MS;

/** Says why an edit was rolled back. Mounted once for the session, as a rejection can arrive on any screen. */
export function useRejectedEditToast(): void {
  const rejectedEdit = useReadingList((state) => state.lastRejectedEdit);
  useEffect(() => {
    if (rejectedEdit !== null) {
      showToast({
        tone: 'error',
        message: `Your change to ${rejectedEdit.bookTitle ?? 'your list'} wasn’t saved`,
        detail: ERROR_MESSAGES[rejectedEdit.reason],
        durationMs: TOAST_DURATION_MS,
      });
    }
  }, [rejectedEdit]);
}
