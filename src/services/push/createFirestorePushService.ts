import type { Notification } from '@inkgrove/domain';
import { onAuthStateChanged } from 'firebase/auth';

import { createNewItemFilter } from '@/lib/createNewItemFilter';
import type { FirebaseClient } from '@/lib/firebase/FirebaseClient';
import type { Unsubscribe } from '@/lib/firebase/subscriptions';

import type { PushMessageHandler, PushService } from './PushService';
import { subscribeToUnreadNotifications } from './subscribeToUnreadNotifications';

/** Delivers the user's new `notifications` documents while the app runs. Needs no push vendor. */
export function createFirestorePushService(firebase: FirebaseClient): PushService {
  const handlers = new Set<PushMessageHandler>();

  function startDelivery(uid: string): Unsubscribe {
    const filterNewItems = createNewItemFilter<Notification>();
    return subscribeToUnreadNotifications(firebase, uid, (notifications) => {
      for (const notification of filterNewItems(notifications)) {
        handlers.forEach((handler) => handler(notification));
      }
    });
  }

  return {
    register: () => {
      let stopDelivery: Unsubscribe | null = null;
      const unsubscribeFromAuth = onAuthStateChanged(firebase.auth, (user) => {
        stopDelivery?.();
        stopDelivery = user && startDelivery(user.uid);
      });
      return () => {
        unsubscribeFromAuth();
        stopDelivery?.();
      };
    },
    onMessage: (handler) => {
      handlers.add(handler);
      return () => void handlers.delete(handler);
    },
  };
}
