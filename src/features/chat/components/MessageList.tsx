import { isAuthorBlocked } from '@inkgrove/domain';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import { type ReactElement, type RefObject, useState } from 'react';
import { FlatList, type NativeScrollEvent, ScrollView, View } from 'react-native';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { getErrorMessage } from '@/lib/errorMessages';
import { formatCount } from '@/lib/formatNumbers';
import { useIsOnline } from '@/lib/useIsOnline';

import { useMarkRoomRead } from '../hooks/useMarkRoomRead';
import { useTimeline } from '../hooks/useTimeline';
import { useTimelineContext } from '../hooks/useTimelineContext';
import { MessageListPlaceholder } from './MessageListPlaceholder';
import { OlderMessagesButton } from './OlderMessagesButton';
import { renderTimelineRow } from './renderTimelineRow';

/** Within this offset from the newest row, the list follows new messages. */
const AUTOSCROLL_OFFSET = 80;
const PREFETCH_DISTANCE = 800;
const VISIBLE_CONTENT_POSITION = {
  minIndexForVisible: 0,
  autoscrollToTopThreshold: AUTOSCROLL_OFFSET,
};

interface MessageListProps {
  roomId: string;
  listRef: RefObject<FlatList | null>;
  onScrollToLatest: () => void;
}

export function MessageList({ roomId, listRef, onScrollToLatest }: MessageListProps): ReactElement {
  const { visibility } = useTimelineContext();
  const isOnline = useIsOnline();
  const { rows, history } = useTimeline(roomId, visibility);
  const latestSentAt = history.messages[0]?.sentAt ?? 0;
  // The `latestSentAt` at the moment of scrolling up; null while the list is at its newest row.
  const [seenSentAt, setSeenSentAt] = useState<number | null>(null);
  useMarkRoomRead(roomId, latestSentAt);

  function handleScroll({
    contentOffset,
    contentSize,
    layoutMeasurement,
  }: NativeScrollEvent): void {
    const isScrolledUp = contentOffset.y > AUTOSCROLL_OFFSET;
    setSeenSentAt((previous) => (isScrolledUp ? (previous ?? latestSentAt) : null));
    if (!isScrolledUp) {
      return;
    }
    history.retainOverflow();
    // `onEndReached` would page through a whole room whose messages collapse to one covered row.
    if (contentSize.height - layoutMeasurement.height - contentOffset.y < PREFETCH_DISTANCE) {
      history.loadOlderPage();
    }
  }

  if (rows.length === 0 && !history.hasOlder) {
    return (
      <ScrollView contentContainerClassName="grow" keyboardShouldPersistTaps="handled">
        <MessageListPlaceholder history={history} />
      </ScrollView>
    );
  }

  const unseenCount = history.messages.filter(
    (message) =>
      message.sentAt > (seenSentAt ?? Infinity) &&
      !isAuthorBlocked(message, visibility.blockedUserIds),
  ).length;
  return (
    <View className="flex-1">
      {isOnline && history.error !== null && (
        <Notice
          tone="danger"
          message={getErrorMessage(history.error)}
          action={{ label: 'Try again', onPress: history.restartListener }}
          className="mx-3.5 my-2"
        />
      )}
      <FlatList
        ref={listRef}
        inverted
        role="log"
        aria-label="Messages"
        data={rows}
        renderItem={renderTimelineRow}
        ListFooterComponent={history.hasOlder ? <OlderMessagesButton history={history} /> : null}
        initialNumToRender={14}
        windowSize={11}
        maintainVisibleContentPosition={VISIBLE_CONTENT_POSITION}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="pt-3"
        onScroll={({ nativeEvent }) => handleScroll(nativeEvent)}
      />
      {seenSentAt !== null && (
        <Button
          label={unseenCount > 0 ? formatCount(unseenCount, 'new message') : 'Latest'}
          icon={ArrowDown}
          variant={unseenCount > 0 ? 'primary' : 'secondary'}
          size="small"
          className="absolute bottom-3 right-3.5"
          onPress={onScrollToLatest}
        />
      )}
    </View>
  );
}
