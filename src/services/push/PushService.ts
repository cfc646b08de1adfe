import type { Notification } from '@inkgrove/domain';

import type { Unsubscribe } from '@/lib/firebase/subscriptions';

export type PushMessageHandler = (notification: Notification) => void;

export interface PushService {
  /** Starts delivery for the signed-in user, until the returned function is called. */
  register: () => Unsubscribe;
  /** Calls `handler` once for each notification that arrives while registered. */
  onMessage: (handler: PushMessageHandler) => Unsubscribe;
}
