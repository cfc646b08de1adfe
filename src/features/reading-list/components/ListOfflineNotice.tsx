import type { ReactElement } from 'react';

import { OfflineNotice } from '@/components/OfflineNotice';
import { useIsOnline } from '@/lib/useIsOnline';

export function ListOfflineNotice({ className }: { className: string }): ReactElement | null {
  return useIsOnline() ? null : (
    <OfflineNotice message="Offline. Your changes sync later." className={className} />
  );
}
