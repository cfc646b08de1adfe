import type { ReactElement } from 'react';

import { WaitingChangesNotice } from '@/components/WaitingChangesNotice';

import { LIST_OPERATION_KINDS } from '../hooks/useFailedChanges';

/** Says that the device is offline, and how many list changes the server has yet to receive. */
export function ListOfflineNotice({ className }: { className: string }): ReactElement {
  return (
    <WaitingChangesNotice
      kinds={LIST_OPERATION_KINDS}
      offlineMessage="Offline. Your changes sync later."
      className={className}
    />
  );
}
