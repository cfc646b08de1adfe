import { SECOND_MS } from '@inkgrove/domain';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { type ReactElement, useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { formatCount } from '@/lib/formatNumbers';
import type { OperationKind } from '@/lib/outbox/Operation';
import { useSession } from '@/lib/session/useSession';
import { useIsOnline } from '@/lib/useIsOnline';

import { OfflineNotice } from './OfflineNotice';

/** A change that is sent within this time shows no notice. */
const NOTICE_DELAY_MS = 3 * SECOND_MS;

interface WaitingChangesNoticeProps {
  kinds: readonly OperationKind[];
  /** Shown offline while no change is waiting. */
  offlineMessage?: string;
  className?: string;
}

/** Counts the pending operations of `kinds`, offline or once the server is slow to take them. */
export function WaitingChangesNotice({
  kinds,
  offlineMessage,
  className,
}: WaitingChangesNoticeProps): ReactElement | null {
  const isOnline = useIsOnline();
  const pendingCount = useStore(
    useSession().outbox.store,
    ({ operations }) =>
      operations.filter(({ kind, failureReason }) => kinds.includes(kind) && failureReason === null)
        .length,
  );
  const message = `${formatCount(pendingCount, 'change')} waiting to sync.`;

  if (!isOnline) {
    return (
      <OfflineNotice
        message={pendingCount > 0 ? `Offline. ${message}` : offlineMessage}
        className={className}
      />
    );
  }
  return pendingCount > 0 ? <DelayedNotice message={message} className={className} /> : null;
}

function DelayedNotice({
  message,
  className,
}: {
  message: string;
  className?: string;
}): ReactElement | null {
  const [isVisible, setIsVisible] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsVisible(true), NOTICE_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return isVisible ? (
    <OfflineNotice icon={CloudUpload} message={message} className={className} />
  ) : null;
}
