import { isAuthorBlocked, isMessageRemoved, type Message, MINUTE_MS } from '@inkgrove/domain';
import { endOfDay } from 'date-fns/endOfDay';

import type { UnreadDivider } from '../stores/createTimelineStore';
import type { TimelineEntry } from './listTimelineEntries';
import { isMessageCovered, type MessageVisibility } from './messageVisibility';

const MAX_GROUP_INTERVAL_MS = 5 * MINUTE_MS;

export interface MessageRowData extends TimelineEntry {
  isCovered: boolean;
  isFirstInGroup: boolean;
  isHighlighted: boolean;
  /** Undefined when the message is no reply, or answers one that is not loaded. */
  quotedMessage: Message | undefined;
}

export type TimelineRow =
  | { type: 'message'; key: string; data: MessageRowData }
  | { type: 'day'; key: string; time: number }
  | { type: 'unread'; key: string; divider: UnreadDivider }
  | { type: 'spoilerRun'; key: string; messages: Message[] }
  | { type: 'gap'; key: string };

interface TimelineMarks {
  /** Unloaded messages precede the entry at this index. */
  gapIndex?: number | null;
  divider?: UnreadDivider | null;
  highlightedId?: string | null;
}

/** True when the row's message can be replied or reacted to. */
export function acceptsResponses({ message, state, isCovered }: MessageRowData): boolean {
  return state === 'sent' && !isCovered && !isMessageRemoved(message);
}

export function listRowMessages(row: TimelineRow): Message[] {
  if (row.type === 'spoilerRun') {
    return row.messages;
  }
  return row.type === 'message' ? [row.data.message] : [];
}

/** Returns the index of the divider above the message, or else of the row that holds it. */
export function findRowIndex(rows: TimelineRow[], messageId: string | null): number {
  return rows.findLastIndex((row) =>
    row.type === 'unread'
      ? row.divider.messageId === messageId
      : listRowMessages(row).some(({ id }) => id === messageId),
  );
}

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
  { divider, highlightedId }: TimelineMarks,
): [TimelineEntry, ...TimelineEntry[]][] {
  const isCollapsible = ({ message }: TimelineEntry): boolean =>
    isMessageCovered(message, visibility) &&
    !message.isSpoiler &&
    !visibility.expandedIds.has(message.id) &&
    message.id !== highlightedId;
  const segments: [TimelineEntry, ...TimelineEntry[]][] = [];
  for (const entry of entries) {
    const lastSegment = entry.message.id === divider?.messageId ? undefined : segments.at(-1);
    if (lastSegment && isCollapsible(lastSegment[0]) && isCollapsible(entry)) {
      lastSegment.push(entry);
    } else {
      segments.push([entry]);
    }
  }
  return segments;
}

/** Turns `entries`, oldest first, into the rows of an inverted list, newest first. */
export function buildTimelineRows(
  entries: TimelineEntry[],
  visibility: MessageVisibility,
  marks: TimelineMarks = {},
): TimelineRow[] {
  const { gapIndex = null, divider, highlightedId } = marks;
  const messagesById = new Map<string | null, Message>(
    entries.map(({ message }) => [message.id, message]),
  );
  const rows: TimelineRow[] = [];
  let dayEndTime = 0;

  function appendRows(consecutiveEntries: TimelineEntry[]): void {
    const visibleEntries = consecutiveEntries.filter(
      ({ message }) => !isAuthorBlocked(message, visibility.blockedUserIds),
    );
    for (const segment of splitIntoSegments(visibleEntries, visibility, marks)) {
      const [entry] = segment;
      const { message } = entry;
      if (message.sentAt > dayEndTime) {
        dayEndTime = endOfDay(message.sentAt).getTime();
        rows.push({ type: 'day', key: `day-${dayEndTime}`, time: message.sentAt });
      }
      if (message.id === divider?.messageId) {
        rows.push({ type: 'unread', key: `unread-${message.id}`, divider });
      }
      if (segment.length > 1) {
        rows.push({
          type: 'spoilerRun',
          key: `run-${message.id}`,
          messages: segment.map((item) => item.message),
        });
        continue;
      }
      const data = {
        ...entry,
        isCovered: isMessageCovered(message, visibility),
        isFirstInGroup: !continuesGroup(message, rows.at(-1)),
        isHighlighted: message.id === highlightedId,
        quotedMessage: messagesById.get(message.replyToId),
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
