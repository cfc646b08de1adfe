import type { ReactElement } from 'react';

import { OfflineNotice } from '@/components/OfflineNotice';
import { useIsOnline } from '@/lib/useIsOnline';

export function FollowOfflineNotice(): ReactElement | null {
  return useIsOnline() ? null : <OfflineNotice message="Offline. Reconnect to follow readers." />;
}
