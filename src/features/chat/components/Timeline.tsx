import ArrowDown from 'lucide-react-native/icons/arrow-down';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { useUnreadCount } from '@/features/rooms/hooks/useUnreadCount';
import { listUnreadMessages } from '@/features/rooms/unreadMessages';
import { getErrorMessage } from '@/lib/errorMessages';
import { formatNumber } from '@/lib/formatNumbers';
import { useSession } from '@/lib/session/useSession';
import { useIsOnline } from '@/lib/useIsOnline';

import { useOwnReactionSync } from '../hooks/useReactions';
import { useTimelineContext } from '../hooks/useTimelineContext';
import { useLoadedMessages, useTimelineRows } from '../hooks/useTimelineRows';
import { getMessageCache } from '../stores/messageCache';
import type { TimelineRow } from '../timeline/buildTimelineRows';
import { MessageList } from './MessageList';
import { MessageListPlaceholder } from './MessageListPlaceholder';

function LatestButton({ roomId }: { roomId: string }): ReactElement {
  const { timelineStore, visibility } = useTimelineContext();
  const { pages, readAt, showLatest } = useStore(timelineStore);
  const loadedCount = listUnreadMessages(
    useLoadedMessages(roomId),
    readAt ?? Infinity,
    visibility,
  ).length;
  const totalCount = useUnreadCount(roomId);
  const unreadCount = pages?.hasNewer ? Math.max(totalCount, loadedCount) : loadedCount;
  // The server counts only a member's unread messages.
  const isLowerBound = pages?.hasNewer === true && totalCount < loadedCount;
  const countText = `${formatNumber(unreadCount)}${isLowerBound ? '+' : ''}`;
  return (
    <Button
      label={unreadCount > 0 ? `Latest · ${countText} new` : 'Latest'}
      icon={ArrowDown}
      variant={unreadCount > 0 ? 'primary' : 'secondary'}
      size="small"
      className="absolute bottom-3 right-3.5"
      onPress={showLatest}
    />
  );
}

interface TimelineProps {
  roomId: string;
  /** Renders overlays that must show the current state of a row. */
  renderOverlays: (rows: TimelineRow[]) => ReactNode;
}

/** A room's messages, or what takes their position while there are none. */
export function Timeline({ roomId, renderOverlays }: TimelineProps): ReactElement {
  const isOnline = useIsOnline();
  const timeline = useStore(useTimelineContext().timelineStore);
  const { pages, error, scrollTarget, isAtEnd } = timeline;
  const rows = useTimelineRows(roomId);
  const cache = useStore(getMessageCache(useSession(), roomId), (state) => state.value);
  const { hasOlder } = pages ?? cache;
  useOwnReactionSync(roomId, pages?.items ?? []);

  if (rows.length === 0 && !hasOlder && !pages?.hasNewer) {
    return (
      <ScrollView contentContainerClassName="grow" keyboardShouldPersistTaps="handled">
        <MessageListPlaceholder timeline={timeline} />
      </ScrollView>
    );
  }
  return (
    <View className="flex-1">
      {isOnline && error !== null && (
        <Notice
          tone="danger"
          message={getErrorMessage(error)}
          action={{ label: 'Try again', onPress: timeline.showFirstUnread }}
          className="mx-3.5 my-2"
        />
      )}
      <MessageList
        key={scrollTarget.requestId}
        rows={rows}
        hasOlder={hasOlder}
        initialMessageId={scrollTarget.messageId}
      />
      {(!isAtEnd || pages?.hasNewer) && <LatestButton roomId={roomId} />}
      {renderOverlays(rows)}
    </View>
  );
}
