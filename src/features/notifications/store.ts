import type { Notification } from '@inkgrove/domain';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { memoizePerSession } from '@/lib/session/memoizePerSession';
import type { Session } from '@/lib/session/Session';
import { subscribeToUnreadNotifications } from '@/services/push/subscribeToUnreadNotifications';

interface NotificationsState {
  /** The latest unread notifications, newest first. */
  unreadNotifications: Notification[];
}

function createNotificationsStore(session: Session): StoreApi<NotificationsState> {
  const store = createStore<NotificationsState>(() => ({ unreadNotifications: [] }));
  session.onDispose(
    subscribeToUnreadNotifications(session.firebase, session.uid, (unreadNotifications) =>
      store.setState({ unreadNotifications }),
    ),
  );
  return store;
}

export const getNotificationsStore = memoizePerSession(createNotificationsStore);

/** The room whose newest messages are on screen, so that a reply there needs no banner. */
export const getFollowedRoomStore = memoizePerSession(() =>
  createStore<{ roomId: string | null }>(() => ({ roomId: null })),
);
