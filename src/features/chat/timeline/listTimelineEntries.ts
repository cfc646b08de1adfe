import type { ErrorReason, Message } from '@inkgrove/domain';

type DeliveryState = 'pending' | 'rateLimited' | 'sent' | 'failed';

export interface TimelineEntry {
  message: Message;
  state: DeliveryState;
  failureReason: ErrorReason | null;
}

/**
 * Returns every message once, oldest first. A message can be in the outbox and in a snapshot at
 * the same time, after a lost acknowledgement; the server's copy is the one that is kept.
 */
export function listTimelineEntries(
  messages: Message[],
  deliveredMessages: Message[],
  queuedEntries: TimelineEntry[],
): TimelineEntry[] {
  const confirmedIds = new Set(messages.map(({ id }) => id));
  const sentMessages = [...messages]
    .reverse()
    .concat(deliveredMessages.filter(({ id }) => !confirmedIds.has(id)));
  const sentIds = new Set(sentMessages.map(({ id }) => id));
  return [
    ...sentMessages.map((message): TimelineEntry => ({
      message,
      state: 'sent',
      failureReason: null,
    })),
    ...queuedEntries.filter(({ message }) => !sentIds.has(message.id)),
  ];
}
