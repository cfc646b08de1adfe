import { isSpoilerFor, type Message } from '@inkgrove/domain';

import type { Viewer } from '@/features/rooms/unreadMessages';

/** What decides how much of a message one user sees. */
export interface MessageVisibility extends Viewer {
  getReadPercent: (bookId: string) => number;
  showsAllMessages: boolean;
  revealedIds: ReadonlySet<string>;
  /** Covered messages that are listed one by one instead of as a collapsed run. */
  expandedIds: ReadonlySet<string>;
}

export function isMessageCovered(message: Message, visibility: MessageVisibility): boolean {
  return (
    !visibility.showsAllMessages &&
    !visibility.revealedIds.has(message.id) &&
    isSpoilerFor(message, visibility.viewerId, visibility.getReadPercent)
  );
}
