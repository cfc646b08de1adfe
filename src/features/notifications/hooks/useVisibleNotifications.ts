import { isFromBlockedUser, type Notification } from '@inkgrove/domain';
import { useMemo } from 'react';

import { useBlockedUserIds } from '@/features/blocking/hooks/useBlockedUserIds';

export function useVisibleNotifications(notifications: Notification[]): Notification[] {
  const blockedUserIds = useBlockedUserIds();
  return useMemo(
    () => notifications.filter((notification) => !isFromBlockedUser(notification, blockedUserIds)),
    [notifications, blockedUserIds],
  );
}
