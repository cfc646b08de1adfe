import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { Notice } from '@/components/Notice';
import { showErrorToast } from '@/components/showErrorToast';
import { WaitingChangesNotice } from '@/components/WaitingChangesNotice';
import { formatCount } from '@/lib/formatNumbers';
import { useSession } from '@/lib/session/useSession';

export function JournalSyncNotice(): ReactElement {
  const { outbox } = useSession();
  const failedOperations = useStore(
    outbox.store,
    useShallow(({ operations }) =>
      operations.filter(({ kind, failureReason }) => kind === 'journal_change' && failureReason),
    ),
  );

  function retryOperations(): void {
    Promise.all(failedOperations.map(outbox.retryFailedOperation)).catch(showErrorToast);
  }

  return failedOperations.length === 0 ? (
    <WaitingChangesNotice
      kinds={['journal_change']}
      offlineMessage="Offline. Your journal syncs later."
      className="pt-0"
    />
  ) : (
    <Notice
      tone="warning"
      message={`${formatCount(failedOperations.length, 'change')} couldn’t be synced. Nothing is lost on this device.`}
      action={{ label: 'Try again', onPress: retryOperations }}
      className="mx-5 mb-3"
    />
  );
}
