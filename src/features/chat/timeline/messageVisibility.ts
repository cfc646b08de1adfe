import { isSpoiler, type Message } from '@inkgrove/domain';

/** What decides how much of a message one user sees. */
export interface MessageVisibility {
  viewerId: string;
  /** Null covers nothing. */
  thresholdPercent: number | null;
  revealedIds: ReadonlySet<string>;
  /** Covered messages that are listed one by one instead of as a collapsed run. */
  expandedIds: ReadonlySet<string>;
  blockedUserIds: ReadonlySet<string>;
}

export function isMessageCovered(message: Message, visibility: MessageVisibility): boolean {
  return (
    isSpoiler(message, visibility.viewerId, visibility.thresholdPercent) &&
    !visibility.revealedIds.has(message.id)
  );
}
