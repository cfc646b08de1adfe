import type { Notification } from '@inkgrove/domain';
import { useStore } from 'zustand';

import { useSession } from '@/lib/session/useSession';

import { getNotificationsStore } from '../store';
import { useVisibleNotifications } from './useVisibleNotifications';

export function useUnreadNotifications(): Notification[] {
  const { unreadNotifications } = useStore(getNotificationsStore(useSession()));
  return useVisibleNotifications(unreadNotifications);
}
