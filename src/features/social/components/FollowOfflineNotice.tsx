import type { ReactElement } from 'react';

import { OfflineNotice } from '@/components/OfflineNotice';
import { useIsOnline } from '@/lib/useIsOnline';

export function FollowOfflineNotice({
  message = 'Offline. Reconnect to follow readers.',
}: {
  message?: string;
}): ReactElement | null {
  return useIsOnline() ? null : <OfflineNotice message={message} />;
}
