import { isAuthorBlocked, type Message, MINUTE_MS } from '@inkgrove/domain';
import { endOfDay } from 'date-fns/endOfDay';

import type { TimelineEntry } from './listTimelineEntries';
import { isMessageCovered, type MessageVisibility } from './messageVisibility';

const MAX_GROUP_INTERVAL_MS = 5 * MINUTE_MS;
/** With a page of 50 messages and the room, this keeps opening a room within 60 reads. */
const MAX_FETCHED_QUOTES = 8;

export interface MessageRowData extends TimelineEntry {
  isCovered: boolean;
  isFirstInGroup: boolean;
  /** Undefined when the message is no reply, or answers one that is not loaded. */
  quotedMessage: Message | undefined;
  shouldFetchQuote: boolean;
}

export type TimelineRow =
  | { type: 'message'; key: string; data: MessageRowData }
  | { type: 'day'; key: string; time: number }
  | { type: 'spoilerRun'; key: string; messages: Message[] }
  | { type: 'gap'; key: string };

function continuesGroup(message: Message, previousRow: TimelineRow | undefined): boolean {
  if (previousRow?.type !== 'message' || message.authorId === null) {
    return false;
  }
  const { authorId, sentAt } = previousRow.data.message;
  return authorId === message.authorId && message.sentAt - sentAt <= MAX_GROUP_INTERVAL_MS;
}

/** Splits `entries` so that each run of collapsible entries is one segment, and any other entry is its own. */
function splitIntoSegments(
  entries: TimelineEntry[],
  visibility: MessageVisibility,
): [TimelineEntry, ...TimelineEntry[]][] {
  const isCollapsible = ({ message }: TimelineEntry): boolean =>
    isMessageCovered(message, visibility) && !visibility.expandedIds.has(message.id);
  const segments: [TimelineEntry, ...TimelineEntry[]][] = [];
  for (const entry of entries) {
    const lastSegment = segments.at(-1);
    if (lastSegment && isCollapsible(lastSegment[0]) && isCollapsible(entry)) {
      lastSegment.push(entry);
    } else {
      segments.push([entry]);
    }
  }
  return segments;
}

/**
 * Turns `entries`, oldest first, into the rows of an inverted list, newest first.
 * A `gapIndex` marks that unloaded messages precede the entry at that index.
 */
export function buildTimelineRows(
  entries: TimelineEntry[],
  visibility: MessageVisibility,
  gapIndex: number | null = null,
): TimelineRow[] {
  const messagesById = new Map<string | null, Message>(
    entries.map(({ message }) => [message.id, message]),
  );
  const fetchedQuoteIds = entries
    .map(({ message }) => message.replyToId)
    .filter((id) => id !== null && !messagesById.has(id))
    .slice(-MAX_FETCHED_QUOTES);
  const rows: TimelineRow[] = [];
  let dayEndTime = 0;

  function appendRows(consecutiveEntries: TimelineEntry[]): void {
    const visibleEntries = consecutiveEntries.filter(
      ({ message }) => !isAuthorBlocked(message, visibility.blockedUserIds),
    );
    for (const segment of splitIntoSegments(visibleEntries, visibility)) {
      const [entry] = segment;
      const { message } = entry;
      if (message.sentAt > dayEndTime) {
        dayEndTime = endOfDay(message.sentAt).getTime();
        rows.push({ type: 'day', key: `day-${dayEndTime}`, time: message.sentAt });
      }
      if (segment.length > 1) {
        rows.push({
          type: 'spoilerRun',
          key: message.id,
          messages: segment.map((item) => item.message),
        });
        continue;
      }
      const data = {
        ...entry,
        isCovered: isMessageCovered(message, visibility),
        isFirstInGroup: !continuesGroup(message, rows.at(-1)),
        quotedMessage: messagesById.get(message.replyToId),
        shouldFetchQuote: fetchedQuoteIds.includes(message.replyToId),
      };
      rows.push({ type: 'message', key: message.id, data });
    }
  }

  appendRows(entries.slice(0, gapIndex ?? entries.length));
  if (gapIndex !== null) {
    rows.push({ type: 'gap', key: 'gap' });
    appendRows(entries.slice(gapIndex));
  }
  return rows.reverse();
}
