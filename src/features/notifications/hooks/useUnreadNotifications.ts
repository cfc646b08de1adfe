import type { Notification } from '@inkgrove/domain';
import { useStore } from 'zustand';

import { useSession } from '@/lib/session/useSession';

import { getNotificationsStore } from '../store';

export function useUnreadNotifications(): Notification[] {
  return useStore(getNotificationsStore(useSession()), (state) => state.unreadNotifications);
}
