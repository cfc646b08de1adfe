import { type Message, MINUTE_MS } from '@inkgrove/domain';

import { getLatestStartTime } from '@/features/rooms/stores/latestMessages';
import type { Observer, Unsubscribe } from '@/lib/firebase/subscriptions';
import type { Session } from '@/lib/session/Session';

import {
  loadNewerMessages,
  loadOlderMessages,
  type MessagePage,
  subscribeToEditedMessages,
  subscribeToLatestMessages,
} from '../api/messagePages';

/** A margin for the error of the device's estimate of the server's time. */
const CLOCK_MARGIN_MS = MINUTE_MS;

export interface MessagePages {
  /** Consecutive confirmed messages, newest first. */
  items: Message[];
  /** The own messages that the server has not confirmed. */
  pendingIds: ReadonlySet<string>;
  hasOlder: boolean;
  hasNewer: boolean;
  isLoadingOlder: boolean;
  isLoadingNewer: boolean;
}

export interface MessagePager {
  loadOlder: () => void;
  loadNewer: () => void;
  stop: () => void;
}

function compareNewestFirst(left: Message, right: Message): number {
  return right.sentAt - left.sentAt || (left.id < right.id ? 1 : -1);
}

/**
 * Starts with the messages on both sides of `anchorTime`. Each page is read once. Two listeners keep
 * the pages current: one on the room's latest messages, and one on edits to the loaded ones.
 */
export function startMessagePager(
  session: Session,
  roomId: string,
  anchorTime: number,
  { onData, onError }: Observer<MessagePages>,
): MessagePager {
  const editedAfter = session.clock.getTime() - CLOCK_MARGIN_MS;
  const messagesById = new Map<string, Message>();
  let items: Message[] = [];
  let hasOlder = true;
  let hasNewer = false;
  /** Infinity once a page has reached the end of the room. */
  let loadedUntil = anchorTime;
  let latest: (MessagePage & { startTime: number }) | null = null;
  let cancelOlderLoad: Unsubscribe | null = null;
  let cancelNewerLoad: Unsubscribe | null = null;
  let unsubscribeLatest: Unsubscribe | null = null;
  let editListener: { from: number; to: number | null; unsubscribe: Unsubscribe } | null = null;

  function mergeMessages(messages: Message[]): void {
    if (messages.some((message) => messagesById.get(message.id) !== message)) {
      messages.forEach((message) => messagesById.set(message.id, message));
      items = [...messagesById.values()].sort(compareNewestFirst);
    }
  }

  function publishPages(): void {
    // `mergeLatest` is closing a gap, which usually takes one page.
    if (latest === null || (cancelNewerLoad !== null && !hasNewer)) {
      return;
    }
    updateEditListener();
    onData({
      items,
      pendingIds: latest.pendingIds,
      hasOlder,
      hasNewer,
      isLoadingOlder: cancelOlderLoad !== null,
      isLoadingNewer: hasNewer && cancelNewerLoad !== null,
    });
  }

  /** A new listener repeats the edits since `editedAfter`, so a restart misses none. */
  function updateEditListener(): void {
    const from = items.at(-1)?.sentAt;
    const to = hasNewer ? (items[0]?.sentAt ?? null) : null;
    if (from === undefined || (editListener?.from === from && editListener.to === to)) {
      return;
    }
    editListener?.unsubscribe();
    const unsubscribe = subscribeToEditedMessages(
      session,
      roomId,
      { from, to, editedAfter },
      {
        onData: (messages) => {
          mergeMessages(messages.filter(({ id }) => messagesById.has(id)));
          publishPages();
        },
        onError,
      },
    );
    editListener = { from, to, unsubscribe };
  }

  /** Adds the latest messages if they continue the loaded ones, or else loads those in between. */
  function mergeLatest(): void {
    if (latest === null) {
      return;
    }
    const isConsecutive =
      latest.messages.some(({ id }) => messagesById.has(id)) ||
      (!latest.isFull && latest.startTime <= loadedUntil);
    if (isConsecutive) {
      mergeMessages(latest.messages);
      hasNewer = false;
    } else if (!hasNewer) {
      startNewerLoad();
    }
  }

  function subscribeToLatest(): Unsubscribe {
    const startTime = getLatestStartTime(session, roomId, items[0]?.sentAt);
    return subscribeToLatestMessages(session, roomId, startTime, {
      onData: (page) => {
        latest = { ...page, startTime };
        mergeLatest();
        publishPages();
      },
      onError,
    });
  }

  function startOlderLoad(): void {
    cancelOlderLoad ??= loadOlderMessages(session, roomId, anchorTime, items.at(-1), {
      onData: ({ messages, isFull }) => {
        cancelOlderLoad = null;
        mergeMessages(messages);
        hasOlder = isFull;
        unsubscribeLatest ??= subscribeToLatest();
        publishPages();
      },
      onError,
    });
  }

  function startNewerLoad(): void {
    cancelNewerLoad ??= loadNewerMessages(session, roomId, items[0], {
      onData: ({ messages, isFull }) => {
        cancelNewerLoad = null;
        mergeMessages(messages);
        hasNewer = isFull;
        loadedUntil = isFull ? loadedUntil : Infinity;
        mergeLatest();
        publishPages();
      },
      onError,
    });
  }

  startOlderLoad();
  return {
    loadOlder: () => {
      if (hasOlder && cancelOlderLoad === null) {
        startOlderLoad();
        publishPages();
      }
    },
    loadNewer: () => {
      if (hasNewer && cancelNewerLoad === null) {
        startNewerLoad();
        publishPages();
      }
    },
    stop: () => {
      [cancelOlderLoad, cancelNewerLoad, unsubscribeLatest, editListener?.unsubscribe].forEach(
        (unsubscribe) => unsubscribe?.(),
      );
    },
  };
}
