import type { Notification } from '@inkgrove/domain';

import { createId } from '@/lib/createId';
import type { Unsubscribe } from '@/lib/firebase/subscriptions';
import type { PushMessageHandler, PushService } from '@/services/push/PushService';

/** Records its calls and emits test notifications. With a `delegate`, real ones arrive as well. */
export class FakePushService implements PushService {
  readonly calls: ('register' | 'unregister' | 'onMessage')[] = [];
  private readonly handlers = new Set<PushMessageHandler>();
  private readonly delegate: PushService | undefined;

  constructor(delegate?: PushService) {
    this.delegate = delegate;
  }

  register(): Unsubscribe {
    this.calls.push('register');
    const unregisterDelegate = this.delegate?.register();
    return () => {
      this.calls.push('unregister');
      unregisterDelegate?.();
    };
  }

  onMessage(handler: PushMessageHandler): Unsubscribe {
    this.calls.push('onMessage');
    this.handlers.add(handler);
    const unsubscribeFromDelegate = this.delegate?.onMessage(handler);
    return () => {
      this.handlers.delete(handler);
      unsubscribeFromDelegate?.();
    };
  }

  emitTestNotification(overrides: Partial<Notification> = {}): void {
    const notification: Notification = {
      id: createId(),
      userId: createId(),
      type: 'event_cancelled',
      actorId: null,
      actorHandle: null,
      subjectId: createId(),
      subjectTitle: 'Test meetup',
      changedFields: [],
      eventSummary: null,
      moderationNotice: null,
      createdAt: Date.now(),
      readAt: null,
      ...overrides,
    };
    this.handlers.forEach((handler) => handler(notification));
  }
}
